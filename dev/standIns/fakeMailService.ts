import type { MailDraft, MailService } from '@/lib/device/mailService';

export class FakeMailService implements MailService {
  hasMailApp = true;
  readonly drafts: MailDraft[] = [];

  isMailAppAvailable(): Promise<boolean> {
    return Promise.resolve(this.hasMailApp);
  }

  openDraft(draft: MailDraft): Promise<void> {
    if (!this.hasMailApp) {
      return Promise.reject(new Error('openDraft requires hasMailApp to be true'));
    }
    this.drafts.push(draft);
    return Promise.resolve();
  }
}
