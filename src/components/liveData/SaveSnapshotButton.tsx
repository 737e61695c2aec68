import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useSaveSnapshot } from '@/lib/hooks/liveData/useSnapshots';
import type { LiveParameter } from '@/lib/operations/liveData/liveParameter';
import { EMPTY_SERIES, getFreshness } from '@/lib/operations/liveData/sampleSeries';
import type { LiveStore } from '@/lib/stores/liveStore';
import { showToast } from '@/lib/toast';

interface SaveSnapshotButtonProps {
  vehicleId: string;
  store: LiveStore;
  parameters: readonly LiveParameter[];
}

export function SaveSnapshotButton({
  vehicleId,
  store,
  parameters,
}: SaveSnapshotButtonProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const { mutate, isPending } = useSaveSnapshot(vehicleId, parameters);
  const hasCurrentValue = useStore(store, ({ seriesById }) =>
    parameters.some(({ id }) => getFreshness(seriesById[id] ?? EMPTY_SERIES) === 'current'),
  );

  function saveSnapshot(): void {
    mutate(store.getState().seriesById, {
      onSuccess: () => showToast(formatMessage('liveData.snapshot.saved'), 'success'),
      onError: () => showToast(formatMessage('liveData.snapshot.saveFailed'), 'error'),
    });
  }

  return (
    <Button
      label={formatMessage('liveData.snapshot.save')}
      isDisabled={!hasCurrentValue || isPending}
      onPress={saveSnapshot}
    />
  );
}
