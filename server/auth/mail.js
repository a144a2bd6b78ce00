// Sends the sign-in code over SMTP.
import nodemailer from 'nodemailer';

import { Refusal } from '../core/refusal.js';
import { CODE_LIFE_MIN } from './codes.js';

const PATIENCE_MS = 7000;

export function createCodeMailer({ settings, log }) {
  // Nodemailer takes either an address or options, so the timeouts travel in the address.
  const address = new URL(settings.smtpUrl);
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!address.searchParams.has(timeout)) address.searchParams.set(timeout, PATIENCE_MS);
  }
  const transport = nodemailer.createTransport(address.href);

  return async function mailCode({ email, code, t }) {
    try {
      await transport.sendMail({
        from: settings.mailFrom,
        to: { address: email },
        subject: t('signInMail.subject'),
        text: t('signInMail.body', { code, minutes: CODE_LIFE_MIN }),
      });
    } catch (err) {
      log.warn({ err }, 'mail failed');
      const isAddressRefused = err.command === 'RCPT TO' && err.responseCode >= 500;
      throw isAddressRefused
        ? new Refusal(400, 'mailRefused')
        : new Refusal(503, 'mailUnavailable');
    }
  };
}
