import type { DiscoveredAdapter } from '@/lib/adapter/adapterTransport';
import type { StoredAdapter } from '@/lib/db/adapters';
import { getSignalLevel, listAdapterChoices } from '@/lib/operations/connection/adapterChoices';

function createDevice(name: string): DiscoveredAdapter {
  return { id: name, name, transport: 'ble', rssi: -60 };
}

describe('listAdapterChoices', () => {
  const lastAdapter: StoredAdapter = {
    ...createDevice('HC-05'),
    kind: 'thirdParty',
    firmware: 'ELM327 v1.4',
    lastUsedAt: 1,
  };

  it('separates adapters from other devices by name', () => {
    const devices = ['Helmet intercom', 'IOS-Vlink', 'TV', 'OBDII'].map(createDevice);
    expect(listAdapterChoices(devices, null)).toMatchObject({
      likelyAdapters: [{ name: 'IOS-Vlink' }, { name: 'OBDII' }],
      otherDevices: [{ name: 'Helmet intercom' }, { name: 'TV' }],
    });
  });

  it('lists the last adapter first and once, whatever its name', () => {
    expect(listAdapterChoices(['OBDII', 'HC-05'].map(createDevice), lastAdapter)).toMatchObject({
      likelyAdapters: [{ name: 'HC-05', rssi: -60 }, { name: 'OBDII' }],
      otherDevices: [],
    });
  });

  it('offers the last adapter before it is discovered', () => {
    expect(listAdapterChoices([createDevice('TV')], lastAdapter)).toMatchObject({
      likelyAdapters: [{ name: 'HC-05', rssi: null }],
      isAdapterDiscovered: false,
    });
  });
});

it.each([
  [-67, 'signalStrong'],
  [-80, 'signalMedium'],
  [-81, 'signalWeak'],
  [127, null],
])('getSignalLevel maps %d dBm to %s', (rssi, expectedLevel) => {
  expect(getSignalLevel(rssi)).toBe(expectedLevel);
});
