import { LinkError, type LinkErrorCode } from '../../protocol/errors';
import type { NativeSubscription } from './bluetoothBackend';

export type BleState =
  'Unknown' | 'Resetting' | 'Unsupported' | 'Unauthorized' | 'PoweredOff' | 'PoweredOn';

export type SettledBleState = Exclude<BleState, 'Unknown' | 'Resetting'>;

export interface BleAdvertisement {
  id: string;
  /** The name that the operating system has cached. */
  name: string | null;
  /** The name in this advertisement. */
  localName: string | null;
  rssi: number | null;
}

export interface GattCharacteristic {
  uuid: string;
  serviceUUID: string;
  isNotifiable: boolean;
  isIndicatable: boolean;
  isWritableWithResponse: boolean;
  isWritableWithoutResponse: boolean;
  writeWithResponse(valueBase64: string): Promise<unknown>;
  writeWithoutResponse(valueBase64: string): Promise<unknown>;
  monitor(
    listener: (error: Error | null, characteristic: { value: string | null } | null) => void,
  ): NativeSubscription;
}

/** The subset of react-native-ble-plx's `BleManager` that the app calls. */
export interface BleClient {
  onStateChange(listener: (state: BleState) => void, emitCurrentState: boolean): NativeSubscription;
  startDeviceScan(
    serviceUuids: null,
    options: { scanMode: number; allowDuplicates: boolean },
    listener: (error: Error | null, advertisement: BleAdvertisement | null) => void,
  ): Promise<void>;
  stopDeviceScan(): Promise<void>;
  connectToDevice(deviceId: string): Promise<unknown>;
  cancelDeviceConnection(deviceId: string): Promise<unknown>;
  onDeviceDisconnected(deviceId: string, listener: () => void): NativeSubscription;
  requestConnectionPriorityForDevice(deviceId: string, priority: number): Promise<unknown>;
  discoverAllServicesAndCharacteristicsForDevice(deviceId: string): Promise<unknown>;
  servicesForDevice(deviceId: string): Promise<{ uuid: string }[]>;
  characteristicsForDevice(deviceId: string, serviceUuid: string): Promise<GattCharacteristic[]>;
}

/** Keyed by the library's `BleErrorCode`. */
const LINK_ERROR_CODES = new Map<unknown, LinkErrorCode>([
  [100, 'bluetoothUnsupported'],
  [101, 'permissionDenied'],
  [102, 'bluetoothOff'],
  [601, 'locationOff'],
]);

export function convertBleError(error: unknown): LinkError {
  if (error instanceof LinkError) return error;
  const bleErrorCode = error instanceof Error && 'errorCode' in error ? error.errorCode : null;
  const code = LINK_ERROR_CODES.get(bleErrorCode) ?? 'connectionFailed';
  return new LinkError(code, `BLE operation failed: ${String(error)}`, { cause: error });
}

/** On iOS the state stays `Unknown` until the user has answered the permission dialog. */
export function waitForSettledState(client: BleClient): Promise<SettledBleState> {
  return new Promise((resolve) => {
    const subscription = client.onStateChange((state) => {
      if (state === 'Unknown' || state === 'Resetting') return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}
