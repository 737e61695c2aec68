import type { BluetoothPermissions, SettingsPage } from '../../device/bluetoothPermissions';
import { waitForSettledState, type BleClient } from './bleClient';

/** Android 12, from which scanning needs the "Nearby devices" permissions instead of location. */
const NEARBY_DEVICES_API_LEVEL = 31;

const NEARBY_DEVICES_PERMISSIONS = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
] as const;
const LOCATION_PERMISSIONS = ['android.permission.ACCESS_FINE_LOCATION'] as const;

const SETTINGS_INTENT_ACTIONS: Record<Exclude<SettingsPage, 'app'>, string> = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

type AndroidPermission = (typeof NEARBY_DEVICES_PERMISSIONS | typeof LOCATION_PERMISSIONS)[number];

/** The subset of React Native's `PermissionsAndroid` that the app calls. */
interface PermissionRequester {
  requestMultiple(permissions: AndroidPermission[]): Promise<Partial<Record<string, string>>>;
}

/** The subset of React Native's `Linking` that the app calls. */
interface SettingsLauncher {
  openSettings(): Promise<void>;
  sendIntent(action: string): Promise<void>;
}

export function createAndroidPermissions(
  apiLevel: number,
  requester: PermissionRequester,
  launcher: SettingsLauncher,
): BluetoothPermissions {
  const permissions = [
    ...(apiLevel >= NEARBY_DEVICES_API_LEVEL ? NEARBY_DEVICES_PERMISSIONS : LOCATION_PERMISSIONS),
  ];
  return {
    async requestPermission() {
      const results = await requester.requestMultiple(permissions);
      const isGranted = permissions.every((permission) => results[permission] === 'granted');
      return isGranted ? 'granted' : 'denied';
    },
    openSettings: (page) =>
      page === 'app' ? launcher.openSettings() : launcher.sendIntent(SETTINGS_INTENT_ACTIONS[page]),
  };
}

/** iOS asks when the BLE client is created, and lets an app open only its own settings page. */
export function createIosPermissions(
  getClient: () => BleClient,
  launcher: SettingsLauncher,
): BluetoothPermissions {
  return {
    async requestPermission() {
      return (await waitForSettledState(getClient())) === 'Unauthorized' ? 'denied' : 'granted';
    },
    openSettings: () => launcher.openSettings(),
  };
}
