import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';

import type { DevEnvironment } from '../devEnvironment';

function TitledText({ title, text }: { title: string; text?: string }): ReactElement {
  return (
    <>
      <AppText variant="label">{title}</AppText>
      <AppText variant="secondary" selectable>
        {text}
      </AppText>
    </>
  );
}

/** Shows what the app last handed to the mail app and to the share sheet. */
export function OutboxSection({ services: { mail, files } }: DevEnvironment): ReactElement {
  const draft = mail.drafts.at(-1);
  const sharedFile = files.sharedFiles.at(-1);
  const emptyText = <AppText variant="secondary">None yet.</AppText>;
  return (
    <>
      <Card icon="mail" title="Last mail draft">
        {draft ? <TitledText title={draft.subject} text={draft.body} /> : emptyText}
        {draft?.attachmentUris.map((uri) => (
          <TitledText key={uri} title={uri} text={files.contentsByUri.get(uri)} />
        ))}
      </Card>
      <Card icon="share" title="Last shared file">
        {sharedFile ? <TitledText title={sharedFile.uri} text={sharedFile.content} /> : emptyText}
      </Card>
    </>
  );
}
