import type { ReactElement } from 'react';

import { StatStrip } from '@/components/ui/StatStrip';
import {
  createBatteryStat,
  createFaultStat,
  createMileageStat,
  createServiceStat,
} from '@/components/vehicle/statFactories';
import type { GarageVehicle } from '@/lib/db/vehicles';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useVehicleConnection } from '@/lib/hooks/connection/useVehicleConnection';
import { useVehicleStats } from '@/lib/hooks/liveData/useVehicleStats';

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
