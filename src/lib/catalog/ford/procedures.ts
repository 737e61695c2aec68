import type { ProcedureBinding } from '../procedures/procedureBinding';
import { FORD_BODY } from './modules';

export const FORD_PROCEDURE_BINDINGS: readonly ProcedureBinding[] = [
  {
    kind: 'manualReset',
    procedure: 'batteryMonitorReset',
    ranges: [{ platform: 'fordUds' }, { platform: 'fordF150Gen13' }, { platform: 'fordF150Gen14' }],
    address: FORD_BODY,
    method: 'fordHighBeam',
    resetScope: 'all',
    evidence: {
      grade: 'reported',
      sources: [
        'https://www.autoles.com/battery-registration/ford-battery-monitoring-system-reset.html',
      ],
    },
  },
];
