import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** A real SMTP server on loopback that keeps what it is sent, oldest first, and delivers nothing. */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void) {
  const mails: CaughtMail[] = [];
  function keep(mail: CaughtMail) {
    mails.push(mail);
    onMail?.(mail);
  }
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) {
          keep({ to: address, subject, text, html: html || '' });
        }
        done();
      }, done);
    },
  });
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  return {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    mails,
    keep,
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
