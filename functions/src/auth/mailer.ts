export interface Mailer {
  /** Resolves when the mail server has accepted the message. */
  sendSignInCode(email: string, code: string): Promise<void>;
}
