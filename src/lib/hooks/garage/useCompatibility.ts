import { useMemo } from 'react';

import { getCompatibility, type Compatibility } from '@/lib/catalog/compatibility';
import type { VehicleProfile } from '@/lib/catalog/vehicles/vehicleProfile';
import { useServices } from '@/lib/hooks/useServices';

export function useCompatibility({ make, model, year, fuel, vin }: VehicleProfile): Compatibility {
  const { procedureBindings } = useServices();
  return useMemo(
    () => getCompatibility({ make, model, year, fuel, vin }, procedureBindings),
    [make, model, year, fuel, vin, procedureBindings],
  );
}
