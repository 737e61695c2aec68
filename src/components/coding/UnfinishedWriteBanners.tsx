import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { formatWriteTitle } from '@/lib/documents/writeTexts';
import { useOpenJournalRows } from '@/lib/hooks/coding/useBackups';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function UnfinishedWriteBanners({ vehicleId }: { vehicleId: string }): ReactElement[] {
  const { formatMessage } = useLocalizer();
  const { data: rows = [] } = useOpenJournalRows(vehicleId);
  return rows.map((row) => (
    <Banner
      key={row.id}
      tone="danger"
      title={formatMessage('customize.unfinished.title')}
      message={formatMessage('customize.unfinished.message', {
        name: formatWriteTitle(formatMessage, row),
      })}
      onPress={() =>
        router.navigate({ pathname: '/customize/write', params: { writeId: row.writeId } })
      }
    />
  ));
}
