import { encodeInteger, encodeText } from './bytes';
import type { SimulatedFault } from './ecu/ecuDefinition';
import type { SimulatedEcu } from './ecu/simulatedEcu';
import type { SimulatedCar } from './simulatedCar';

/** `default` is the car as defined. The others start from a car without faults. */
export type UsedCarCondition = keyof typeof CONDITION_APPLIERS;

/** The share of the true distance that a rolled-back cluster shows. */
const ROLLBACK_RATIO = 0.55;
const FOREIGN_SERIAL_NUMBER = '98765';

const STORE_NAMES = ['pids', 'dataIdentifiers', 'localIdentifiers'] as const;
const WARM_UPS_PID = 0x30;
const DISTANCE_SINCE_CLEAR_PID = 0x31;
const VAG_FRONT_CRASH_DID = 0x2353;
const VIN_DID = 0xf190;
const NISSAN_VIN_LOCAL_ID = 0x81;
const READ_DTC_INFORMATION = 0x19;

/** B0001, "driver frontal stage 1 deployment control", in the UDS and the KWP2000 format. */
const UDS_DEPLOYMENT_FAULT: SimulatedFault = { maker: { code: '800113', status: 0x89 } };
const KWP_DEPLOYMENT_FAULT: SimulatedFault = { maker: { code: '8001', status: 0xe0 } };

/** Makes the computed records of `ecu` use `ratio` of the car's distance. */
function scaleOdometer(ecu: SimulatedEcu, ratio: number) {
  for (const storeName of STORE_NAMES) {
    for (const [identifier, value] of Object.entries(ecu.definition[storeName] ?? {})) {
      if (typeof value !== 'function') continue;
      ecu[storeName].set(Number(identifier), (readings) =>
        value({ ...readings, odometerKm: Math.round(readings.odometerKm * ratio) }, ecu),
      );
    }
  }
}

function restoreRecord(
  ecu: SimulatedEcu,
  storeName: (typeof STORE_NAMES)[number],
  identifier: number,
) {
  const value = ecu.definition[storeName]?.[identifier];
  if (value === undefined) ecu[storeName].delete(identifier);
  else ecu[storeName].set(identifier, value);
}

/** Undoes every condition. Written coding stays. */
function resetEcu(ecu: SimulatedEcu) {
  scaleOdometer(ecu, 1);
  restoreRecord(ecu, 'dataIdentifiers', VIN_DID);
  restoreRecord(ecu, 'dataIdentifiers', VAG_FRONT_CRASH_DID);
  restoreRecord(ecu, 'localIdentifiers', NISSAN_VIN_LOCAL_ID);
  ecu.faults = [];
  ecu.isRecentlyCleared = false;
}

const CONDITION_APPLIERS = {
  default(car) {
    for (const ecu of car.ecus) ecu.faults = [...(ecu.definition.faults ?? [])];
  },
  consistent: () => undefined,
  rollback(car) {
    const cluster = car.findEcu('cluster');
    if (cluster) scaleOdometer(cluster, ROLLBACK_RATIO);
  },
  recentClear(car) {
    const engine = car.findEcu('engine');
    if (!engine) return;
    engine.isRecentlyCleared = true;
    engine.pids.replaceRecord(WARM_UPS_PID, encodeInteger(1, 1));
    engine.pids.replaceRecord(DISTANCE_SINCE_CLEAR_PID, encodeInteger(14, 2));
  },
  crash(car) {
    const airbag = car.findEcu('airbag');
    if (!airbag) return;
    if (airbag.dataIdentifiers.getHex(VAG_FRONT_CRASH_DID) !== null) {
      airbag.dataIdentifiers.set(VAG_FRONT_CRASH_DID, '01');
    } else {
      const isUds = READ_DTC_INFORMATION in airbag.definition.services;
      airbag.faults = [isUds ? UDS_DEPLOYMENT_FAULT : KWP_DEPLOYMENT_FAULT];
    }
  },
  foreignModule(car) {
    const { vin, profile } = car.definition;
    const cluster = car.findEcu('cluster');
    if (!cluster || !vin) return;
    const foreignVin = vin.slice(0, -FOREIGN_SERIAL_NUMBER.length) + FOREIGN_SERIAL_NUMBER;
    if (profile.make === 'nissan') {
      cluster.localIdentifiers.set(NISSAN_VIN_LOCAL_ID, encodeText(foreignVin));
    } else {
      cluster.dataIdentifiers.set(VIN_DID, encodeText(foreignVin));
    }
  },
} satisfies Record<string, (car: SimulatedCar) => void>;

/** Restores the car's records, then applies `condition` where the car has the module for it. */
export function applyUsedCarCondition(car: SimulatedCar, condition: UsedCarCondition): void {
  car.ecus.forEach(resetEcu);
  CONDITION_APPLIERS[condition](car);
}
