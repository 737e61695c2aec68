import { useMemo } from 'react';

import { getCompatibility, type Compatibility } from '@/lib/catalog/compatibility';
import type { VehicleProfile } from '@/lib/catalog/vehicleProfile';

export function useCompatibility({ make, model, year, fuel, vin }: VehicleProfile): Compatibility {
  return useMemo(
    () => getCompatibility({ make, model, year, fuel, vin }),
    [make, model, year, fuel, vin],
  );
}
