import type { GattCharacteristic } from './bleClient';

export interface SerialCharacteristics {
  notify: GattCharacteristic;
  write: GattCharacteristic;
}

/** UUIDs are lower case. A four-digit one is short for its Bluetooth base UUID form. */
interface GattProfile {
  service: string;
  notify: string;
  write: string;
}

const BASE_UUID_PATTERN = /^0000([0-9a-f]{4})-0000-1000-8000-00805f9b34fb$/;

/**
 * In order of preference.
 * Sources: uholeschak/ediabaslib, kkonteh97/SwiftOBD2, AlveeeRahman/OpenCarMind.
 */
const KNOWN_PROFILES: readonly GattProfile[] = [
  // OBDLink CX, Veepeak, Carista
  { service: 'fff0', notify: 'fff1', write: 'fff2' },
  // Generic clones
  { service: 'fff0', notify: 'fff1', write: 'fff1' },
  // LELink, HM-10 modules
  { service: 'ffe0', notify: 'ffe1', write: 'ffe1' },
  // Deep OBD firmware
  { service: 'ffe0', notify: 'ffe1', write: 'ffe2' },
  // Vgate iCar Pro
  { service: '18f0', notify: '2af0', write: '2af1' },
  // Vgate vLinker
  {
    service: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    notify: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
    write: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  },
  // Nordic UART
  {
    service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    notify: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
    write: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  },
];

/** Bluetooth SIG services (1800 to 187F) can have both properties, but none is a serial port. */
const STANDARD_SERVICE_PATTERN = /^18[0-7][0-9a-f]$/;

function shortenUuid(uuid: string): string {
  return uuid.toLowerCase().replace(BASE_UUID_PATTERN, '$1');
}

function canNotify(characteristic: GattCharacteristic): boolean {
  return characteristic.isNotifiable || characteristic.isIndicatable;
}

function canWrite(characteristic: GattCharacteristic): boolean {
  return characteristic.isWritableWithResponse || characteristic.isWritableWithoutResponse;
}

function matchesProfile({ notify, write }: SerialCharacteristics, profile: GattProfile): boolean {
  return (
    shortenUuid(notify.serviceUUID) === profile.service &&
    shortenUuid(notify.uuid) === profile.notify &&
    shortenUuid(write.uuid) === profile.write
  );
}

/**
 * Selects a notify and a write characteristic of one service: a known profile if the device has
 * one, else the first pair in a vendor service. Returns null when there is no such pair.
 */
export function selectSerialCharacteristics(
  characteristics: readonly GattCharacteristic[],
): SerialCharacteristics | null {
  const pairs = characteristics
    .filter(canNotify)
    .flatMap((notify) =>
      characteristics
        .filter((write) => canWrite(write) && write.serviceUUID === notify.serviceUUID)
        .map((write) => ({ notify, write })),
    );
  const knownPairs = KNOWN_PROFILES.flatMap((profile) =>
    pairs.filter((pair) => matchesProfile(pair, profile)),
  );
  const vendorPairs = pairs.filter(
    ({ notify }) => !STANDARD_SERVICE_PATTERN.test(shortenUuid(notify.serviceUUID)),
  );
  return knownPairs[0] ?? vendorPairs[0] ?? null;
}
