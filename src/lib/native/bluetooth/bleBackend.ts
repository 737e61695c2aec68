import type { Clock } from '../../device/clock';
import { LinkError, type LinkErrorCode } from '../../protocol/errors';
import { createTaskQueue } from '../../taskQueue';
import { openBleChannel } from './bleChannel';
import {
  convertBleError,
  waitForSettledState,
  type BleClient,
  type SettledBleState,
} from './bleClient';
import type { BluetoothBackend, BluetoothDevice } from './bluetoothBackend';
import { waitForResult } from './waitForResult';

const STATE_TIMEOUT_MS = 5_000;

/** `ScanMode.LowLatency`. Android's default mode listens for a tenth of the time. */
const LOW_LATENCY_SCAN_MODE = 2;

const STATE_ERROR_CODES: Record<Exclude<SettledBleState, 'PoweredOn'>, LinkErrorCode> = {
  PoweredOff: 'bluetoothOff',
  Unauthorized: 'permissionDenied',
  Unsupported: 'bluetoothUnsupported',
};

/** The scan has no service filter, because many adapters advertise no service UUID. */
async function scanUntilAborted(
  client: BleClient,
  onDeviceFound: (device: BluetoothDevice) => void,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) return;
  try {
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => resolve());
      const options = { scanMode: LOW_LATENCY_SCAN_MODE, allowDuplicates: true };
      client
        .startDeviceScan(null, options, (error, advertisement) => {
          if (error) reject(error);
          const name = advertisement?.localName ?? advertisement?.name;
          if (advertisement && name) {
            onDeviceFound({ address: advertisement.id, name, rssi: advertisement.rssi });
          }
        })
        .catch(reject);
    });
  } finally {
    await client.stopDeviceScan();
  }
}

/** `getClient` is called at first use, because creating the client opens iOS's permission dialog. */
export function createBleBackend(getClient: () => BleClient, clock: Clock): BluetoothBackend {
  // The library has one scan, so stopping an earlier scan late would stop its successor.
  const scanQueue = createTaskQueue();

  async function runWhenPoweredOn<Result>(
    task: (client: BleClient) => Promise<Result>,
  ): Promise<Result> {
    try {
      const client = getClient();
      const state = await waitForResult(waitForSettledState(client), {
        operationName: 'BLE state query',
        clock,
        timeoutMs: STATE_TIMEOUT_MS,
      });
      if (state !== 'PoweredOn') {
        throw new LinkError(STATE_ERROR_CODES[state], `BLE state is ${state}, expected PoweredOn`);
      }
      return await task(client);
    } catch (error) {
      throw convertBleError(error);
    }
  }

  return {
    scanDevices: (onDeviceFound, signal) =>
      scanQueue.enqueueTask(() =>
        runWhenPoweredOn((client) => scanUntilAborted(client, onDeviceFound, signal)),
      ),
    openChannel: (deviceId, listener, signal) =>
      runWhenPoweredOn((client) => openBleChannel({ client, clock, deviceId, listener, signal })),
  };
}
