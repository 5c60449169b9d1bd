export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects with `UnavailableError` if the mail was not accepted for delivery. */
  sendMail(mail: Mail): Promise<void>;
}
