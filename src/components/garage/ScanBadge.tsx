import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/ui/StatusBadge';
import type { ScanSummary } from '@/lib/db/scans';
import { describeScanStatus } from '@/lib/documents/entryTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function ScanBadge({ summary }: { summary: ScanSummary }): ReactElement {
  return <StatusBadge {...describeScanStatus(useLocalizer(), summary)} />;
}
