import type { AdapterTransport, DiscoveredAdapter } from '../../adapter/adapterTransport';
import type { TrafficLog } from '../../adapter/trafficLog';
import type { SqlExecutor } from '../../db/sqlExecutor';
import type { Clock } from '../../device/clock';
import type { ObdProtocol } from '../../protocol/obdProtocol';
import type { ConnectedAdapter } from './vehicleConnection';

/** `Services` satisfies it. */
export interface ConnectContext {
  transport: AdapterTransport;
  clock: Clock;
  /** Holds the connection cache. Without it every connection runs the full detection. */
  database?: SqlExecutor;
}

/** The step that has just started, with the results of the steps before it. */
export type ConnectProgress =
  | { step: 'adapter' }
  | { step: 'ignition'; firmware: string }
  | {
      step: 'vin';
      adapter: ConnectedAdapter;
      protocol: ObdProtocol;
      batteryVoltage: number | null;
    };

export interface ConnectRequest {
  adapter: Pick<DiscoveredAdapter, 'id' | 'name' | 'transport'>;
  /** Owned by the caller, so that it outlives a failed handshake. */
  trafficLog: TrafficLog;
  onProgress?: (progress: ConnectProgress) => void;
  signal?: AbortSignal;
}

/** `ConnectRequest.signal` aborted before the connection was established. */
export class ConnectAbortedError extends Error {
  readonly code = 'connectAborted';

  constructor() {
    super('signal aborted the connection attempt');
  }
}
