import { router } from 'expo-router';

import type { ParameterGroup } from '@/lib/catalog/liveData/quantities';

export function openParameterPicker(group: ParameterGroup | 'all'): void {
  router.navigate({ pathname: '/live-data/values', params: { group } });
}
