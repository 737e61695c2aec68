import { CODING_MIGRATION } from './coding';
import { CONNECTION_CACHE_MIGRATION } from './connectionCache';
import { DIAGNOSTICS_MIGRATION } from './diagnostics';
import { GARAGE_MIGRATION } from './garage';
import { LIVE_DATA_MIGRATION } from './liveData';
import { PROCEDURES_MIGRATION } from './procedures';
import { USED_CAR_REPORTS_MIGRATION } from './usedCarReports';

/** The script at index N produces schema version N + 1. Append only: never edit a released one. */
export const MIGRATIONS: readonly string[] = [
  GARAGE_MIGRATION,
  CONNECTION_CACHE_MIGRATION,
  DIAGNOSTICS_MIGRATION,
  LIVE_DATA_MIGRATION,
  CODING_MIGRATION,
  USED_CAR_REPORTS_MIGRATION,
  PROCEDURES_MIGRATION,
];
