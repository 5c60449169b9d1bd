export { loadSettings } from './config';
export { createPostgresServer } from './createPostgresServer';
export { createServer, type ServerServices } from './createServer';
export type { Mail, Mailer } from './mail/mailer';
export { createSmtpMailer } from './mail/smtpMailer';
