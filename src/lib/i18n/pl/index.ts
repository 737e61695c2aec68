import type { englishMessages } from '../en';
import type { PolishMessages } from '../messageTypes';
import { account } from './account';
import { carSettings, settingValues } from './carSettings';
import { common } from './common';
import { compatibility } from './compatibility';
import { connection } from './connection';
import { customize } from './customize';
import { diagnostics } from './diagnostics';
import { errors } from './errors';
import { faultGuidance } from './faultGuidance';
import { formats } from './formats';
import { garage } from './garage';
import { history } from './history';
import { liveData } from './liveData';
import { modules } from './modules';
import { paywall } from './paywall';
import { procedures } from './procedures';
import { quantities } from './quantities';
import { service } from './service';
import { settings } from './settings';
import { shell } from './shell';
import { usedCar } from './usedCar';
import { usedCarReasons } from './usedCarReasons';
import { vehicle } from './vehicle';

export const polishMessages: PolishMessages<typeof englishMessages> = {
  account,
  carSettings,
  common,
  compatibility,
  connection,
  customize,
  diagnostics,
  errors,
  faultGuidance,
  formats,
  garage,
  history,
  liveData,
  modules,
  paywall,
  procedures,
  quantities,
  service,
  settings,
  settingValues,
  shell,
  usedCar,
  usedCarReasons,
  vehicle,
};
