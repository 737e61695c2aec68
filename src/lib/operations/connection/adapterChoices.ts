import type { DiscoveredAdapter } from '../../adapter/adapterTransport';
import type { StoredAdapter } from '../../db/adapters';

const MIN_STRONG_RSSI = -67;
const MIN_MEDIUM_RSSI = -80;

/** Fragments of the names that OBD adapters advertise. A mismatch only ranks a device lower. */
const ADAPTER_NAME_PATTERN =
  /telltale|obd|\belm|v-?link|vgate|\bicar|veepeak|carista|lelink|kiwi|konnwei|viecar/i;

type SignalLevel = 'signalWeak' | 'signalMedium' | 'signalStrong';

export interface AdapterChoice extends DiscoveredAdapter {
  /** Set for the last used adapter only. */
  lastUsedAt: number | null;
}

export interface AdapterChoices {
  /** The last used adapter, even before it is discovered, then devices named like an adapter. */
  likelyAdapters: AdapterChoice[];
  otherDevices: AdapterChoice[];
  /** Whether the scan discovered any of `likelyAdapters`. */
  isAdapterDiscovered: boolean;
}

/** Null for an unmeasured `rssi`, which iOS reports as 127. */
export function getSignalLevel(rssi: number | null): SignalLevel | null {
  if (rssi === null || rssi >= 0) return null;
  if (rssi >= MIN_STRONG_RSSI) return 'signalStrong';
  return rssi >= MIN_MEDIUM_RSSI ? 'signalMedium' : 'signalWeak';
}

/** Keeps the order of discovery within a group: sorting by signal would move rows during a tap. */
export function listAdapterChoices(
  discoveredAdapters: readonly DiscoveredAdapter[],
  lastAdapter: StoredAdapter | null,
): AdapterChoices {
  const choices = discoveredAdapters
    .filter(({ id }) => id !== lastAdapter?.id)
    .map((adapter): AdapterChoice => ({ ...adapter, lastUsedAt: null }));
  const likelyAdapters = choices.filter(({ name }) => ADAPTER_NAME_PATTERN.test(name));
  const otherDevices = choices.filter((choice) => !likelyAdapters.includes(choice));

  if (lastAdapter) {
    const { id, name, transport, lastUsedAt } = lastAdapter;
    const rssi = discoveredAdapters.find((adapter) => adapter.id === id)?.rssi ?? null;
    likelyAdapters.unshift({ id, name, transport, rssi, lastUsedAt });
  }
  const isAdapterDiscovered = discoveredAdapters.length > otherDevices.length;
  return { likelyAdapters, otherDevices, isAdapterDiscovered };
}
