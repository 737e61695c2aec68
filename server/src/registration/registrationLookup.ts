import type { RegisteredVehicle } from '../../../contract/registration.ts';

export interface RegistrationLookup {
  /**
   * `registration` is in upper case, without spaces. Resolves to null when it is unknown. Rejects
   * when the source fails or `signal` aborts.
   */
  findVehicle(registration: string, signal: AbortSignal): Promise<RegisteredVehicle | null>;
}
