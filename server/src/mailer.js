import nodemailer from 'nodemailer';
import pTimeout from 'p-timeout';
import {CODE_LIFETIME_MS} from './auth/policy.js';
import {MINUTE_MS, SECOND_MS} from './durations.js';

// The app's request timeout is 15 s. Nodemailer's timeouts apply per step, so the total has its own.
const STEP_TIMEOUT_MS = 5 * SECOND_MS;
const SEND_TIMEOUT_MS = 8 * SECOND_MS;

export const createMailer = ({smtpUrl, mailFrom}) => {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  });

  const sendCode = (email, code) => {
    const delivery = transport.sendMail({
      from: mailFrom,
      to: {address: email},
      subject: 'Your Bullfloat sign-in code',
      text: [
        `Your Bullfloat sign-in code is ${code}.`,
        `It works once, for the next ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`,
        "If you didn't ask for it, you can ignore this email.",
      ].join('\n\n'),
    });
    return pTimeout(delivery, {milliseconds: SEND_TIMEOUT_MS});
  };

  return {sendCode};
};
