import type { DiscoveredAdapter, TransportKind } from '@/lib/adapter/adapterTransport';
import { createBleBackend } from '@/lib/native/bluetooth/bleBackend';
import type { BluetoothBackend } from '@/lib/native/bluetooth/bluetoothBackend';
import { BluetoothTransport } from '@/lib/native/bluetooth/bluetoothTransport';
import { createClassicBackend, type ClassicClient } from '@/lib/native/bluetooth/classicBackend';

import { VirtualClock } from '../../support/virtualClock';
import { addListener, FakeBleClient } from './fakeBleClient';

type ReadListener = Parameters<ClassicClient['onDeviceRead']>[1];
type DisconnectListener = Parameters<ClassicClient['onDeviceDisconnected']>[0];

function createFakeClassicClient() {
  const readListeners = new Set<ReadListener>();
  const disconnectListeners = new Set<DisconnectListener>();
  return {
    getBondedDevices: jest.fn((): ReturnType<ClassicClient['getBondedDevices']> =>
      Promise.resolve([]),
    ),
    connectToDevice: jest.fn(() => Promise.resolve()),
    disconnectFromDevice: jest.fn(() => Promise.resolve()),
    writeToDevice: jest.fn(() => Promise.resolve()),
    onDeviceRead: (_address: string, listener: ReadListener) =>
      addListener(readListeners, listener),
    onDeviceDisconnected: (listener: DisconnectListener) =>
      addListener(disconnectListeners, listener),
    emitData: (data: string) => readListeners.forEach((listener) => listener({ data })),
    dropConnection: (address: string) =>
      disconnectListeners.forEach((listener) => listener({ device: { address } })),
  };
}

/** The production transport as Android composes it, on fake native clients. */
export function createTestTransport() {
  const clock = new VirtualClock();
  const bleClient = new FakeBleClient();
  const getBleClient = jest.fn(() => bleClient);
  const classicClient = createFakeClassicClient();
  const transport = new BluetoothTransport(
    new Map<TransportKind, BluetoothBackend>([
      ['ble', createBleBackend(getBleClient, clock)],
      ['classic', createClassicBackend(classicClient, clock)],
    ]),
  );
  const replies: string[] = [];
  const onDisconnect = jest.fn();
  transport.addReplyListener((reply) => replies.push(reply));
  transport.addDisconnectListener(onDisconnect);

  function startScan() {
    const adapters: DiscoveredAdapter[] = [];
    const controller = new AbortController();
    const result = transport.scan((adapter) => adapters.push(adapter), controller.signal);
    return { adapters, controller, result };
  }

  return {
    clock,
    bleClient,
    getBleClient,
    classicClient,
    transport,
    replies,
    onDisconnect,
    startScan,
  };
}

export function createPendingPromise() {
  return new Promise<void>(() => undefined);
}
