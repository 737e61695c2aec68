import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { ValueGrid } from '@/components/ui/ValueGrid';
import type { FreezeFrame } from '@/lib/db/faults';
import { formatFreezeFrame } from '@/lib/documents/faultTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

interface FreezeFrameCardProps {
  freezeFrame: FreezeFrame | null;
  isLoading: boolean;
}

export function FreezeFrameCard({
  freezeFrame,
  isLoading,
}: FreezeFrameCardProps): ReactElement | null {
  const localizer = useLocalizer();
  if (!freezeFrame && !isLoading) return null;
  const dateTime = freezeFrame?.localDateTime && (
    <AppText tone="neutral">
      {localizer.formatDayAndTime(parseISO(freezeFrame.localDateTime).getTime())}
    </AppText>
  );
  return (
    <Card
      icon="freezeFrame"
      title={localizer.formatMessage('diagnostics.freezeFrame.title')}
      status={dateTime}
    >
      {freezeFrame ? (
        <ValueGrid items={formatFreezeFrame(localizer, freezeFrame)} />
      ) : (
        <Skeleton height={72} />
      )}
    </Card>
  );
}
