export interface Mail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
}

export interface MailSender {
  /** Rejects unless the mail server has accepted the message. */
  sendMail(mail: Mail): Promise<void>;
}
