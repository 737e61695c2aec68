import { getPlatform } from '@/lib/catalog/vehicles/models';

import { createProfile } from '../../../dev/obd/createProfile';

const GOLF_MK7_2020_VIN = 'WVWZZZAUZLW000001';

test('the VIN supplies a missing model and year', () => {
  const profile = createProfile({ make: 'volkswagen' }, GOLF_MK7_2020_VIN);
  expect(profile).toMatchObject({ model: 'Golf', year: 2020 });
});

test('the VIN selects the generation in a changeover year', () => {
  const profile = createProfile({ make: 'volkswagen' }, GOLF_MK7_2020_VIN);
  expect(getPlatform(profile)?.code).toBe('vagMqb');
});
