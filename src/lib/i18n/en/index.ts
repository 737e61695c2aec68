import { common } from './common';

export const englishMessages = {
  common,
};
