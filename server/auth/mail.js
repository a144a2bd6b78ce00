// Sends the sign-in code over SMTP.
import { setTimeout as sleep } from 'node:timers/promises';

import nodemailer from 'nodemailer';

import { Refusal } from '../core/refusal.js';
import { CODE_LIFE_MIN } from './codes.js';

// Nodemailer's own timeouts notice only silence, and not a server that talks without end.
async function giveUpAfter(ms) {
  await sleep(ms, null, { ref: false });
  throw new Error('The mail server never finished.');
}

export function createCodeMailer({ settings, log }) {
  // Nodemailer takes either an address or options, so the timeouts travel in the address.
  const address = new URL(settings.smtpUrl);
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    address.searchParams.set(timeout, settings.mailTimeoutMs);
  }
  const transport = nodemailer.createTransport(address.href);

  return async function mailCode({ email, code, t }) {
    try {
      const sending = transport.sendMail({
        from: settings.mailFrom,
        to: { address: email },
        subject: t('signInMail.subject'),
        text: t('signInMail.body', { code, minutes: CODE_LIFE_MIN }),
      });
      await Promise.race([sending, giveUpAfter(settings.mailTimeoutMs)]);
    } catch (err) {
      log.warn({ err }, 'mail failed');
      const isAddressRefused = err.command === 'RCPT TO' && err.responseCode >= 500;
      throw isAddressRefused
        ? new Refusal(400, 'mailRefused')
        : new Refusal(503, 'mailUnavailable');
    }
  };
}
