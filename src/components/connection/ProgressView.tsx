import type { ReactElement } from 'react';

import { AdapterList } from '@/components/connection/AdapterList';
import { ProgressChecklist } from '@/components/connection/ConnectChecklist';
import { ConnectLayout } from '@/components/connection/ConnectLayout';
import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { AdapterChoices } from '@/lib/operations/connection/adapterChoices';
import type { ConnectProgress } from '@/lib/operations/connection/connectRequest';
import type { SelectedAdapter } from '@/lib/stores/connectionStore';

interface ProgressViewProps {
  adapter: SelectedAdapter;
  progress: ConnectProgress;
  choices: AdapterChoices;
  onCancel: () => void;
}

export function ProgressView({
  adapter,
  progress,
  choices,
  onCancel,
}: ProgressViewProps): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <ConnectLayout
      icon="bluetoothConnect"
      isPulsing
      title={formatMessage('connection.progress.title')}
      message={formatMessage('connection.progress.message')}
      footer={
        <Button variant="secondary" label={formatMessage('common.cancel')} onPress={onCancel} />
      }
    >
      <ProgressChecklist adapterName={adapter.name} progress={progress} />
      <AdapterList
        title={formatMessage('connection.search.adapters')}
        adapters={choices.likelyAdapters}
        isHighlighted={({ id }) => id === adapter.id}
      />
    </ConnectLayout>
  );
}
