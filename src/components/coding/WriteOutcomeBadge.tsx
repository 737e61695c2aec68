import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/ui/StatusBadge';
import type { Tone } from '@/constants/theme';
import type { WriteOutcome } from '@/lib/db/writeJournal';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

const OUTCOME_TONES: Record<WriteOutcome, Tone> = {
  verified: 'success',
  failed: 'danger',
  unfinished: 'danger',
  interrupted: 'warning',
};

export function WriteOutcomeBadge({ outcome }: { outcome: WriteOutcome }): ReactElement {
  const label = useLocalizer().formatMessage(`customize.write.outcomes.${outcome}`);
  return <StatusBadge label={label} tone={OUTCOME_TONES[outcome]} />;
}
