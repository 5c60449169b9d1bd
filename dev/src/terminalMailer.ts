import type { Mailer } from '@tracker/server';

export const terminalMailer: Mailer = {
  sendMail({ to, subject, text }) {
    console.log(`\n--- Unsent mail to ${to}: ${subject}\n${text}\n---\n`);
    return Promise.resolve();
  },
};
