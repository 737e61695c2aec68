import { MAKES } from './makes';
import type { VehicleProfile } from './vehicleProfile';

/** "Volkswagen Golf · 2018". For the make `other`, the user types the make as part of the model. */
export function formatVehicleModel({ make, model, year }: VehicleProfile): string {
  const name = make === 'other' ? model : `${MAKES[make].name} ${model}`.trim();
  return name ? `${name} · ${year}` : String(year);
}
