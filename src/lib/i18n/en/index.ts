import { common } from './common';
import { faultGuidance } from './faultGuidance';
import { formats } from './formats';
import { shell } from './shell';
import { modules } from './modules';

export const englishMessages = {
  common,
  faultGuidance,
  formats,
  shell,
  modules,
};
