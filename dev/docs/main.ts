import { writeFileSync } from 'node:fs';

import { createSupportedCarsPage, SUPPORTED_CARS_PATH } from './supportedCarsPage';

writeFileSync(SUPPORTED_CARS_PATH, createSupportedCarsPage());
