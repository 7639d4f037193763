import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';

/** Starts an SMTP server that records messages and refuses the addresses in `rejectedEmails`. */
export const startSmtpServer = async () => {
  const messages = [];
  const rejectedEmails = new Set();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({address}, _session, callback) =>
      callback(rejectedEmails.has(address) ? new Error(`Mailbox ${address} unavailable`) : null),
    onData: async (stream, {envelope}, callback) => {
      const source = await text(stream);
      messages.push({
        sender: envelope.mailFrom.address,
        recipients: envelope.rcptTo.map(({address}) => address),
        code: source.match(/code is (\d+)/)[1],
      });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    rejectedEmails,
    getMessages: email => messages.filter(({recipients}) => recipients.includes(email)),
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
};
