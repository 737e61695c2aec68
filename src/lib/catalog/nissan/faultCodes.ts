// The wording is our own. Meanings follow the Nissan list of Wal33D/dtc-database (MIT).
// C1130, P1610, P1722, P17F0 and U1000 are not in it: they are model-written and unchecked.
import type { MakerFaultCodes } from '../dtc/faultText';

export const NISSAN_FAULT_CODES: MakerFaultCodes = {
  fuelAndAir: {
    P1130: ['intakeManifoldFlaps', 'control'],
    P1148: ['fuelMixtureCorrection', 'notWorking', 'bank1'],
    P1168: ['fuelMixtureCorrection', 'notWorking', 'bank2'],
  },
  fuelAndThrottle: {
    P1220: ['fuelPump', 'control'],
  },
  engine: {
    P1110: ['intakeValveTimingSolenoid', 'fault'],
    P1135: ['intakeValveTimingSolenoid', 'circuit', 'bank2'],
    P1140: ['camshaftSensor', 'fault', 'A', 'bank1'],
    P1145: ['camshaftSensor', 'fault', 'A', 'bank2'],
  },
  engineControl: {
    P1335: ['crankshaftSensor', 'signalFault'],
    P1336: ['crankshaftSensor', 'fault'],
  },
  misfire: {
    P1320: ['ignitionCoil', 'signalFault'],
  },
  overheating: {
    P1217: 'engineOverheated',
  },
  emissions: {
    P1400: ['egrValve', 'control'],
    P1401: ['egrTemperatureSensor', 'fault'],
    P1402: ['exhaustGasRecirculation', 'fault'],
  },
  fuelVapor: {
    P1440: 'vaporLeakSmall',
    P1444: ['fuelVaporPurgeValve', 'fault'],
    P1446: ['fuelTankVentValve', 'stuckClosed'],
    P1447: 'purgeFlowIncorrect',
    P1448: ['fuelTankVentValve', 'stuckOpen'],
    P1464: ['fuelLevelSensor', 'circuit'],
  },
  starting: {
    P1610: 'startBlocked',
  },
  transmission: {
    P1605: ['transmissionModuleDataLine', 'fault'],
    P1705: ['throttlePositionSignal', 'circuit'],
    P1706: ['parkAndNeutralSwitch', 'fault'],
    P1722: ['roadSpeedSignal', 'fault'],
    P17F0: 'cvtJudder',
  },
  abs: {
    P1211: ['absModule', 'faultStored'],
    P1212: 'absModuleLost',
  },
  stability: {
    C1130: 'stabilityOffByEngineFault',
  },
  network: {
    U1000: ['dataNetwork', 'messageMissing'],
  },
};
