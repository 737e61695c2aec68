import type { DiscoveredAdapter } from '@/lib/adapter/adapterTransport';
import type { StoredAdapter } from '@/lib/db/adapters';
import type { PermissionStatus } from '@/lib/device/bluetoothPermissions';
import { getSignalLevel, listAdapterChoices } from '@/lib/operations/connection/adapterChoices';
import { SEARCH_DURATION_MS, searchAdapters } from '@/lib/operations/connection/searchAdapters';

import { createTestTransport } from '../../native/createTestTransport';

function startSearch(permissionStatus: PermissionStatus = 'granted') {
  const context = createTestTransport();
  const permissions = { requestPermission: () => Promise.resolve(permissionStatus) };
  const onAdaptersChanged = jest.fn();
  const controller = new AbortController();
  const result = searchAdapters({ ...context, permissions }, onAdaptersChanged, controller.signal);
  return { ...context, onAdaptersChanged, controller, result };
}

function createDevice(name: string): DiscoveredAdapter {
  return { id: name, name, transport: 'ble', rssi: -60 };
}

describe('searchAdapters', () => {
  it('does not scan without the permission', async () => {
    const { result, getBleClient } = startSearch('denied');
    await expect(result).rejects.toMatchObject({ code: 'permissionDenied' });
    expect(getBleClient).not.toHaveBeenCalled();
  });

  it('ends after SEARCH_DURATION_MS', async () => {
    const { result, clock } = startSearch();
    await clock.runUntilSettled(result);
    expect(clock.getMonotonicTimeMs()).toBe(SEARCH_DURATION_MS);
  });

  it('ends when the signal aborts', async () => {
    const { result, clock, controller, bleClient } = startSearch();
    await clock.advanceTime(100);
    controller.abort();
    await result;
    expect(bleClient.scanListener).toBeNull();
  });

  it('reports a repeated advertisement only when its signal level changes', async () => {
    const { clock, bleClient, onAdaptersChanged } = startSearch();
    await clock.advanceTime(100);
    [-50, -55, -90].forEach((rssi) => bleClient.emitAdvertisement({ name: 'OBDII', rssi }));
    expect(onAdaptersChanged.mock.calls).toMatchObject([[[{ rssi: -50 }]], [[{ rssi: -90 }]]]);
  });
});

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
