export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects if the mail server is unreachable, or refuses `mail` for any other reason. */
  sendMail(mail: Mail): Promise<'accepted' | 'unknownRecipient'>;
}
