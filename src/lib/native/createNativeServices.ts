import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { createDatabase } from '../db/database';
import { systemClock } from '../device/clock';
import type { AppInfo, Services } from '../services';
import { createBluetoothServices } from './bluetooth/createBluetoothServices';
import { nativeFileService } from './nativeFileService';
import { nativeMailService } from './nativeMailService';
import { createNativeNetworkStatus } from './nativeNetworkStatus';
import { secureTokenStore } from './secureTokenStore';
import { openSqliteConnection } from './sqliteConnection';

function readAppInfo(): AppInfo {
  return {
    version: nativeApplicationVersion ?? '',
    buildNumber: nativeBuildVersion ?? '',
    systemName:
      Platform.OS === 'android'
        ? `Android ${Platform.constants.Release}`
        : `iOS ${Platform.Version}`,
  };
}

export function createNativeServices(): Services {
  return {
    ...createBluetoothServices(systemClock),
    clock: systemClock,
    database: createDatabase(openSqliteConnection),
    createUuid: randomUUID,
    tokenStore: secureTokenStore,
    mail: nativeMailService,
    files: nativeFileService,
    networkStatus: createNativeNetworkStatus({ addNetworkStateListener, getNetworkStateAsync }),
    appInfo: readAppInfo(),
  };
}
