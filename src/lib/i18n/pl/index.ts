import type { englishMessages } from '../en';
import type { PolishMessages } from '../messageTypes';
import { common } from './common';
import { modules } from './modules';

export const polishMessages: PolishMessages<typeof englishMessages> = {
  common,
  modules,
};
