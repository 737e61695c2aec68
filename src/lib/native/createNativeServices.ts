import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { ApiClient } from '../api/apiClient';
import { createBackendBilling } from '../billing/backendBilling';
import { PROCEDURE_BINDINGS } from '../catalog/procedures/procedures';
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

interface BuildSettings {
  apiUrl: string;
  supportAddress: string;
}

export function createNativeServices({ apiUrl, supportAddress }: BuildSettings): Services {
  const database = createDatabase(openSqliteConnection);
  const networkStatus = createNativeNetworkStatus({
    addNetworkStateListener,
    getNetworkStateAsync,
  });
  const apiClient = new ApiClient({ baseUrl: apiUrl, tokenStore: secureTokenStore, networkStatus });
  return {
    ...createBluetoothServices(systemClock),
    clock: systemClock,
    database,
    createUuid: randomUUID,
    tokenStore: secureTokenStore,
    mail: nativeMailService,
    files: nativeFileService,
    networkStatus,
    apiClient,
    billing: createBackendBilling({ apiClient, database, networkStatus }),
    supportAddress,
    appInfo: readAppInfo(),
    procedureBindings: PROCEDURE_BINDINGS,
  };
}
