import type { ReactElement } from 'react';

import { createMileageStat, createServiceStat, NO_READING } from '@/components/liveData/liveStats';
import { StatStrip, type Stat } from '@/components/ui/StatStrip';
import type { GarageVehicle, LastScan } from '@/lib/db/vehicles';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useVehicleConnection } from '@/lib/hooks/useVehicleConnection';
import { useVehicleStats } from '@/lib/hooks/useVehicleStats';
import type { Localizer } from '@/lib/i18n/localizer';

const LOW_BATTERY_VOLTAGE = 12;

function createBatteryStat(voltage: number | null, localizer: Localizer): Stat {
  const stat = {
    icon: 'battery',
    caption: localizer.formatMessage('vehicle.stats.battery'),
  } as const;
  if (voltage === null) return { ...stat, ...NO_READING };
  const value = localizer.formatMeasurement({ value: voltage, unit: 'V' });
  return { ...stat, value, tone: voltage < LOW_BATTERY_VOLTAGE ? 'warning' : 'success' };
}

/** The fault count of a partial scan or a clear is a lower bound, so it never reads "0". */
function createFaultStat(lastScan: LastScan | null, { formatMessage }: Localizer): Stat {
  const stat = { icon: 'fault', caption: formatMessage('vehicle.stats.faults') } as const;
  if (!lastScan) return { ...stat, ...NO_READING };
  const { faultCount, clearedFaultCount, isComplete } = lastScan.summary;
  if (faultCount > 0)
    return { ...stat, value: `${faultCount}${isComplete ? '' : '+'}`, tone: 'danger' };
  if (isComplete && clearedFaultCount === 0)
    return { ...stat, icon: 'success', value: '0', tone: 'success' };
  return { ...stat, value: formatMessage('vehicle.stats.unknown'), tone: 'warning' };
}

export function VehicleStats({ vehicle }: { vehicle: GarageVehicle }): ReactElement {
  const localizer = useLocalizer();
  const connection = useVehicleConnection(vehicle);
  const carStats = useVehicleStats(vehicle);
  const voltage = carStats?.batteryVoltage ?? connection?.batteryVoltage ?? null;
  const stats = [
    createBatteryStat(voltage, localizer),
    createFaultStat(vehicle.lastScan, localizer),
    createMileageStat(carStats?.odometer ?? null, localizer),
    createServiceStat(carStats?.service ?? null, localizer),
  ];
  return <StatStrip stats={stats} />;
}
