import { readFileSync } from 'node:fs';

import { createSupportedCarsPage, SUPPORTED_CARS_PATH } from '../../dev/docs/supportedCarsPage';

describe(SUPPORTED_CARS_PATH, () => {
  it('matches the catalog (update it with "npm run docs:generate")', () => {
    expect(readFileSync(SUPPORTED_CARS_PATH, 'utf8')).toBe(createSupportedCarsPage());
  });
});
