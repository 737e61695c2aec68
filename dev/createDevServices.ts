import { randomUUID } from 'expo-crypto';

import { createDatabase } from '@/lib/db/database';
import { systemClock } from '@/lib/device/clock';
import { openSqliteConnection } from '@/lib/native/sqliteConnection';
import type { Services } from '@/lib/services';

import { API_URL } from './backendUrls';
import { createStandIns, type StandIns } from './standIns/createStandIns';

export type DevServices = Services & StandIns;

/** Both entries run in one development build. A simulated backup must never reach a real car. */
const DATABASE_FILE_NAME = 'telltale-dev.db';

export function createDevServices(): DevServices {
  const database = createDatabase(() => openSqliteConnection(DATABASE_FILE_NAME));
  return {
    ...createStandIns({ clock: systemClock, database, backend: { baseUrl: API_URL } }),
    createUuid: randomUUID,
  };
}
