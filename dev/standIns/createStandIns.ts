import type { Clock } from '@/lib/device/clock';
import type { TokenStore } from '@/lib/device/tokenStore';
import type { AppInfo } from '@/lib/services';

import { FakeAdapter } from '../../test/fakeAdapter';
import { FakeFileService } from './fakeFileService';
import { FakeMailService } from './fakeMailService';
import { FakeNetworkStatus } from './fakeNetworkStatus';
import { FakePermissions } from './fakePermissions';
import { fakeTokenStore } from './fakeTokenStore';

/** The services that the dev entry and the screen tests have in common. */
export interface StandIns {
  clock: Clock;
  transport: FakeAdapter;
  permissions: FakePermissions;
  tokenStore: TokenStore;
  mail: FakeMailService;
  files: FakeFileService;
  networkStatus: FakeNetworkStatus;
  appInfo: AppInfo;
}

export function createStandIns(clock: Clock): StandIns {
  return {
    clock,
    transport: new FakeAdapter({ clock }),
    permissions: new FakePermissions(),
    tokenStore: fakeTokenStore,
    mail: new FakeMailService(),
    files: new FakeFileService(),
    networkStatus: new FakeNetworkStatus(),
    appInfo: { version: '1.0.0', buildNumber: 'dev', systemName: 'Simulated phone' },
  };
}
