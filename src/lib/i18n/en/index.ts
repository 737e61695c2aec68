import { common } from './common';
import { modules } from './modules';

export const englishMessages = {
  common,
  modules,
};
