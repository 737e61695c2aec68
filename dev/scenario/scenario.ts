import type { PermissionStatus } from '@/lib/device/bluetoothPermissions';

import type { BluetoothObstacle } from '../../test/fakeAdapter';
import type { AdapterModelId } from '../../test/simulator/adapterModels';
import type { CarId } from '../../test/simulator/cars';
import type { LinkModelId } from '../../test/simulator/linkModel';
import type { UsedCarCondition } from '../../test/simulator/usedCarConditions';
import type { PurchaseOutcome } from '../fakeBilling';

/** The state of the stand-ins. It is plain JSON, so Playwright can pass it into the page. */
export interface Scenario {
  car: CarId;
  /** Null gives the resting or the charging voltage. */
  voltage: number | null;
  isIgnitionOn: boolean;
  /** `automatic` follows `doesRouteNeedEngine`. */
  engine: 'automatic' | 'running' | 'off';
  doesRouteNeedEngine: boolean;
  speedKmh: number;
  /** A condition other than `default` replaces the car's typical faults with its own. */
  usedCarCondition: UsedCarCondition;
  /** `persistent` adds a P0420 that returns after a clear. */
  faults: 'default' | 'none' | 'persistent';
  writes: 'accepted' | 'discarded' | 'locked';
  /** The one adapter in range. `default` is the maker's adapter and a genuine third-party one. */
  adapter: AdapterModelId | 'default' | 'none';
  link: LinkModelId;
  isAdapterSilent: boolean;
  bluetoothObstacle: BluetoothObstacle | null;
  permission: PermissionStatus;
  isOnline: boolean;
  hasMailApp: boolean;
  purchaseOutcome: PurchaseOutcome;
}

export const DEFAULT_SCENARIO: Scenario = {
  car: 'golf',
  voltage: null,
  isIgnitionOn: true,
  engine: 'automatic',
  doesRouteNeedEngine: false,
  speedKmh: 0,
  usedCarCondition: 'default',
  faults: 'default',
  writes: 'accepted',
  adapter: 'default',
  link: 'typical',
  isAdapterSilent: false,
  bluetoothObstacle: null,
  permission: 'granted',
  isOnline: true,
  hasMailApp: true,
  purchaseOutcome: 'succeed',
};
