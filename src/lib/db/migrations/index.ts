import { CONNECTION_CACHE_MIGRATION } from './connectionCache';
import { DIAGNOSTICS_MIGRATION } from './diagnostics';
import { GARAGE_MIGRATION } from './garage';

/** The script at index N produces schema version N + 1. Append only: never edit a released one. */
export const MIGRATIONS: readonly string[] = [
  GARAGE_MIGRATION,
  CONNECTION_CACHE_MIGRATION,
  DIAGNOSTICS_MIGRATION,
];
