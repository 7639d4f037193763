const {once} = require('node:events');
const {simpleParser} = require('mailparser');
const {SMTPServer} = require('smtp-server');

/** Listens on a free port and resolves to its URL. Passes each mail's {email, code} to `onMail`. */
const startSmtpServer = async onMail => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, session, callback) => {
      const {text} = await simpleParser(stream);
      onMail({email: session.envelope.rcptTo[0].address, code: text.match(/\d{6}/)?.[0]});
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return `smtp://127.0.0.1:${listener.address().port}`;
};

module.exports = {startSmtpServer};
