import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
// On iOS the native module is not linked. The import only wraps it, and nothing calls it there.
import classicClient from 'react-native-bluetooth-classic';

import type { TransportKind } from '../../adapter/adapterTransport';
import type { Clock } from '../../device/clock';
import type { Services } from '../../services';
import { createBleBackend } from './bleBackend';
import type { BleClient } from './bleClient';
import type { BluetoothBackend } from './bluetoothBackend';
import { BluetoothTransport } from './bluetoothTransport';
import { createClassicBackend } from './classicBackend';
import { createAndroidPermissions, createIosPermissions } from './permissions';

export function createBluetoothServices(clock: Clock): Pick<Services, 'transport' | 'permissions'> {
  let bleClient: BleClient | null = null;
  const getBleClient = (): BleClient => (bleClient ??= new BleManager());

  const backends = new Map<TransportKind, BluetoothBackend>();
  backends.set('ble', createBleBackend(getBleClient, clock));
  if (Platform.OS === 'android') {
    backends.set('classic', createClassicBackend(classicClient, clock));
  }

  return {
    transport: new BluetoothTransport(backends),
    permissions:
      Platform.OS === 'android'
        ? createAndroidPermissions(Platform.Version, PermissionsAndroid, Linking)
        : createIosPermissions(getBleClient, Linking),
  };
}
