import type { ModuleAddress } from '../protocol/moduleAddress';

/** `unknown` is an adapter that answers but fails the genuineness test. */
export type AdapterKind = 'maker' | 'thirdParty' | 'unknown';

export interface RequestOptions {
  /**
   * How long the adapter waits for the module (`ATST`). The default is 200. A value of 400 or more
   * also disables adaptive timing.
   */
  responseTimeoutMs?: number;
  /**
   * Byte count of the positive response, service identifier included. It lets the adapter return
   * at the last frame instead of waiting for more. A wrong value costs time, never data.
   * Only `sendRequest` uses it, since any number of modules can answer a functional request.
   */
  expectedResponseLength?: number;
  /** Lets `sendObdRequest` return once these modules have answered, without waiting for others. */
  expectedSourceIds?: readonly number[];
}

export interface EcuResponse {
  /** The CAN response identifier, or the source address byte on K-line and J1850. */
  sourceId: number;
  /** Starts with the response service identifier, which is 7F in a negative response. */
  payload: Uint8Array;
}

/**
 * Exchanges payloads with the modules of a car. Concurrent calls are queued. Every failure is a
 * `LinkError`. A request of a read-only service is repeated once after an adapter timeout or
 * reset; any other request is sent at most once.
 */
export interface AdapterDriver {
  /**
   * Sends `payload`, of any length, to one module and resolves to its positive response, service
   * identifier included. Rejects with `NegativeResponseError` when the module refuses.
   */
  sendRequest(
    address: ModuleAddress,
    payload: Uint8Array,
    options?: RequestOptions,
  ): Promise<Uint8Array>;
  /**
   * Sends an OBD-II request to all emission modules on the detected protocol. Resolves to the final
   * responses in arrival order, which is an empty list when no module answers. On K-line and J1850
   * one module can send several.
   */
  sendObdRequest(payload: Uint8Array, options?: RequestOptions): Promise<EcuResponse[]>;
  /** Like `sendObdRequest`, on a manufacturer's functional 11-bit identifier such as 0x700. */
  sendFunctionalRequest(
    requestId: number,
    payload: Uint8Array,
    options?: RequestOptions,
  ): Promise<EcuResponse[]>;
  /** The adapter's own measurement (`ATRV`) in volts, or null when it has no plausible value. */
  readSupplyVoltage(): Promise<number | null>;
}
