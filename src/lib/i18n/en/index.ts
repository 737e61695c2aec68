import { common } from './common';
import { faultGuidance } from './faultGuidance';
import { formats } from './formats';
import { garage } from './garage';
import { modules } from './modules';
import { shell } from './shell';

export const englishMessages = {
  common,
  faultGuidance,
  formats,
  garage,
  modules,
  shell,
};
