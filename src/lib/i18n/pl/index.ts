import type { englishMessages } from '../en';
import type { PolishMessages } from '../messageTypes';
import { common } from './common';
import { connection } from './connection';
import { errors } from './errors';
import { faultGuidance } from './faultGuidance';
import { formats } from './formats';
import { garage } from './garage';
import { modules } from './modules';
import { shell } from './shell';

export const polishMessages: PolishMessages<typeof englishMessages> = {
  common,
  connection,
  errors,
  faultGuidance,
  formats,
  garage,
  modules,
  shell,
};
