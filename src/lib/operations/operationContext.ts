import type { Database } from '../db/database';
import type { Clock } from '../device/clock';

/** What an operation needs to store a record. `Services` satisfies it. */
export interface OperationContext {
  database: Database;
  clock: Clock;
  createUuid: () => string;
}
