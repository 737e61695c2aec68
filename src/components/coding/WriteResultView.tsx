import { useEffect, type ReactElement } from 'react';

import { FailureBanner } from '@/components/coding/FailureBanner';
import { playResultHaptic } from '@/lib/haptics';
import type { WriteJobResult } from '@/lib/stores/writeStore';

export function WriteResultView({ result }: { result: WriteJobResult }): ReactElement {
  const { outcome, failure } = result;
  useEffect(() => playResultHaptic(failure ? 'error' : 'success'), [failure]);
  return <FailureBanner failure={failure} tone={outcome === 'refused' ? 'warning' : 'danger'} />;
}
