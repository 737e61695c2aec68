import type { AxiosAdapter } from 'axios';

import { ApiClient } from '@/lib/api/apiClient';
import type { ProcedureBinding } from '@/lib/catalog/procedures/procedureBinding';
import type { Database } from '@/lib/db/database';
import type { Clock } from '@/lib/device/clock';
import type { TokenStore } from '@/lib/device/tokenStore';
import type { AppInfo } from '@/lib/services';

import { FakeAdapter } from '../../test/fakeAdapter';
import { FakeBilling } from '../fakeBilling';
import { DEV_PROCEDURE_BINDINGS } from '../fakeProcedureBindings';
import { FakeFileService } from './fakeFileService';
import { FakeMailService } from './fakeMailService';
import { FakeNetworkStatus } from './fakeNetworkStatus';
import { FakePermissions } from './fakePermissions';
import { fakeTokenStore } from './fakeTokenStore';

/** The services that the dev entry and the screen tests have in common. */
export interface StandIns {
  clock: Clock;
  database: Database;
  transport: FakeAdapter;
  permissions: FakePermissions;
  tokenStore: TokenStore;
  apiClient: ApiClient;
  billing: FakeBilling;
  supportAddress: string;
  mail: FakeMailService;
  files: FakeFileService;
  networkStatus: FakeNetworkStatus;
  appInfo: AppInfo;
  procedureBindings: readonly ProcedureBinding[];
}

interface StandInOptions {
  clock: Clock;
  database: Database;
  backend: { baseUrl: string; adapter?: AxiosAdapter };
}

export function createStandIns({ clock, database, backend }: StandInOptions): StandIns {
  const networkStatus = new FakeNetworkStatus();
  const apiClient = new ApiClient({ ...backend, tokenStore: fakeTokenStore, networkStatus });
  return {
    clock,
    database,
    transport: new FakeAdapter({ clock }),
    permissions: new FakePermissions(),
    tokenStore: fakeTokenStore,
    mail: new FakeMailService(),
    files: new FakeFileService(),
    networkStatus,
    apiClient,
    billing: new FakeBilling({ apiClient, clock, database, networkStatus }),
    supportAddress: 'support@telltale.example',
    appInfo: { version: '1.0.0', buildNumber: 'dev', systemName: 'Simulated phone' },
    procedureBindings: DEV_PROCEDURE_BINDINGS,
  };
}
