import { PERSISTENT_P0420 } from '../../test/simulator/cars/obdData';
import { applyUsedCarCondition } from '../../test/simulator/usedCarConditions';
import type { StandIns } from '../standIns/createStandIns';
import type { Scenario } from './scenario';

type ScenarioApplier = (standIns: StandIns, scenario: Scenario) => void;

const applyEngine: ScenarioApplier = ({ transport }, { engine, doesRouteNeedEngine }) => {
  const isEngineRunning = engine === 'automatic' ? doesRouteNeedEngine : engine === 'running';
  transport.car.setState({ isEngineRunning });
};

const applyFaultsAndCondition: ScenarioApplier = ({ transport: { car } }, scenario) => {
  applyUsedCarCondition(car, scenario.usedCarCondition);
  for (const ecu of car.ecus) {
    if (scenario.faults === 'none') ecu.faults = [];
    if (scenario.faults === 'persistent' && ecu.definition.name === 'engine') {
      ecu.faults.push(PERSISTENT_P0420);
    }
  }
};

/** One function per field, in the order in which they run. */
export const SCENARIO_APPLIERS: Readonly<Record<keyof Scenario, ScenarioApplier>> = {
  car: ({ transport }, { car }) => transport.setCar(car),
  voltage: ({ transport }, { voltage }) => transport.car.setState({ fixedVoltage: voltage }),
  isIgnitionOn: ({ transport }, { isIgnitionOn }) => transport.car.setState({ isIgnitionOn }),
  engine: applyEngine,
  doesRouteNeedEngine: applyEngine,
  speedKmh: ({ transport }, { speedKmh }) => transport.car.setState({ speedKmh }),
  usedCarCondition: applyFaultsAndCondition,
  faults: applyFaultsAndCondition,
  writes({ transport }, { writes }) {
    for (const ecu of transport.car.ecus) {
      ecu.discardsWrites = writes === 'discarded';
      ecu.isLockedByMaker = writes === 'locked';
    }
  },
  adapter({ transport }, { adapter }) {
    if (adapter === 'default') transport.nearbyAdapters = ['telltaleLink', 'genuine'];
    else transport.nearbyAdapters = adapter === 'none' ? [] : [adapter];
    transport.dropLink();
  },
  link: ({ transport }, { link }) => transport.setLink(link),
  isAdapterSilent({ transport }, { isAdapterSilent }) {
    transport.isSilent = isAdapterSilent;
  },
  bluetoothObstacle({ transport }, { bluetoothObstacle }) {
    transport.bluetoothObstacle = bluetoothObstacle;
  },
  permission({ permissions }, { permission }) {
    permissions.status = permission;
  },
  isOnline: ({ networkStatus }, { isOnline }) => networkStatus.setOnline(isOnline),
  hasMailApp({ mail }, { hasMailApp }) {
    mail.hasMailApp = hasMailApp;
  },
  purchaseOutcome: ({ billing }, { purchaseOutcome }) =>
    billing.setPurchaseOutcome(purchaseOutcome),
};
