import type { Clock } from '../../device/clock';
import { LinkError } from '../../protocol/errors';
import type { BleClient, GattCharacteristic } from './bleClient';
import {
  CONNECT_TIMEOUT_MS,
  WRITE_TIMEOUT_MS,
  type ChannelListener,
  type SerialChannel,
} from './bluetoothBackend';
import { selectSerialCharacteristics, type SerialCharacteristics } from './gattProfiles';
import { waitForResult } from './waitForResult';

/** The payload of the default 23-byte MTU. Some adapters truncate a longer write. */
const MAX_CHUNK_LENGTH = 20;

/** The first write to an encrypted link waits for the user to accept the pairing dialog. */
const FIRST_WRITE_TIMEOUT_MS = 30_000;

/** `ConnectionPriority.High`, which shortens the connection interval on Android. */
const HIGH_CONNECTION_PRIORITY = 1;

interface BleChannelOptions {
  client: BleClient;
  clock: Clock;
  deviceId: string;
  listener: ChannelListener;
  signal: AbortSignal;
}

async function discoverSerialCharacteristics(
  client: BleClient,
  deviceId: string,
): Promise<SerialCharacteristics> {
  // A device that refuses the priority still works, only slower.
  await client
    .requestConnectionPriorityForDevice(deviceId, HIGH_CONNECTION_PRIORITY)
    .catch(() => undefined);
  await client.discoverAllServicesAndCharacteristicsForDevice(deviceId);
  const services = await client.servicesForDevice(deviceId);
  const characteristicsByService = await Promise.all(
    services.map((service) => client.characteristicsForDevice(deviceId, service.uuid)),
  );
  const characteristics = selectSerialCharacteristics(characteristicsByService.flat());
  if (!characteristics) {
    throw new LinkError(
      'handshakeFailed',
      `Device "${deviceId}" has no service with a notify and a write characteristic`,
    );
  }
  return characteristics;
}

/** A write with response is preferred: it reports delivery and paces consecutive chunks. */
function writeChunk(characteristic: GattCharacteristic, chunk: string): Promise<unknown> {
  return characteristic.isWritableWithResponse
    ? characteristic.writeWithResponse(btoa(chunk))
    : characteristic.writeWithoutResponse(btoa(chunk));
}

async function cancelConnection(client: BleClient, deviceId: string): Promise<void> {
  // The library rejects when the device is already disconnected.
  await client.cancelDeviceConnection(deviceId).catch(() => undefined);
}

function createChannel(
  { notify, write }: SerialCharacteristics,
  { client, clock, deviceId, listener }: BleChannelOptions,
): SerialChannel {
  let timeoutMs = FIRST_WRITE_TIMEOUT_MS;
  const subscriptions = [
    client.onDeviceDisconnected(deviceId, listener.onDisconnect),
    notify.monitor((error, characteristic) => {
      // An error ends the native subscription, so no further reply can arrive.
      if (error) listener.onDisconnect();
      else if (characteristic?.value) listener.onChunk(atob(characteristic.value));
    }),
  ];

  return {
    async writeText(text) {
      for (let offset = 0; offset < text.length; offset += MAX_CHUNK_LENGTH) {
        const result = writeChunk(write, text.slice(offset, offset + MAX_CHUNK_LENGTH));
        await waitForResult(result, { operationName: 'BLE write', clock, timeoutMs });
        timeoutMs = WRITE_TIMEOUT_MS;
      }
    },
    close() {
      subscriptions.forEach((subscription) => subscription.remove());
      return cancelConnection(client, deviceId);
    },
  };
}

export async function openBleChannel(options: BleChannelOptions): Promise<SerialChannel> {
  const { client, clock, deviceId, signal } = options;
  // On Android the library starts connecting asynchronously and misses an immediate cancellation.
  if (signal.aborted) throw new Error('BLE connect was cancelled');
  const limits = { clock, timeoutMs: CONNECT_TIMEOUT_MS, signal };
  try {
    await waitForResult(client.connectToDevice(deviceId), {
      operationName: 'BLE connect',
      ...limits,
    });
    const characteristics = await waitForResult(discoverSerialCharacteristics(client, deviceId), {
      operationName: 'GATT discovery',
      ...limits,
    });
    return createChannel(characteristics, options);
  } catch (error) {
    await cancelConnection(client, deviceId);
    throw error;
  }
}
