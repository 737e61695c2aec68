import type { ReactElement } from 'react';

import { StatStrip, type Stat } from '@/components/ui/StatStrip';
import type { StepId } from '@/lib/catalog/procedures/procedureFlows';
import type { Readings } from '@/lib/db/procedureRuns';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { MISSING_VALUE_TEXT } from '@/lib/i18n/numberFormatters';
import { getMeasurement } from '@/lib/operations/procedures/readings';

const WHEEL_SPEED_APPEARANCE = { icon: 'wheel', tone: 'accent' } as const;

const STAT_APPEARANCE = {
  exhaustTemperature1: { icon: 'temperature', tone: 'accent' },
  engineSpeed: { icon: 'liveData', tone: 'accent' },
  vehicleSpeed: { icon: 'instruments', tone: 'accent' },
  batteryVoltage: { icon: 'battery', tone: 'success' },
  steeringAngle: { icon: 'steering', tone: 'accent' },
  wheelSpeedFrontLeft: WHEEL_SPEED_APPEARANCE,
  wheelSpeedFrontRight: WHEEL_SPEED_APPEARANCE,
  wheelSpeedRearLeft: WHEEL_SPEED_APPEARANCE,
  wheelSpeedRearRight: WHEEL_SPEED_APPEARANCE,
} as const;

type StatQuantity = keyof typeof STAT_APPEARANCE;

/** One strip for each inner list. */
const STRIPS_BY_STEP: Partial<Record<StepId, StatQuantity[][]>> = {
  regenerate: [['exhaustTemperature1', 'engineSpeed', 'batteryVoltage']],
  drive: [['vehicleSpeed', 'engineSpeed', 'exhaustTemperature1']],
  retractMotors: [['batteryVoltage']],
  closeMotors: [['batteryVoltage']],
  steeringAngle: [['steeringAngle']],
  wheelSpeeds: [
    ['wheelSpeedFrontLeft', 'wheelSpeedFrontRight'],
    ['wheelSpeedRearLeft', 'wheelSpeedRearRight'],
  ],
};

interface StepReadingsProps {
  stepId: StepId;
  /** A quantity that is absent here is one that the car does not report. */
  before: Readings;
  current: Readings;
}

export function StepReadings({ stepId, before, current }: StepReadingsProps): ReactElement[] {
  const { formatMessage, formatMeasurement, formatMeasurementParts } = useLocalizer();

  function formatValue(quantity: StatQuantity): string {
    const measurement = getMeasurement(current, quantity);
    if (!measurement) return MISSING_VALUE_TEXT;
    // The caption of the engine speed is its unit.
    if (quantity === 'engineSpeed') return formatMeasurementParts(measurement).value;
    return formatMeasurement(measurement);
  }

  const createStat = (quantity: StatQuantity): Stat => ({
    ...STAT_APPEARANCE[quantity],
    value: formatValue(quantity),
    caption: formatMessage(`service.run.captions.${quantity}`),
  });
  return (STRIPS_BY_STEP[stepId] ?? [])
    .map((quantities) => quantities.filter((quantity) => quantity in before))
    .filter((quantities) => quantities.length > 0)
    .map((quantities) => <StatStrip key={quantities[0]} stats={quantities.map(createStat)} />);
}
