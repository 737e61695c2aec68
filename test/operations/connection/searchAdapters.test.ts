import type { PermissionStatus } from '@/lib/device/bluetoothPermissions';
import { SEARCH_DURATION_MS, searchAdapters } from '@/lib/operations/connection/searchAdapters';
import { createTestTransport } from '../../native/bluetooth/createTestTransport';

function startSearch(permissionStatus: PermissionStatus = 'granted') {
  const context = createTestTransport();
  const permissions = { requestPermission: () => Promise.resolve(permissionStatus) };
  const onAdaptersChanged = jest.fn();
  const controller = new AbortController();
  const result = searchAdapters({ ...context, permissions }, onAdaptersChanged, controller.signal);
  return { ...context, onAdaptersChanged, controller, result };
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
