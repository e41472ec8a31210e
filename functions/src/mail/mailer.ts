export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** The same in every attempt at one mail, so that a mailbox can discard a repeat. */
  id?: string;
  /** A POST to it stops mail of this kind (RFC 8058). */
  stopUrl?: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}
