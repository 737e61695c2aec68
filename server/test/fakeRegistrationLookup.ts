import { once } from 'node:events';

import type { RegistrationLookup } from '../src/registration/registrationLookup.ts';

export const KNOWN_REGISTRATION = 'AB12CDE';
export const TIMEOUT_REGISTRATION = 'TM00OUT';

/** Knows one Volkswagen, and does not answer for `TIMEOUT_REGISTRATION` until `signal` aborts. */
export const fakeRegistrationLookup: RegistrationLookup = {
  async findVehicle(registration, signal) {
    if (registration === TIMEOUT_REGISTRATION) await once(signal, 'abort');
    signal.throwIfAborted();
    return registration === KNOWN_REGISTRATION
      ? { make: 'VOLKSWAGEN', year: 2018, fuel: 'diesel' }
      : null;
  },
};
