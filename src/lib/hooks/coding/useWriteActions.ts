import { useQueryClient } from '@tanstack/react-query';

import type { SettingDefinition, SettingValue } from '@/lib/catalog/coding/settingDefinition';
import type { Backup } from '@/lib/db/backups';
import { CAR_RECORDS_QUERY_KEY } from '@/lib/hooks/coding/useCodingReads';
import { checkEntitlement } from '@/lib/hooks/account/useEntitlement';
import { useServices } from '@/lib/hooks/useServices';
import { invalidateVehicleData } from '@/lib/hooks/queries/useVehicleDataQuery';
import { useWriteStore } from '@/lib/hooks/coding/useWriteStore';
import {
  disablesSafetyReminder,
  listChanges,
  type RecordDifference,
} from '@/lib/operations/coding/recordChanges';
import { restoreBackup } from '@/lib/operations/coding/restoreBackup';
import { undoWrite } from '@/lib/operations/coding/undoWrite';
import { writeSetting } from '@/lib/operations/coding/writeSetting';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';
import type { WriteJob } from '@/lib/stores/writeStore';

/** `plan` is what the user was shown as about to change. */
interface WriteActions {
  startSettingWrite: (setting: SettingDefinition, value: SettingValue) => void;
  startRestore: (backup: Backup, plan: readonly RecordDifference[]) => void;
  startUndo: (writeId: string, plan: readonly RecordDifference[]) => void;
}

function doesPlanDisableReminder(plan: readonly RecordDifference[]): boolean {
  return listChanges(plan).settingChanges.some(disablesSafetyReminder);
}

/** Each action opens the app-wide write sheet, which confirms, runs and reports it. */
export function useWriteActions(car: ConnectedVehicle): WriteActions {
  const services = useServices();
  const queryClient = useQueryClient();
  const startJob = useWriteStore((state) => state.startJob);

  function invalidateQueries(): void {
    void invalidateVehicleData(queryClient);
    void queryClient.invalidateQueries({ queryKey: CAR_RECORDS_QUERY_KEY });
  }

  function startWrite({ runOperation, ...job }: Omit<WriteJob, 'car'>): void {
    startJob({
      ...job,
      car,
      runOperation: (request) => runOperation(request).finally(invalidateQueries),
    });
  }

  return {
    startSettingWrite: (setting, value) =>
      startWrite({
        action: 'setting',
        disablesSafetyReminder: disablesSafetyReminder({ setting, newValue: value }),
        runOperation(request) {
          const entitlement = checkEntitlement(queryClient, services.clock);
          return writeSetting(services, { ...request, entitlement, setting, value });
        },
      }),
    startRestore: (backup, plan) =>
      startWrite({
        action: 'restore',
        disablesSafetyReminder: doesPlanDisableReminder(plan),
        runOperation: (request) => restoreBackup(services, { ...request, backup }),
      }),
    startUndo: (writeId, plan) =>
      startWrite({
        action: 'undo',
        disablesSafetyReminder: doesPlanDisableReminder(plan),
        runOperation: (request) => undoWrite(services, { ...request, writeId }),
      }),
  };
}
