export interface MailDraft {
  recipients: readonly string[];
  subject: string;
  /** Plain text, never HTML. */
  body: string;
  attachmentUris: readonly string[];
}

export interface MailService {
  isMailAppAvailable(): Promise<boolean>;
  /** Opens `draft` in the mail app, where the user reviews and sends it. */
  openDraft(draft: MailDraft): Promise<void>;
}
