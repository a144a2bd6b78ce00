// An SMTP server that keeps what it receives, for the dev panel's inbox and for tests.
import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export async function startMail() {
  const inbox = [];

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text }) => {
        const code = /\b\d{6}\b/.exec(text)?.[0];
        inbox.unshift({ to: envelope.rcptTo[0].address, subject, text, code });
        done();
      }, done);
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
      MAIL_FROM: 'Passada <hello@passada.example>',
    },
    inbox,
    lastCodeFor: (address) => inbox.find((mail) => mail.to === address)?.code,
    close: () => new Promise((closed) => smtp.close(closed)),
  };
}
