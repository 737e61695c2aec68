import { common } from './common';
import { connection } from './connection';
import { errors } from './errors';
import { faultGuidance } from './faultGuidance';
import { formats } from './formats';
import { garage } from './garage';
import { modules } from './modules';
import { shell } from './shell';

export const englishMessages = {
  common,
  connection,
  errors,
  faultGuidance,
  formats,
  garage,
  modules,
  shell,
};
