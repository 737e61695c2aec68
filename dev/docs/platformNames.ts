import type { PlatformCode } from '@/lib/catalog/vehicles/platforms';

const PRE_CAN = 'Before CAN';

/** Unique within a family. */
export const PLATFORM_NAMES: Readonly<Record<PlatformCode, string>> = {
  vagPreCan: PRE_CAN,
  vagPq25: 'PQ25',
  vagPq26: 'PQ26',
  vagPq35: 'PQ35',
  vagMqb: 'MQB',
  vagMqbEvo: 'MQB evo',
  vagMeb: 'MEB',
  vagMlb: 'MLB',
  vagMlbEvo: 'MLB evo',
  bmwPreCan: PRE_CAN,
  bmwE: 'E series',
  miniR: 'MINI R series',
  bmwF: 'F series',
  bmwG: 'G series',
  toyotaPreCan: PRE_CAN,
  toyotaKwp: 'KWP2000',
  toyotaUds: 'UDS',
  nissanPreCan: PRE_CAN,
  nissanEarlyCan: 'Early CAN',
  nissanR51: 'R51',
  nissanMixed: '11-bit CAN',
  nissan29Bit: '29-bit CAN',
  fordPreCan: PRE_CAN,
  fordEarlyCan: 'Early CAN',
  fordUds: 'UDS',
  fordF150Gen13: 'F-150 13th generation',
  fordF150Gen14: 'F-150 14th generation',
};
