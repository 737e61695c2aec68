import { decodeVin } from '../../catalog/vehicles/decodeVin';
import { MAKE_CODES, MAKES, type MakeCode } from '../../catalog/vehicles/makes';
import { FUEL_TYPES, type FuelType } from '../../catalog/vehicles/vehicleProfile';
import type { VehicleDetails } from '../../db/vehicles';

/** The vehicle form as typed, before validation. */
export interface VehicleFormValues {
  make: MakeCode | null;
  model: string;
  year: string;
  nickname: string;
  engine: string;
  fuel: FuelType | null;
  registration: string;
  vin: string;
}

/** Route parameters that prefill the form. */
export type VehiclePrefill = Partial<Record<'vin' | 'make' | 'model' | 'year' | 'fuel', string>>;

export const EMPTY_FORM_VALUES: VehicleFormValues = {
  make: null,
  model: '',
  year: '',
  nickname: '',
  engine: '',
  fuel: null,
  registration: '',
  vin: '',
};

/** Fields that `prefill` does not give are decoded from its VIN where possible. */
export function createPrefilledValues(
  prefill: VehiclePrefill,
  currentYear: number,
): VehicleFormValues {
  const decodedVin = prefill.vin ? decodeVin(prefill.vin, currentYear) : null;
  return {
    ...EMPTY_FORM_VALUES,
    make: MAKE_CODES.find((make) => make === prefill.make) ?? decodedVin?.make ?? null,
    model: prefill.model ?? decodedVin?.model ?? '',
    year: prefill.year ?? decodedVin?.year?.toString() ?? '',
    fuel: FUEL_TYPES.find((fuel) => fuel === prefill.fuel) ?? null,
    vin: prefill.vin ?? '',
  };
}

/** The model. A vehicle that has only a VIN is named after its make, or else after that VIN. */
export function getDefaultNickname({ make, model, vin }: VehicleDetails): string {
  if (model) return model;
  return make === 'other' ? (vin ?? '') : MAKES[make].name;
}

export function convertToFormValues(vehicle: VehicleDetails): VehicleFormValues {
  return {
    make: vehicle.make,
    model: vehicle.model,
    year: String(vehicle.year),
    // A nickname that defaulted to the model stays empty, so that it follows a change of model.
    nickname: vehicle.nickname === getDefaultNickname(vehicle) ? '' : vehicle.nickname,
    engine: vehicle.engine ?? '',
    fuel: vehicle.fuel,
    registration: vehicle.registration ?? '',
    vin: vehicle.vin ?? '',
  };
}
