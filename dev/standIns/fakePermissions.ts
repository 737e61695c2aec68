import type {
  BluetoothPermissions,
  PermissionStatus,
  SettingsPage,
} from '@/lib/device/bluetoothPermissions';

export class FakePermissions implements BluetoothPermissions {
  status: PermissionStatus = 'granted';
  readonly openedSettingsPages: SettingsPage[] = [];

  requestPermission(): Promise<PermissionStatus> {
    return Promise.resolve(this.status);
  }

  openSettings(page: SettingsPage): Promise<void> {
    this.openedSettingsPages.push(page);
    return Promise.resolve();
  }
}
