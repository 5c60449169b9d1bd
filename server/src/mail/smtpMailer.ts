import { createTransport } from 'nodemailer';
import * as z from 'zod';

import { UnavailableError } from '../UnavailableError';
import type { Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 8000;

/** The loggable fields of an SMTP error. Its message can quote the recipient or the mail. */
const smtpErrorSchema = z
  .object({ code: z.string(), command: z.string(), responseCode: z.number() })
  .partial()
  .catch({});

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({ ...mail, from });
      } catch (error) {
        const details = JSON.stringify(smtpErrorSchema.parse(error));
        throw new UnavailableError(`The server at SMTP_URL did not accept the mail: ${details}`);
      }
    },
  };
}
