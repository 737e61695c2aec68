import type { englishMessages } from '../en';
import type { PolishMessages } from '../messageTypes';
import { common } from './common';
import { faultGuidance } from './faultGuidance';
import { formats } from './formats';
import { shell } from './shell';
import { modules } from './modules';

export const polishMessages: PolishMessages<typeof englishMessages> = {
  common,
  faultGuidance,
  formats,
  shell,
  modules,
};
