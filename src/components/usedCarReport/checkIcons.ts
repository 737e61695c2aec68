import type { IconName } from '@/components/ui/icons';
import type { CheckId } from '@/lib/db/usedCarFindings';

export const CHECK_ICONS: Readonly<Record<CheckId, IconName>> = {
  mileage: 'odometer',
  recentClear: 'erase',
  airbag: 'airbag',
  vin: 'vin',
  faults: 'diagnose',
  service: 'serviceInterval',
  battery: 'battery',
  dpf: 'particulateFilter',
};
