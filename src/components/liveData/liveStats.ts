import type { Stat } from '@/components/ui/StatStrip';
import type { Localizer } from '@/lib/i18n/localizer';
import type { ServiceStat } from '@/lib/operations/liveData/readVehicleStats';
import type { Measurement } from '@/lib/units/measurement';

export const NO_READING = { value: '–', tone: 'neutral' } as const;

export function createMileageStat(odometer: Measurement | null, localizer: Localizer): Stat {
  if (!odometer)
    return {
      icon: 'odometer',
      caption: localizer.formatMessage('liveData.stats.mileage'),
      ...NO_READING,
    };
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
