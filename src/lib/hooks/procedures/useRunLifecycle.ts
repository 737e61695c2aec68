import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { RunState } from '@/lib/db/procedureRuns';
import { playResultHaptic } from '@/lib/haptics';
import { useAppStores } from '@/lib/hooks/useAppStores';
import { useProcedureStore } from '@/lib/hooks/procedures/useProcedureStore';
import { useRunUpdate } from '@/lib/hooks/procedures/useRunUpdate';
import { useScreenAwake } from '@/lib/hooks/useScreenAwake';
import { useServices } from '@/lib/hooks/useServices';
import { invalidateVehicleData } from '@/lib/hooks/queries/useVehicleDataQuery';
import { failAbandonedRuns } from '@/lib/operations/procedures/interruptedRuns';

const RESULT_HAPTICS: Partial<Record<RunState, 'success' | 'warning' | 'error'>> = {
  succeeded: 'success',
  aborted: 'warning',
  failed: 'error',
};

/** The effects of a run that must not depend on a screen. Mount it once, above the routes. */
export function useRunLifecycle(): void {
  const { database } = useServices();
  const store = useAppStores().procedure;
  const queryClient = useQueryClient();
  const { mutate: updateRuns } = useRunUpdate();
  const control = useProcedureStore((state) => state.control);
  const runState = useProcedureStore(({ progress }) => progress?.run.state);
  const stepId = useProcedureStore(({ progress }) => progress?.stepId);
  useScreenAwake(control !== null);

  useEffect(
    () => updateRuns(() => failAbandonedRuns(database, store.getState().progress?.run.id)),
    [updateRuns, database, store],
  );

  useEffect(() => {
    if (!control) return undefined;
    const subscription = AppState.addEventListener('change', (appState) =>
      control.setInBackground(appState === 'background'),
    );
    return () => subscription.remove();
  }, [control]);

  useEffect(() => {
    if (runState) void invalidateVehicleData(queryClient);
  }, [queryClient, runState, stepId]);

  useEffect(() => {
    const haptic = runState && RESULT_HAPTICS[runState];
    if (haptic) playResultHaptic(haptic);
  }, [runState]);
}
