import * as MailComposer from 'expo-mail-composer';

import type { MailService } from '../device/mailService';

export const nativeMailService: MailService = {
  isMailAppAvailable: () => MailComposer.isAvailableAsync(),
  async openDraft({ recipients, subject, body, attachmentUris }) {
    await MailComposer.composeAsync({
      recipients: [...recipients],
      subject,
      body,
      isHtml: false,
      attachments: [...attachmentUris],
    });
  },
};
