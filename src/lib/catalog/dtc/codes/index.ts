import type { FaultTextTable } from '../faultText';

export const GENERIC_FAULT_TEXTS: FaultTextTable = {
  P0401: 'egrFlowLow',
  P0420: ['catalyst', 'performance', 'bank1'],
};
