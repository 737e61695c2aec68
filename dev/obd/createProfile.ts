import { decodeVin } from '@/lib/catalog/vehicles/decodeVin';
import { normalizeModelName } from '@/lib/catalog/vehicles/models';
import type { VehicleProfile } from '@/lib/catalog/vehicles/vehicleProfile';

import type { ObdArguments } from './parseArguments';

/** A model or year that the arguments leave out is taken from the VIN. */
export function createProfile(
  { make, model, year }: ObdArguments['vehicle'],
  vin: string | null,
): VehicleProfile {
  const currentYear = new Date().getFullYear();
  const decodedVin = vin ? decodeVin(vin, currentYear) : null;
  return {
    make,
    model: normalizeModelName(make, model ?? decodedVin?.model ?? ''),
    year: year ?? decodedVin?.year ?? currentYear,
    fuel: null,
    vin,
  };
}
