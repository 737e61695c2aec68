import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PROCEDURE_ICONS } from '@/components/procedures/procedureIcons';
import type { IconName } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { StatusBadge } from '@/components/ui/StatusBadge';
import type { HistoryEntry, HistoryKind } from '@/lib/db/historyEntries';
import { describeEntry } from '@/lib/documents/entryTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

const KIND_ICONS: Record<Exclude<HistoryKind, 'procedure'>, IconName> = {
  scan: 'diagnose',
  write: 'customize',
  snapshot: 'snapshot',
  usedCarCheck: 'usedCar',
};

function getEntryIcon({ kind, summary }: HistoryEntry): IconName {
  return kind === 'procedure' ? PROCEDURE_ICONS[summary.procedure] : KIND_ICONS[kind];
}

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const localizer = useLocalizer();
  const { title, detail, status } = describeEntry(localizer, entry);
  const time = localizer.formatTime(entry.createdAt);
  return (
    <ListRow
      icon={getEntryIcon(entry)}
      title={title}
      subtitle={detail ? `${time} · ${detail}` : time}
      trailing={status && <StatusBadge {...status} />}
      onPress={() =>
        router.navigate({ pathname: '/history-entry/[entryId]', params: { entryId: entry.id } })
      }
    />
  );
}
