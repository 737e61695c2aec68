import { common } from './common';
import { formats } from './formats';
import { shell } from './shell';
import { modules } from './modules';

export const englishMessages = {
  common,
  formats,
  shell,
  modules,
};
