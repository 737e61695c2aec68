import type { englishMessages } from '../en';
import type { PolishMessages } from '../messageTypes';
import { common } from './common';

export const polishMessages: PolishMessages<typeof englishMessages> = {
  common,
};
