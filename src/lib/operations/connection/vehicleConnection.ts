import type { AdapterDriver, AdapterKind } from '../../adapter/adapterDriver';
import type { TransportKind } from '../../adapter/adapterTransport';
import type { Clock } from '../../device/clock';
import type { ModuleAddress } from '../../protocol/moduleAddress';
import type { ObdProtocol } from '../../protocol/obdProtocol';

export interface ConnectedAdapter {
  id: string;
  name: string;
  kind: AdapterKind;
  firmware: string;
  transport: TransportKind;
}

/** A module that answers OBD-II. */
export interface EmissionModule {
  /** Equals `EcuResponse.sourceId` in the responses of this module. */
  sourceId: number;
  /** Null on K-line and J1850, where only `sendObdRequest` reaches the module. */
  address: ModuleAddress | null;
  /** The mode 01 PIDs that the module reports as supported. */
  supportedPids: readonly number[];
}

/** Work that changes the car, of which one runs at a time. */
export type ExclusiveActivity = 'clear' | 'write' | 'procedure';

export interface ConnectionState {
  status: 'connected' | 'lost' | 'closed';
  activity: ExclusiveActivity | null;
}

/** One link to one car, from the end of the handshake to the disconnect. It outlives screens. */
export interface VehicleConnection {
  readonly driver: AdapterDriver;
  readonly clock: Clock;
  readonly adapter: ConnectedAdapter;
  readonly protocol: ObdProtocol;
  /** The car's identity: a valid VIN read on this connection, never a typed one. */
  readonly vin: string | null;
  /** Volts at the time of connecting. */
  readonly batteryVoltage: number | null;
  /** The engine comes first. Empty for a car that does not answer OBD-II. */
  readonly emissionModules: readonly EmissionModule[];
  getState(): ConnectionState;
  /** Returns a function that removes the listener. */
  addStateListener(listener: (state: ConnectionState) => void): () => void;
  /** Runs the genuineness test again, as required before a write. */
  verifyAdapter(): Promise<AdapterKind>;
  /** Holds the lock during `task`. Rejects with `ConnectionBusyError` when it is already held. */
  runExclusive<Result>(activity: ExclusiveActivity, task: () => Promise<Result>): Promise<Result>;
  disconnect(): Promise<void>;
}
