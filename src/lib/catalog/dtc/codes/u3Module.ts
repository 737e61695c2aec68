import type { FaultTextTable } from '../faultText';

export const U3_MODULE_TEXTS: FaultTextTable = {
  U3000: ['controlModule', 'fault'],
  U3001: ['controlModule', 'improperShutdown'],
  U3002: ['controlModule', 'vinInvalid'],
  U3003: 'batteryVoltageIncorrect',
  U3006: ['modulePowerSupply', 'circuitOrOpen', 'A'],
  U3007: ['modulePowerSupply', 'circuitOrOpen', 'B'],
  U3008: ['moduleGroundConnection', 'fault', 'A'],
  U3009: ['moduleGroundConnection', 'fault', 'B'],
  U300A: ['ignitionSwitch', 'fault'],
};
