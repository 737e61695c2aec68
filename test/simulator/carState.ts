/** What a test or the scenario panel can change about a car. */
export interface CarState {
  isIgnitionOn: boolean;
  /** Has no effect while the ignition is off. */
  isEngineRunning: boolean;
  speedKmh: number;
  /** Null gives 12.6 V at rest and the charging voltage while the engine runs. */
  fixedVoltage: number | null;
  coolantTemperatureC: number;
  fuelLevelPercent: number;
  sootMassGrams: number;
  isRegenerating: boolean;
  distanceSinceRegenerationKm: number;
  odometerKm: number;
  isBonnetOpen: boolean;
  /** Whether login and writes are refused while the bonnet is closed. */
  hasDiagnosticFirewall: boolean;
  /** Whether only OBD-II modes are answered on a functional address. */
  ignoresFunctionalRequests: boolean;
}

/** The state, and the physical values that follow from it at one moment. */
export interface CarReadings extends CarState {
  voltage: number;
  batteryCurrentA: number;
  engineSpeedRpm: number;
  /** 0 at idle and with the engine off, 1 at full throttle. */
  throttleRatio: number;
  engineLoadPercent: number;
  manifoldPressureKpa: number;
  airFlowGramsPerSecond: number;
  oilTemperatureC: number;
  intakeTemperatureC: number;
  exhaustTemperatureC: number;
  ambientTemperatureC: number;
}

export const DEFAULT_CAR_STATE: Omit<CarState, 'odometerKm'> = {
  isIgnitionOn: true,
  isEngineRunning: false,
  speedKmh: 0,
  fixedVoltage: null,
  coolantTemperatureC: 88,
  fuelLevelPercent: 62,
  sootMassGrams: 20.49,
  isRegenerating: false,
  distanceSinceRegenerationKm: 249.106,
  isBonnetOpen: false,
  hasDiagnosticFirewall: false,
  ignoresFunctionalRequests: false,
};

/** The values are periodic in `timeMs` while the engine runs, and constant otherwise. */
export function computeReadings(state: CarState, timeMs: number): CarReadings {
  const isRunning = state.isIgnitionOn && state.isEngineRunning;
  const getSineValue = (periodSeconds: number): number =>
    isRunning ? Math.sin((2 * Math.PI * timeMs) / (periodSeconds * 1000)) : 0;
  const throttleRatio = isRunning ? 0.25 + 0.17 * getSineValue(23) + 0.08 * getSineValue(7) : 0;
  const exhaustBaseC = state.isRegenerating ? 560 : 190;
  return {
    ...state,
    isEngineRunning: isRunning,
    voltage: state.fixedVoltage ?? (isRunning ? 14.2 + 0.1 * getSineValue(11) : 12.6),
    batteryCurrentA: isRunning ? 9 + 4 * getSineValue(17) : -13.819,
    engineSpeedRpm: isRunning ? 820 + 2600 * throttleRatio + 10 * state.speedKmh : 0,
    throttleRatio,
    engineLoadPercent: isRunning ? 18 + 70 * throttleRatio : 0,
    manifoldPressureKpa: 101 + 120 * throttleRatio,
    airFlowGramsPerSecond: isRunning ? 6 + 70 * throttleRatio : 0,
    coolantTemperatureC: state.coolantTemperatureC + 2 * getSineValue(90),
    oilTemperatureC: state.coolantTemperatureC + 4 + 2 * getSineValue(130),
    intakeTemperatureC: 27 + 3 * getSineValue(41),
    exhaustTemperatureC: isRunning ? exhaustBaseC + 180 * throttleRatio : 96,
    ambientTemperatureC: 14.5,
  };
}
