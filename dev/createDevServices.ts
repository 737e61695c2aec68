import { randomUUID } from 'expo-crypto';

import { createDatabase } from '@/lib/db/database';
import { systemClock } from '@/lib/device/clock';
import { openSqliteConnection } from '@/lib/native/sqliteConnection';
import type { Services } from '@/lib/services';

import { createStandIns, type StandIns } from './standIns/createStandIns';

export type DevServices = Services & StandIns;

/** Both entries run in one development build. A simulated backup must never reach a real car. */
const DATABASE_FILE_NAME = 'telltale-dev.db';

export function createDevServices(): DevServices {
  return {
    ...createStandIns(systemClock),
    database: createDatabase(() => openSqliteConnection(DATABASE_FILE_NAME)),
    createUuid: randomUUID,
  };
}
