export type PermissionStatus = 'granted' | 'denied';

/** The system settings page on which the user can remove an obstacle to scanning. */
export type SettingsPage = 'app' | 'bluetooth' | 'location';

export interface BluetoothPermissions {
  /** Requests what this OS version requires for scanning and connecting. */
  requestPermission(): Promise<PermissionStatus>;
  openSettings(page: SettingsPage): Promise<void>;
}
