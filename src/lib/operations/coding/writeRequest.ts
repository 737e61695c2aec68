import type { ErrorKind } from '../../i18n/describeError';
import type { ConnectedVehicle } from '../connection/connectedCar';

/** What the car cannot tell: that a hybrid is not in READY, and which car it is without a VIN. */
export type WriteConfirmation = 'notReady' | 'sameCar';

export const WRITE_STAGES = ['checking', 'backingUp', 'writing', 'verifying'] as const;
export type WriteStage = (typeof WRITE_STAGES)[number];

export interface WriteRequest extends ConnectedVehicle {
  /** What the user has confirmed, out of `listRequiredConfirmations`. */
  confirmations: readonly WriteConfirmation[];
  onProgress?: (stage: WriteStage) => void;
}

/**
 * - `verified`: the module holds the new bytes.
 * - `unchanged`: it held them already, so nothing was sent.
 * - `failed`: it still holds the old bytes.
 * - `unfinished`: it holds other bytes or did not answer. The journal row stays open.
 */
export type WriteResult =
  | { outcome: 'verified' | 'unchanged'; failure: null }
  | { outcome: 'failed' | 'unfinished'; failure: ErrorKind };
