import {useEffect, useState} from 'react';

const openHtml = html => window.open(URL.createObjectURL(new Blob([html], {type: 'text/html'})));

/** What left the phone: the sign-in code, messages, PDFs, print jobs, links and reminders. */
const OutputLog = ({services: {links, notifications, pdf, printing, sharing}, pollCount}) => {
  const [mails, setMails] = useState([]);
  const lastMail = mails.at(-1);

  useEffect(() => {
    fetch('/mailbox')
      .then(response => response.json())
      .then(setMails, () => setMails([]));
  }, [pollCount]);

  return (
    <>
      <h2>Last sign-in code</h2>
      {lastMail && <p>{`${lastMail.code} for ${lastMail.email}`}</p>}
      <h2>Sent, printed and opened</h2>
      {sharing.sent.map(({method, recipient, message}, index) => (
        <p key={index}>{`${method} ${recipient ?? ''}\n${message}`}</p>
      ))}
      {printing.jobs.map(({jobName}, index) => (
        <p key={index}>{`printFile ${jobName}`}</p>
      ))}
      {links.opened.map(({method, target}, index) => (
        <p key={index}>{`${method} ${target}`}</p>
      ))}
      {pdf.files.map(({fileName, html}, index) => (
        <button key={index} onClick={() => openHtml(html)}>{`${fileName}.pdf`}</button>
      ))}
      <h2>Scheduled reminders</h2>
      {notifications.scheduled.map(({id, title, fireAt}) => (
        <p key={id}>
          <button onClick={() => notifications.emitForegroundEvent({type: 'open', bidId: id})}>
            Tap
          </button>
          <button onClick={() => notifications.emitForegroundEvent({type: 'snooze', bidId: id})}>
            Tap Snooze
          </button>
          {`${title}, ${new Date(fireAt).toLocaleString()}`}
        </p>
      ))}
    </>
  );
};

export default OutputLog;
