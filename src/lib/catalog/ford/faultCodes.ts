// The wording is our own. P1 meanings follow the Ford list of Wal33D/dtc-database (MIT); B1438 and
// U2101 follow the DTC reports in wilcox101-maker/Open-Source-OBDII-Scan-Tool.
import type { MakerFaultCodes } from '../dtc/faultText';

export const FORD_FAULT_CODES: MakerFaultCodes = {
  informational: {
    P1000: 'readinessIncomplete',
    P1001: 'selfTestAborted',
    P1270: 'limiterReached',
  },
  fuelAndAir: {
    P1100: ['airFlowSensor', 'intermittent'],
    P1101: ['airFlowSensor', 'selfCheckFailed'],
    P1112: ['intakeTemperatureSensor', 'intermittent'],
    P1130: ['fuelMixtureCorrection', 'adaptationLimit', 'bank1'],
    P1131: ['oxygenSensor', 'stuckLean', 'bank1', 'sensor1'],
    P1132: ['oxygenSensor', 'stuckRich', 'bank1', 'sensor1'],
    P1137: ['oxygenSensor', 'stuckLean', 'bank1', 'sensor2'],
    P1138: ['oxygenSensor', 'stuckRich', 'bank1', 'sensor2'],
    P1150: ['fuelMixtureCorrection', 'adaptationLimit', 'bank2'],
    P1151: ['oxygenSensor', 'stuckLean', 'bank2', 'sensor1'],
    P1152: ['oxygenSensor', 'stuckRich', 'bank2', 'sensor1'],
    P1157: ['oxygenSensor', 'stuckLean', 'bank2', 'sensor2'],
    P1158: ['oxygenSensor', 'stuckRich', 'bank2', 'sensor2'],
    P1505: ['idleSpeedControl', 'adaptationLimit'],
    P1506: 'idleSpeedHigh',
    P1507: 'idleSpeedLow',
    P1518: ['intakeManifoldFlaps', 'stuckOpen'],
    P1519: ['intakeManifoldFlaps', 'stuckClosed'],
    P1520: ['intakeManifoldFlaps', 'control'],
  },
  fuelAndThrottle: {
    P1120: ['throttlePositionSensor', 'voltageOutOfRange'],
    P1121: 'airFlowThrottleMismatch',
    P1125: ['throttlePositionSensor', 'intermittent'],
    P1233: ['fuelPumpModule', 'communicationLost'],
    P1235: ['fuelPump', 'controlOutOfRange'],
    P1237: ['fuelPumpPowerSupply', 'circuit'],
  },
  waterInFuel: {
    P1140: 'waterDetected',
  },
  misfire: {
    P1352: ['ignitionCoil', 'control', 'A'],
    P1353: ['ignitionCoil', 'control', 'B'],
    P1354: ['ignitionCoil', 'control', 'C'],
    P1355: ['ignitionCoil', 'control', 'D'],
  },
  engine: {
    P1380: ['camshaftAdjuster', 'controlOrOpen'],
    P1381: ['camshaft', 'timingAdvanced'],
    P1500: ['roadSpeedSensor', 'intermittent'],
    P1605: ['engineModule', 'learnedMemoryFault'],
    P1635: 'tireOrAxleSettingInvalid',
    P1639: ['engineModule', 'notConfigured'],
  },
  turbo: {
    P1247: 'boostLow',
    P1249: ['turboWastegate', 'performance'],
  },
  emissions: {
    P1400: ['egrPressureSensor', 'voltageLow'],
    P1401: ['egrPressureSensor', 'voltageHigh'],
    P1405: 'egrUpstreamHose',
    P1406: 'egrDownstreamHose',
    P1408: ['exhaustGasRecirculation', 'flowIncorrect'],
    P1409: ['egrValve', 'control'],
  },
  fuelVapor: {
    P1443: ['fuelVaporPurgeValve', 'fault'],
    P1450: 'tankVacuumExcessive',
    P1451: ['fuelTankVentValve', 'circuit'],
  },
  overheating: {
    P1285: 'cylinderHeadOverheated',
    P1299: 'engineOverheated',
  },
  cooling: {
    P1474: ['radiatorFan', 'control', 'lowSpeed'],
    P1479: ['radiatorFan', 'control', 'highSpeed'],
  },
  engineTemperature: {
    P1116: ['coolantTemperatureSensor', 'selfCheckFailed'],
    P1117: ['coolantTemperatureSensor', 'intermittent'],
    P1288: ['cylinderHeadTemperatureSensor', 'selfCheckFailed'],
    P1289: ['cylinderHeadTemperatureSensor', 'signalHigh'],
    P1290: ['cylinderHeadTemperatureSensor', 'signalLow'],
  },
  charging: {
    P1246: ['alternator', 'signalFault'],
  },
  supplyVoltage: {
    B1438: ['batteryCurrentSensor', 'fault'],
  },
  starting: {
    P1260: 'startBlocked',
  },
  transmission: {
    P1729: ['lowRangeSwitch', 'fault'],
    P1744: ['lockupClutch', 'stuckOff'],
    P1746: ['transmissionPressureValve', 'open', 'A'],
    P1747: ['transmissionPressureValve', 'short', 'A'],
    P1751: ['shiftSolenoid', 'performance', 'A'],
    P1756: ['shiftSolenoid', 'performance', 'B'],
    P1900: ['transmissionOutputSpeedSensor', 'intermittent'],
    P1901: ['transmissionInputSpeedSensor', 'intermittent'],
  },
  transmissionDamage: {
    P1728: ['transmission', 'slipping'],
  },
  transmissionOverheating: {
    P1783: ['transmission', 'temperatureHigh'],
  },
  climate: {
    P1465: ['airConditioningCompressorRelay', 'circuit'],
  },
  other: {
    U2101: ['controlModule', 'configurationInvalid'],
  },
};
