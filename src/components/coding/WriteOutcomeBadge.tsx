import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/ui/StatusBadge';
import type { WriteOutcome } from '@/lib/db/writeJournal';
import { describeWriteOutcome } from '@/lib/documents/writeTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function WriteOutcomeBadge({ outcome }: { outcome: WriteOutcome }): ReactElement {
  const { formatMessage } = useLocalizer();
  return <StatusBadge {...describeWriteOutcome(formatMessage, outcome)} />;
}
