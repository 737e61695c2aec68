import { BMW_E90 } from './bmw/e90';
import { BMW_G31 } from './bmw/g31';
import type { CarDefinition } from './carDefinition';
import { F150 } from './ford/f150';
import * as genericCars from './genericCars';
import { LEAF, PATHFINDER, QASHQAI_WITHOUT_VIN, ROGUE } from './nissan/cars';
import { CHR, COROLLA, PRIUS } from './toyota/cars';
import { FABIA } from './vag/fabia';
import { GOLF } from './vag/golf';

export const CARS = {
  golf: GOLF,
  fabia: FABIA,
  prius: PRIUS,
  chr: CHR,
  corolla: COROLLA,
  bmwE90: BMW_E90,
  bmwG31: BMW_G31,
  pathfinder: PATHFINDER,
  rogue: ROGUE,
  leaf: LEAF,
  noVin: QASHQAI_WITHOUT_VIN,
  f150: F150,
  can29Bit: genericCars.CAN_29_BIT_CAR,
  iso9141: genericCars.ISO_9141_CAR,
  kwp2000: genericCars.KWP_2000_CAR,
  j1850Pwm: genericCars.J1850_PWM_CAR,
  j1850Vpw: genericCars.J1850_VPW_CAR,
} satisfies Record<string, CarDefinition>;

export type CarId = keyof typeof CARS;
