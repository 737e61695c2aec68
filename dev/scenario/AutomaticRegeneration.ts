import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useActiveProgress } from '@/lib/hooks/procedures/useProcedureStore';

import type { SimulatedCar } from '../../test/simulator/simulatedCar';
import { loadFilter, parkCar, startRoadDrive } from '../../test/simulator/userActions';
import type { DevEnvironment } from '../devEnvironment';

const REGENERATION_PATH_PATTERN = /^\/service\/dpf/;

/** Removes the faults that light the engine lamp. Returns a function that restores them. */
function suspendLampFaults(car: SimulatedCar): () => void {
  const engine = car.ecus.find(({ definition }) => definition.name === 'engine');
  if (!engine) return () => undefined;
  const { faults } = engine;
  const remainingFaults = faults.filter(({ obd }) => !obd?.isLampOn);
  engine.faults = remainingFaults;
  return () => {
    // A clear or a scenario change replaces the array, and its result must stay.
    if (engine.faults === remainingFaults) engine.faults = faults;
  };
}

/**
 * Lets both regenerations succeed in the default scenario: on their routes the filter is loaded and
 * the engine lamp is off, and the guided drive is driven.
 */
export function AutomaticRegeneration({ services, scenarioStore }: DevEnvironment): null {
  const isAutomatic = useStore(scenarioStore, ({ engine }) => engine === 'automatic');
  const hasDefaultFaults = useStore(scenarioStore, ({ faults }) => faults === 'default');
  const isPreparing = REGENERATION_PATH_PATTERN.test(usePathname()) && isAutomatic;
  const isDriving = useActiveProgress()?.stepId === 'drive' && isAutomatic;
  const { transport } = services;

  useEffect(() => {
    if (!isPreparing) return undefined;
    if (!transport.car.state.isRegenerating) loadFilter(transport.car);
    return hasDefaultFaults ? suspendLampFaults(transport.car) : undefined;
  }, [transport, isPreparing, hasDefaultFaults]);

  useEffect(() => {
    if (!isDriving) return undefined;
    startRoadDrive(transport.car);
    return () => parkCar(transport.car);
  }, [transport, isDriving]);
  return null;
}
