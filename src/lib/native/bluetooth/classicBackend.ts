import type { Clock } from '../../device/clock';
import { LinkError } from '../../protocol/errors';
import { createTaskQueue } from '../../taskQueue';
import {
  CONNECT_TIMEOUT_MS,
  WRITE_TIMEOUT_MS,
  type BluetoothBackend,
  type ChannelListener,
  type NativeSubscription,
  type SerialChannel,
} from './bluetoothBackend';
import { waitForResult } from './waitForResult';

/** The subset of react-native-bluetooth-classic that the app calls. */
export interface ClassicClient {
  getBondedDevices(): Promise<{ address: string; name: string; type: string }[]>;
  connectToDevice(address: string, options: typeof SOCKET_OPTIONS): Promise<unknown>;
  disconnectFromDevice(address: string): Promise<unknown>;
  writeToDevice(address: string, text: string, encoding: 'latin1'): Promise<unknown>;
  /** Throws natively unless the device is connected. */
  onDeviceRead(address: string, listener: (event: { data: string }) => void): NativeSubscription;
  /** Fires only while the app is in the foreground. Otherwise the next write fails. */
  onDeviceDisconnected(
    listener: (event: { device: { address: string } }) => void,
  ): NativeSubscription;
}

/** An empty delimiter delivers bytes as they arrive. The default waits for a line feed. */
const SOCKET_OPTIONS = { delimiter: '', charset: 'ISO-8859-1' };

function throwLinkError(error: unknown): never {
  const isBluetoothOff =
    error instanceof Error && 'code' in error && error.code === 'BLUETOOTH_NOT_ENABLED';
  throw new LinkError(
    isBluetoothOff ? 'bluetoothOff' : 'connectionFailed',
    `Bluetooth Classic operation failed: ${String(error)}`,
    { cause: error },
  );
}

async function closeSocket(client: ClassicClient, address: string): Promise<void> {
  // The library rejects when the device is already disconnected.
  await client.disconnectFromDevice(address).catch(() => undefined);
}

function createChannel(
  client: ClassicClient,
  clock: Clock,
  address: string,
  listener: ChannelListener,
): SerialChannel {
  const readSubscription = client.onDeviceRead(address, (event) => listener.onChunk(event.data));
  const disconnectSubscription = client.onDeviceDisconnected((event) => {
    if (event.device.address === address) listener.onDisconnect();
  });

  return {
    async writeText(text) {
      await waitForResult(client.writeToDevice(address, text, 'latin1'), {
        operationName: 'RFCOMM write',
        clock,
        timeoutMs: WRITE_TIMEOUT_MS,
      });
    },
    close() {
      readSubscription.remove();
      disconnectSubscription.remove();
      return closeSocket(client, address);
    },
  };
}

/** The Serial Port Profile on Android, for adapters that are paired in the system settings. */
export function createClassicBackend(client: ClassicClient, clock: Clock): BluetoothBackend {
  // The library cannot cancel a pending connect. An abandoned socket is closed once it opens, and
  // the next connect waits for that.
  const socketQueue = createTaskQueue();

  return {
    async scanDevices(onDeviceFound) {
      const devices = await client.getBondedDevices().catch(throwLinkError);
      for (const { address, name, type } of devices) {
        if (type !== 'LOW_ENERGY') onDeviceFound({ address, name, rssi: null });
      }
    },
    async openChannel(address, listener, signal) {
      try {
        await waitForResult(
          socketQueue.enqueueTask(() => client.connectToDevice(address, SOCKET_OPTIONS)),
          { operationName: 'RFCOMM connect', clock, timeoutMs: CONNECT_TIMEOUT_MS, signal },
        );
        return createChannel(client, clock, address, listener);
      } catch (error) {
        void socketQueue.enqueueTask(() => closeSocket(client, address));
        return throwLinkError(error);
      }
    },
  };
}
