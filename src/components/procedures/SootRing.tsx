import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { IconHalo } from '@/components/ui/IconHalo';
import { ProgressRing } from '@/components/ui/ProgressRing';
import type { Readings } from '@/lib/db/procedureRuns';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { MISSING_VALUE_TEXT } from '@/lib/i18n/numberFormatters';
import { getMeasurement } from '@/lib/operations/procedures/readings';
import {
  findSootQuantity,
  getRemovedSootFraction,
} from '@/lib/operations/procedures/regenerationProgress';

export function SootRing({
  before,
  current,
}: {
  before: Readings;
  current: Readings;
}): ReactElement {
  const { formatMessage, formatMeasurementParts } = useLocalizer();
  const quantity = findSootQuantity(before);
  const initialLevel = quantity && getMeasurement(before, quantity);
  if (!initialLevel) return <IconHalo icon="flame" isPulsing />;

  const level = getMeasurement(current, quantity);
  const { value: initial, unit } = formatMeasurementParts(initialLevel);
  return (
    <ProgressRing
      progress={getRemovedSootFraction(before, current)}
      label={formatMessage('service.run.sootRemoved')}
    >
      <AppText variant="numeral" maxFontSizeMultiplier={1} numberOfLines={1} adjustsFontSizeToFit>
        {level ? formatMeasurementParts(level).value : MISSING_VALUE_TEXT}
      </AppText>
      <AppText variant="secondary" isCentered>
        {formatMessage('service.run.sootLevel', { unit, initial })}
      </AppText>
    </ProgressRing>
  );
}
