import type { AdapterTransport, DiscoveredAdapter } from '../../adapter/adapterTransport';
import type { BluetoothPermissions } from '../../device/bluetoothPermissions';
import type { Clock } from '../../device/clock';
import { LinkError } from '../../protocol/errors';
import { getSignalLevel } from './adapterChoices';

export const SEARCH_DURATION_MS = 10_000;

interface SearchContext {
  transport: Pick<AdapterTransport, 'scan'>;
  permissions: Pick<BluetoothPermissions, 'requestPermission'>;
  clock: Clock;
}

/**
 * Requests the Bluetooth permission, then scans for `SEARCH_DURATION_MS` or until `signal` aborts.
 * A device advertises many times a second, so `onAdaptersChanged` is called only for a new device
 * or signal level. It receives all devices, in order of discovery.
 */
export async function searchAdapters(
  { transport, permissions, clock }: SearchContext,
  onAdaptersChanged: (adapters: DiscoveredAdapter[]) => void,
  signal: AbortSignal,
): Promise<void> {
  if ((await permissions.requestPermission()) === 'denied') {
    throw new LinkError('permissionDenied', 'The Bluetooth permission status is "denied"');
  }
  if (signal.aborted) return;

  const adaptersById = new Map<string, DiscoveredAdapter>();
  function addAdapter(adapter: DiscoveredAdapter): void {
    const knownAdapter = adaptersById.get(adapter.id);
    if (knownAdapter && getSignalLevel(knownAdapter.rssi) === getSignalLevel(adapter.rssi)) return;
    adaptersById.set(adapter.id, adapter);
    onAdaptersChanged([...adaptersById.values()]);
  }

  const scanController = new AbortController();
  const stopScan = (): void => scanController.abort();
  signal.addEventListener('abort', stopScan);
  const cancelTimer = clock.startTimer(SEARCH_DURATION_MS, stopScan);
  await transport.scan(addAdapter, scanController.signal).finally(cancelTimer);
}
