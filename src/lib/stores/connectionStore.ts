import { createStore, type StoreApi } from 'zustand';

import { TrafficLog } from '@/lib/adapter/trafficLog';
import type { Clock } from '@/lib/device/clock';
import { isSameVehicle, type VehicleIdentity } from '@/lib/operations/connection/matchVehicle';
import type {
  ExclusiveActivity,
  VehicleConnection,
} from '@/lib/operations/connection/vehicleConnection';

export type ConnectionStatus = 'disconnected' | 'connected' | 'lost';

interface ConnectionSnapshot {
  status: ConnectionStatus;
  /**
   * Still set while `status` is `lost`. It can belong to any car, so a tool gets its connection
   * from `useVehicleConnection` instead.
   */
  connection: VehicleConnection | null;
  activity: ExclusiveActivity | null;
  confirmedVehicle: VehicleIdentity | null;
}

export interface ConnectionStoreState extends ConnectionSnapshot {
  /** Spans connections, so that a support message can include a failed handshake. */
  trafficLog: TrafficLog;
  /** Mirrors `connection` until it closes or another one replaces it. */
  attachConnection: (connection: VehicleConnection) => void;
  /** Records which vehicle a car without a VIN is. It applies to the current connection only. */
  confirmVehicle: (vehicle: VehicleIdentity) => void;
  disconnect: () => Promise<void>;
  /** Disconnects and discards the traffic log, which can contain a VIN. */
  resetConnection: () => Promise<void>;
}

export type ConnectionStore = StoreApi<ConnectionStoreState>;

const DISCONNECTED_SNAPSHOT: ConnectionSnapshot = {
  status: 'disconnected',
  connection: null,
  activity: null,
  confirmedVehicle: null,
};

export function createConnectionStore(clock: Clock): ConnectionStore {
  return createStore<ConnectionStoreState>()((setState, getState) => ({
    ...DISCONNECTED_SNAPSHOT,
    trafficLog: new TrafficLog(clock),
    attachConnection(connection) {
      function mirrorState(): void {
        if (getState().connection !== connection) return;
        const { status, activity } = connection.getState();
        setState(status === 'closed' ? DISCONNECTED_SNAPSHOT : { status, activity });
      }
      setState({ ...DISCONNECTED_SNAPSHOT, connection });
      connection.addStateListener(mirrorState);
      mirrorState();
    },
    confirmVehicle: ({ id, vin }) => setState({ confirmedVehicle: { id, vin } }),
    async disconnect() {
      const { connection } = getState();
      setState(DISCONNECTED_SNAPSHOT);
      await connection?.disconnect();
    },
    async resetConnection() {
      setState({ trafficLog: new TrafficLog(clock) });
      await getState().disconnect();
    },
  }));
}

/** The status as `vehicle` sees it: a connection to any other car counts as `disconnected`. */
export function selectVehicleStatus(
  { status, connection, confirmedVehicle }: ConnectionSnapshot,
  vehicle: VehicleIdentity | null | undefined,
): ConnectionStatus {
  if (!connection || !vehicle) return 'disconnected';
  return isSameVehicle({ vin: connection.vin, confirmedVehicle }, vehicle)
    ? status
    : 'disconnected';
}
