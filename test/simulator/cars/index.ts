import type { CarDefinition } from './carDefinition';
import { GOLF } from './vag/golf';

export const CARS = {
  golf: GOLF,
} satisfies Record<string, CarDefinition>;

export type CarId = keyof typeof CARS;
