import type { ReactElement } from 'react';

import { DiagnosticsQueryState } from '@/components/diagnostics/DiagnosticsQueryScreen';
import { ScanResult } from '@/components/diagnostics/ScanResult';
import { useScan } from '@/lib/hooks/diagnostics/useScans';

/** Shows any stored scan inside a `Screen`. The id of a scan is that of its history entry. */
export function StoredScanResult({ scanId }: { scanId: string }): ReactElement {
  const scanQuery = useScan(scanId);
  return scanQuery.data ? (
    <ScanResult scan={scanQuery.data} />
  ) : (
    <DiagnosticsQueryState query={scanQuery} />
  );
}
