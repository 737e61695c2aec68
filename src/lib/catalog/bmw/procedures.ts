import { RESTRICTED_FILTER_CODES, type ProcedureBinding } from '../procedures/procedureBinding';
import { BMW_ENGINE, BMW_INSTRUMENTS } from './modules';

const E_SERIES = [{ platform: 'bmwE' }, { platform: 'miniR' }] as const;
const UDS_SERIES = [{ platform: 'bmwF' }, { platform: 'bmwG' }] as const;

/** The filter is heavily loaded, or loaded above its maximum (rabiiie/BMW-OBD). */
const OVERLOADED_FILTER_CODES = ['480A', '481A'];

const CBS_RESET = {
  kind: 'manualReset',
  procedure: 'cbsReset',
  address: BMW_INSTRUMENTS,
  resetScope: 'any',
} as const;

export const BMW_PROCEDURE_BINDINGS: readonly ProcedureBinding[] = [
  {
    ...CBS_RESET,
    method: 'bmwStalk',
    ranges: E_SERIES,
    // The repair manual of the 2013 M3, "CBS reset".
    evidence: {
      grade: 'documented',
      sources: ['https://lemon-manuals.org.ua', 'uholeschak/ediabaslib'],
    },
  },
  {
    ...CBS_RESET,
    method: 'bmwTripButton',
    ranges: UDS_SERIES,
    evidence: {
      grade: 'reported',
      sources: ['https://us.ok.com/ask/how-to-reset-the-bmw-brake-pad-wear-warning'],
    },
  },
  {
    kind: 'regenerationDrive',
    procedure: 'dpfRegenerationDrive',
    ranges: [...E_SERIES, ...UDS_SERIES],
    address: BMW_ENGINE,
    blockingFaultCodes: [...OVERLOADED_FILTER_CODES, ...RESTRICTED_FILTER_CODES],
    evidence: {
      grade: 'reported',
      sources: ['https://github.com/BimmerGestalt/AAIdrive/issues/870', 'rabiiie/BMW-OBD'],
    },
  },
];
