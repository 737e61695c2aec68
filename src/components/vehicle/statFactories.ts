import type { Stat } from '@/components/ui/StatStrip';
import type { LastScan } from '@/lib/db/vehicles';
import type { Localizer } from '@/lib/i18n/localizer';
import { MISSING_VALUE_TEXT } from '@/lib/i18n/numberFormatters';
import type { ServiceStat } from '@/lib/operations/liveData/readVehicleStats';
import type { Measurement } from '@/lib/units/measurement';

const LOW_BATTERY_VOLTAGE = 12;
const NO_READING = { value: MISSING_VALUE_TEXT, tone: 'neutral' } as const;

export function createMileageStat(odometer: Measurement | null, localizer: Localizer): Stat {
  if (!odometer) {
    return {
      icon: 'odometer',
      caption: localizer.formatMessage('liveData.stats.mileage'),
      ...NO_READING,
    };
  }
  const { value, unit } = localizer.formatMeasurementParts(odometer);
  return { icon: 'odometer', caption: unit, value };
}

export function createServiceStat(
  service: ServiceStat | null,
  { formatMessage, formatMeasurement }: Localizer,
): Stat {
  const caption = formatMessage(`liveData.stats.${service?.kind ?? 'remaining'}`);
  const stat = { icon: 'serviceInterval', caption } as const;
  if (!service) return { ...stat, ...NO_READING };
  const isDue = service.kind !== 'distanceSinceOilService' && service.value <= 0;
  if (isDue) return { ...stat, value: formatMessage('liveData.stats.overdue'), tone: 'warning' };
  return { ...stat, value: formatMeasurement(service) };
}

export function createBatteryStat(voltage: number | null, localizer: Localizer): Stat {
  const stat = {
    icon: 'battery',
    caption: localizer.formatMessage('vehicle.stats.battery'),
  } as const;
  if (voltage === null) return { ...stat, ...NO_READING };
  const value = localizer.formatMeasurement({ value: voltage, unit: 'V' });
  return { ...stat, value, tone: voltage < LOW_BATTERY_VOLTAGE ? 'warning' : 'success' };
}

/** The fault count of a partial scan or a clear is a lower bound, so it never reads "0". */
export function createFaultStat(lastScan: LastScan | null, { formatMessage }: Localizer): Stat {
  const stat = { icon: 'fault', caption: formatMessage('vehicle.stats.faults') } as const;
  if (!lastScan) return { ...stat, ...NO_READING };
  const { faultCount, clearedFaultCount, isComplete } = lastScan.summary;
  if (faultCount > 0) {
    return { ...stat, value: `${faultCount}${isComplete ? '' : '+'}`, tone: 'danger' };
  }
  if (isComplete && clearedFaultCount === 0) {
    return { ...stat, icon: 'success', value: '0', tone: 'success' };
  }
  return { ...stat, value: formatMessage('vehicle.stats.unknown'), tone: 'warning' };
}
