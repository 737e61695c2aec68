import type { SimulatedCar } from './simulatedCar';

const TICK_INTERVAL_MS = 1000;
/** A real filter needs 15 minutes or more. This one needs about 40 seconds. */
const BURNT_GRAMS_PER_TICK = 0.4;

export const CLEAN_SOOT_GRAMS = 4.2;

/** Burns soot until the filter is clean, the engine stops or `isRegenerating` is cleared. */
export function startRegeneration(car: SimulatedCar): void {
  const { state, scheduler } = car;

  function burnSoot(): void {
    if (!state.isRegenerating || !car.getReadings().isEngineRunning) {
      car.setState({ isRegenerating: false });
    } else if (state.sootMassGrams <= CLEAN_SOOT_GRAMS) {
      car.setState({ isRegenerating: false, distanceSinceRegenerationKm: 0 });
    } else {
      car.setState({ sootMassGrams: state.sootMassGrams - BURNT_GRAMS_PER_TICK });
      scheduler.clock.startTimer(TICK_INTERVAL_MS, burnSoot);
    }
  }

  if (state.isRegenerating) return;
  car.setState({ isRegenerating: true });
  scheduler.clock.startTimer(TICK_INTERVAL_MS, burnSoot);
}
