// What the user does by hand during a guided procedure.
import { encodeInteger } from './bytes';
import { DEFAULT_CAR_STATE } from './carState';
import type { RecordStore } from './ecu/recordStore';
import { startRegeneration } from './regeneration';
import type { SimulatedCar } from './simulatedCar';

const CONTROL_HOLD_DURATION_MS = 2500;
const ROAD_SPEED_KMH = 82;
const INSPECTION_SPEED_KMH = 16;
const STEERING_CENTRE = 0x8000;
const QUARTER_TURN = 900;
const VAG_OIL_COUNTER_DIDS = [0x2243, 0x2244];
const FORD_BATTERY_AGE_DID = 0x4027;
const BMW_SERVICE_ITEMS_DID = 0x1001;
const TOYOTA_MAINTENANCE_LOCAL_ID = 0x41;
const TOYOTA_BRAKE_SWITCHES_LOCAL_ID = 0x1f;
const TOYOTA_STEERING_LOCAL_ID = 0x47;

/** 30,000 km and 100 % left, and one more service counted. */
const RENEWED_OIL_RECORD = '01 0BB8 01 08 64 1E 06 1D 18 00 00';

function zeroRecord(store: RecordStore, identifier: number): void {
  store.replaceRecord(identifier, '0'.repeat(store.getHex(identifier)?.length ?? 0));
}

/** Volkswagen's oil service, BMW's oil item, Toyota's maintenance reminder or Ford's battery age. */
export function performManualReset(car: SimulatedCar): void {
  for (const { definition, dataIdentifiers, localIdentifiers } of car.ecus) {
    for (const identifier of [...VAG_OIL_COUNTER_DIDS, FORD_BATTERY_AGE_DID]) {
      zeroRecord(dataIdentifiers, identifier);
    }
    if (definition.name === 'cluster') zeroRecord(localIdentifiers, TOYOTA_MAINTENANCE_LOCAL_ID);
    if (definition.name === 'engine') {
      dataIdentifiers.replaceRecord(BMW_SERVICE_ITEMS_DID, RENEWED_OIL_RECORD);
    }
  }
}

export function startRoadDrive(car: SimulatedCar): void {
  car.setState({ isEngineRunning: true, speedKmh: ROAD_SPEED_KMH });
  startRegeneration(car);
}

export function parkCar(car: SimulatedCar): void {
  car.setState({ speedKmh: 0, isRegenerating: false });
}

export function loadFilter(car: SimulatedCar): void {
  const { sootMassGrams, distanceSinceRegenerationKm } = DEFAULT_CAR_STATE;
  car.setState({ sootMassGrams, distanceSinceRegenerationKm });
}

/** Gives a record of a Toyota's brake module each of `values` in turn. */
function operateControl(
  car: SimulatedCar,
  identifier: number,
  [hex, ...laterValues]: string[],
): void {
  const brakes = car.findEcu('brakes');
  if (!brakes || hex === undefined) return;
  brakes.localIdentifiers.replaceRecord(identifier, hex);
  car.scheduler.clock.startTimer(CONTROL_HOLD_DURATION_MS, () =>
    operateControl(car, identifier, laterValues),
  );
}

export function pressBrakePedal(car: SimulatedCar): void {
  operateControl(car, TOYOTA_BRAKE_SWITCHES_LOCAL_ID, ['40', 'C0', '40']);
}

export function cycleParkingBrake(car: SimulatedCar): void {
  operateControl(car, TOYOTA_BRAKE_SWITCHES_LOCAL_ID, ['C0', '80', '40']);
}

export function turnSteeringWheel(car: SimulatedCar): void {
  const records = [QUARTER_TURN, -QUARTER_TURN, 0].map(
    (angle) => `00 00 80 ${encodeInteger(STEERING_CENTRE + angle, 2)}`,
  );
  operateControl(car, TOYOTA_STEERING_LOCAL_ID, records);
}

export function driveSlowly(car: SimulatedCar): void {
  car.setState({ speedKmh: INSPECTION_SPEED_KMH });
  car.scheduler.clock.startTimer(2 * CONTROL_HOLD_DURATION_MS, () => parkCar(car));
}
