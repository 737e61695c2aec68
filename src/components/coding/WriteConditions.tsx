import type { ReactElement } from 'react';

import { FailureBanner } from '@/components/coding/FailureBanner';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { BadgeRow, StatusBadge } from '@/components/ui/StatusBadge';
import { usePolledVehicleState } from '@/lib/hooks/coding/useCodingReads';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { Localizer } from '@/lib/i18n/localizer';
import { findStateRefusal, MIN_WRITE_VOLTS } from '@/lib/operations/coding/writePreconditions';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';
import type { VehicleState } from '@/lib/operations/connection/readVehicleState';

/** The highest voltage shown for a failed check, so that 11.96 V does not read "12.0 V". */
const MAX_DISPLAYED_LOW_VOLTS = 11.9;

interface Condition {
  label: string;
  isMet: boolean;
}

function getMotionName({
  vehicleSpeedKmh,
  engineSpeedRpm,
}: VehicleState): 'moving' | 'engineRunning' | 'parked' | null {
  if (vehicleSpeedKmh) return 'moving';
  if (engineSpeedRpm) return 'engineRunning';
  return vehicleSpeedKmh === 0 ? 'parked' : null;
}

function listConditions(
  state: VehicleState,
  { formatMessage, formatMeasurement }: Localizer,
): Condition[] {
  const { isIgnitionOn, batteryVoltage } = state;
  const ignitionName = isIgnitionOn ? 'ignitionOn' : 'ignitionOff';
  const conditions = [
    { label: formatMessage(`customize.conditions.${ignitionName}`), isMet: isIgnitionOn },
  ];
  if (batteryVoltage !== null) {
    const isMet = batteryVoltage >= MIN_WRITE_VOLTS;
    const value = isMet ? batteryVoltage : Math.min(batteryVoltage, MAX_DISPLAYED_LOW_VOLTS);
    const voltage = formatMeasurement({ value, unit: 'V' }, 1);
    conditions.push({ label: formatMessage('customize.conditions.battery', { voltage }), isMet });
  }
  const motionName = getMotionName(state);
  if (motionName) {
    conditions.push({
      label: formatMessage(`customize.conditions.${motionName}`),
      isMet: motionName === 'parked',
    });
  }
  return conditions;
}

/** The live preconditions of a write, and what to do about the first one that fails. */
export function WriteConditions({ car }: { car: ConnectedVehicle }): ReactElement {
  const localizer = useLocalizer();
  const { data: state, error } = usePolledVehicleState(car);
  if (error) return <ErrorBanner error={error} />;
  if (!state) {
    return (
      <BadgeRow>
        <StatusBadge hasDot label={localizer.formatMessage('customize.conditions.checking')} />
      </BadgeRow>
    );
  }
  return (
    <>
      <BadgeRow>
        {listConditions(state, localizer).map(({ label, isMet }, index) => (
          <StatusBadge
            key={index}
            label={label}
            tone={isMet ? 'success' : 'danger'}
            hasDot={isMet}
            icon={isMet ? undefined : 'failure'}
          />
        ))}
      </BadgeRow>
      <FailureBanner failure={findStateRefusal(car, state)} tone="warning" />
    </>
  );
}
