import { router } from 'expo-router';

import type { ParameterGroup } from '@/lib/catalog/quantities';

export function openPicker(group: ParameterGroup | 'all'): void {
  router.navigate({ pathname: '/live-data/values', params: { group } });
}
