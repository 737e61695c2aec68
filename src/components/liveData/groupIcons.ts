import type { IconName } from '@/components/ui/icons';
import type { ParameterGroup } from '@/lib/catalog/liveData/quantities';

export const GROUP_ICONS: Readonly<Record<ParameterGroup, IconName>> = {
  engine: 'liveData',
  turbo: 'turbo',
  battery: 'battery',
  wheels: 'wheel',
  airbag: 'airbag',
  service: 'service',
};
