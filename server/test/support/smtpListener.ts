import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipients: string[];
  /** Headers and body, as sent. */
  content: string;
}

export interface SmtpListener {
  url: string;
  mails: ReceivedMail[];
  /** The code in the latest mail to `email`. A mail has arrived once its request is answered. */
  readCode(email: string): string;
  stop(): Promise<void>;
}

/** The listener refuses mail to this domain with 550. */
export const REFUSED_MAIL_DOMAIN = 'refused.example';

export function extractCode(mailText: string | undefined): string {
  const code = mailText?.match(/code is (\d{6})\b/)?.[1];
  if (!code) throw new Error('No mail with a sign-in code was received');
  return code;
}

export async function startSmtpListener(): Promise<SmtpListener> {
  const mails: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      const isRefused = address.endsWith(`@${REFUSED_MAIL_DOMAIN}`);
      callback(isRefused ? new Error(`No mailbox for ${address}`) : undefined);
    },
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      text(stream).then((content) => {
        mails.push({ recipients, content });
        callback();
      }, callback);
    },
  });
  const socketServer = server.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    mails,
    readCode: (email) =>
      extractCode(mails.filter(({ recipients }) => recipients.includes(email)).at(-1)?.content),
    stop: () => new Promise((resolve) => server.close(() => resolve())),
  };
}
