import type {
  BleAdvertisement,
  BleClient,
  BleState,
  GattCharacteristic,
} from '@/lib/native/bluetooth/bleClient';

type CharacteristicProperty = 'notify' | 'indicate' | 'write' | 'writeWithoutResponse';
export type CharacteristicSpec = [service: string, uuid: string, ...CharacteristicProperty[]];
type ScanListener = Parameters<BleClient['startDeviceScan']>[2];
type MonitorListener = Parameters<GattCharacteristic['monitor']>[0];

const OPERATION_CANCELLED = 2;

export function createBleError(errorCode: number) {
  return Object.assign(new Error(`BleError ${errorCode}`), { errorCode });
}

export function expandUuid(uuid: string) {
  return uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid;
}

export function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

/** A stand-in for react-native-ble-plx's `BleManager` with one peripheral. */
export class FakeBleClient implements BleClient {
  state: BleState = 'PoweredOn';
  characteristicSpecs: CharacteristicSpec[] = [
    ['fff0', 'fff1', 'notify'],
    ['fff0', 'fff2', 'write', 'writeWithoutResponse'],
  ];
  scanListener: ScanListener | null = null;
  readonly writes: { uuid: string; text: string; hasResponse: boolean }[] = [];
  private readonly stateListeners = new Set<(state: BleState) => void>();
  private readonly monitorListeners = new Set<MonitorListener>();
  private readonly disconnectListeners = new Set<() => void>();

  readonly completeWrite = jest.fn(() => Promise.resolve());
  readonly connectToDevice = jest.fn(() => Promise.resolve());
  readonly requestConnectionPriorityForDevice = jest.fn(() => Promise.resolve());
  readonly discoverAllServicesAndCharacteristicsForDevice = jest.fn(() => Promise.resolve());
  readonly cancelDeviceConnection = jest.fn(() => {
    this.dropConnection();
    return Promise.resolve();
  });

  onStateChange(listener: (state: BleState) => void) {
    queueMicrotask(() => listener(this.state));
    return addListener(this.stateListeners, listener);
  }

  startDeviceScan(_serviceUuids: null, _options: unknown, listener: ScanListener) {
    this.scanListener = listener;
    return Promise.resolve();
  }

  stopDeviceScan() {
    this.scanListener = null;
    return Promise.resolve();
  }

  onDeviceDisconnected(_deviceId: string, listener: () => void) {
    return addListener(this.disconnectListeners, listener);
  }

  servicesForDevice() {
    const uuids = new Set(this.characteristicSpecs.map(([service]) => expandUuid(service)));
    return Promise.resolve([...uuids].map((uuid) => ({ uuid })));
  }

  characteristicsForDevice(_deviceId: string, serviceUuid: string) {
    const characteristics = this.listCharacteristics();
    return Promise.resolve(characteristics.filter((item) => item.serviceUUID === serviceUuid));
  }

  listCharacteristics(): GattCharacteristic[] {
    return this.characteristicSpecs.map(([service, uuid, ...properties]) => ({
      uuid: expandUuid(uuid),
      serviceUUID: expandUuid(service),
      isNotifiable: properties.includes('notify'),
      isIndicatable: properties.includes('indicate'),
      isWritableWithResponse: properties.includes('write'),
      isWritableWithoutResponse: properties.includes('writeWithoutResponse'),
      writeWithResponse: (value) => this.recordWrite(uuid, value, true),
      writeWithoutResponse: (value) => this.recordWrite(uuid, value, false),
      monitor: (listener) => this.addMonitor(listener),
    }));
  }

  setState(state: BleState) {
    this.state = state;
    this.stateListeners.forEach((listener) => listener(state));
  }

  emitAdvertisement(fields: Partial<BleAdvertisement>) {
    this.scanListener?.(null, { id: 'AA:01', name: null, localName: null, rssi: -60, ...fields });
  }

  emitNotification(text: string) {
    const value = Buffer.from(text, 'latin1').toString('base64');
    this.monitorListeners.forEach((listener) => listener(null, { value }));
  }

  emitMonitorError(error: Error) {
    this.monitorListeners.forEach((listener) => listener(error, null));
  }

  dropConnection() {
    this.disconnectListeners.forEach((listener) => listener());
  }

  private recordWrite(uuid: string, valueBase64: string, hasResponse: boolean) {
    const text = Buffer.from(valueBase64, 'base64').toString('latin1');
    this.writes.push({ uuid, text, hasResponse });
    return this.completeWrite();
  }

  /** As on Android, removing a monitor calls its listener once more with an error. */
  private addMonitor(listener: MonitorListener) {
    this.monitorListeners.add(listener);
    return {
      remove: () => {
        this.monitorListeners.delete(listener);
        queueMicrotask(() => listener(createBleError(OPERATION_CANCELLED), null));
      },
    };
  }
}
