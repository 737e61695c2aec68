import type { FamilyCode } from './makes';
import type { FeatureGroup } from './vehicleProfile';

interface PlatformTraits {
  family: FamilyCode;
  /** The modules are on K-line or J1850, where the app reads generic OBD-II only. */
  isPreCan: boolean;
  /** The feature groups that are locked unless the adapter kind is `maker`. */
  adapterRequired: readonly FeatureGroup[];
}

const CAN = { isPreCan: false, adapterRequired: [] } as const;
const PRE_CAN = { isPreCan: true, adapterRequired: [] } as const;
const READ_GROUPS = ['diagnostics', 'liveData'] as const;

/** A platform is a generation of electronics, which is not always that of the chassis. */
export const PLATFORMS = {
  vagPreCan: { ...PRE_CAN, family: 'vag' },
  /** Also the up! family, Transporter T5 facelift and Amarok Mk1. */
  vagPq25: { ...CAN, family: 'vag' },
  vagPq26: { ...CAN, family: 'vag' },
  /** Also PQ46. Mixes UDS with KWP2000 over TP2.0. */
  vagPq35: { ...CAN, family: 'vag' },
  vagMqb: { ...CAN, family: 'vag' },
  /** Writes need an SFD token from the manufacturer. */
  vagMqbEvo: { ...CAN, family: 'vag' },
  /** Electric. Writes need an SFD token from the manufacturer. */
  vagMeb: { ...CAN, family: 'vag' },
  /** Also the earlier longitudinal cars on TP2.0, such as the A6 C6 and Q7 4L. */
  vagMlb: { ...CAN, family: 'vag' },
  /** Also its successors PPC and PPE. */
  vagMlbEvo: { ...CAN, family: 'vag' },

  /** E-series and MINI R-series built before D-CAN. */
  bmwPreCan: { ...PRE_CAN, family: 'bmw', adapterRequired: READ_GROUPS },
  /** KWP2000 on D-CAN. */
  bmwE: { ...CAN, family: 'bmw', adapterRequired: READ_GROUPS },
  /** KWP2000 on D-CAN. */
  miniR: { ...CAN, family: 'bmw', adapterRequired: READ_GROUPS },
  /** UDS. Also the i3, i8 and MINI F54 to F60. */
  bmwF: { ...CAN, family: 'bmw' },
  /** UDS. Also every later BMW and MINI. */
  bmwG: { ...CAN, family: 'bmw' },

  toyotaPreCan: { ...PRE_CAN, family: 'toyota' },
  toyotaKwp: { ...CAN, family: 'toyota' },
  /** The engine and usually the meter use UDS. Other modules may still use KWP2000. */
  toyotaUds: { ...CAN, family: 'toyota' },

  nissanPreCan: { ...PRE_CAN, family: 'nissan' },
  /** DTCs through service 17. Some modules are not on CAN. */
  nissanEarlyCan: { ...CAN, family: 'nissan' },
  /** The Pathfinder R51: an early CAN car whose comfort settings are known. */
  nissanR51: { ...CAN, family: 'nissan' },
  /** Services 21 and 22 on 11-bit identifiers, DTCs through service 19. */
  nissanMixed: { ...CAN, family: 'nissan' },
  /** The powertrain or the ABS uses UDS on 29-bit identifiers. */
  nissan29Bit: { ...CAN, family: 'nissan' },

  fordPreCan: { ...PRE_CAN, family: 'ford' },
  /** Generations launched before about 2010, with the body modules on MS-CAN. */
  fordEarlyCan: { ...CAN, family: 'ford' },
  fordUds: { ...CAN, family: 'ford' },
  /** F-150 2015 to 2020. */
  fordF150Gen13: { ...CAN, family: 'ford' },
  /** F-150 from 2021. */
  fordF150Gen14: { ...CAN, family: 'ford' },
} as const satisfies Record<string, PlatformTraits>;

export type PlatformCode = keyof typeof PLATFORMS;

export interface Platform extends PlatformTraits {
  code: PlatformCode;
}
