import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { listChangeTexts } from '@/lib/documents/writeTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { RecordDifference } from '@/lib/operations/coding/recordChanges';

interface ChangeListProps {
  status: 'planned' | 'made' | 'attempted';
  differences: readonly RecordDifference[];
}

export function ChangeList({ status, differences }: ChangeListProps): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <RowGroup title={formatMessage(`customize.changes.${status}`)}>
      {listChangeTexts(formatMessage, differences).map(({ title, detail }) => (
        <ListRow key={title} title={title} subtitle={detail} />
      ))}
    </RowGroup>
  );
}
