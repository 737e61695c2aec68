import type { Backup } from '../../db/backups';
import type { OperationContext } from '../operationContext';
import type { Recovery } from './recoveryPlan';
import { runRecovery, type RecoveryResult } from './runRecovery';
import type { WriteRequest } from './writeRequest';

export function createRestore({ vehicleId, identity, records }: Backup): Recovery {
  const targets = records.filter(({ record }) => record.isRestorable);
  return { action: 'restore', vehicleId, identity, targets, setting: null };
}

/** Writes the settings records of `backup` back. Service counters and sensor IDs are skipped. */
export function restoreBackup(
  context: OperationContext,
  request: WriteRequest & { backup: Backup },
): Promise<RecoveryResult> {
  return runRecovery(context, request, createRestore(request.backup));
}
