import type { RegisteredVehicle } from '../../../contract/registration.ts';
import type { RegistrationLookup } from './registrationLookup.ts';

/** Invented records. They do not describe the real vehicles that may carry these registrations. */
const SAMPLE_VEHICLES = new Map<string, RegisteredVehicle>([
  ['AB12CDE', { make: 'VOLKSWAGEN', year: 2018, fuel: 'diesel' }],
  ['TT15BMW', { make: 'BMW', year: 2015, fuel: 'diesel' }],
  ['TT16RAV', { make: 'TOYOTA', year: 2016, fuel: 'hybrid' }],
  ['TT17SKD', { make: 'SKODA', year: 2017, fuel: 'diesel' }],
  ['TT19FRD', { make: 'FORD', year: 2019, fuel: 'petrol' }],
  ['TT20NSN', { make: 'NISSAN', year: 2020, fuel: 'electric' }],
]);

export const sampleRegistrationLookup: RegistrationLookup = {
  findVehicle: (registration) => Promise.resolve(SAMPLE_VEHICLES.get(registration) ?? null),
};
