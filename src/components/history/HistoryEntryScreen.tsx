import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { WriteDetailScreen } from '@/components/coding/WriteDetailScreen';
import { StoredScanResult } from '@/components/diagnostics/StoredScanResult';
import { HistoryErrorState } from '@/components/history/HistoryErrorState';
import { useExportSheet } from '@/components/history/useExportSheet';
import { SnapshotDetail } from '@/components/liveData/SnapshotDetail';
import { ProcedureRunDetail } from '@/components/procedures/ProcedureRunDetail';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StoredReport } from '@/components/usedCarReport/StoredReport';
import type { HistoryEntry, HistoryKind } from '@/lib/db/historyEntries';
import { describeEntry } from '@/lib/documents/entryTexts';
import { useHistoryEntry, useHistoryRefresh } from '@/lib/hooks/history/useHistory';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

function EntryBody({ id, kind }: HistoryEntry<Exclude<HistoryKind, 'write'>>): ReactElement {
  switch (kind) {
    case 'scan':
      return <StoredScanResult scanId={id} />;
    case 'procedure':
      return <ProcedureRunDetail runId={id} />;
    case 'snapshot':
      return <SnapshotDetail snapshotId={id} />;
    case 'usedCarCheck':
      return <StoredReport reportId={id} />;
  }
}

/** A write has a screen of its own, whose main action is Undo. */
function EntryDetail({ entry }: { entry: HistoryEntry }): ReactElement {
  const localizer = useLocalizer();
  const { shareAction, exportSheet } = useExportSheet(entry.id);
  const exportAction = { ...shareAction, label: localizer.formatMessage('history.export.action') };
  return (
    <>
      {entry.kind === 'write' ? (
        <WriteDetailScreen writeId={entry.id} headerAction={exportAction} />
      ) : (
        <Screen title={describeEntry(localizer, entry).title} footer={<Button {...exportAction} />}>
          <EntryBody {...entry} />
        </Screen>
      )}
      {exportSheet}
    </>
  );
}

export function HistoryEntryScreen({ entryId }: { entryId: string }): ReactElement {
  const { formatMessage } = useLocalizer();
  const query = useHistoryEntry(entryId);
  useHistoryRefresh();
  if (query.data) return <EntryDetail entry={query.data} />;
  return (
    <Screen title={formatMessage('shell.tabs.history')}>
      {query.isPending && <SkeletonRows rowCount={6} />}
      {query.isError && <HistoryErrorState onRetry={() => void query.refetch()} />}
      {query.isSuccess && (
        <EmptyState
          icon="history"
          title={formatMessage('history.missing.title')}
          message={formatMessage('history.missing.message')}
          action={{
            label: formatMessage('history.missing.action'),
            onPress: () => router.dismissTo('/history'),
          }}
        />
      )}
    </Screen>
  );
}
