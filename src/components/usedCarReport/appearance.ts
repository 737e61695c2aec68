import type { CheckStatus } from '@/components/ui/ChecklistRow';
import type { IconName } from '@/components/ui/icons';
import type { CheckId, FindingResult } from '@/lib/db/usedCarFindings';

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

export const RESULT_STATUSES: Readonly<Record<FindingResult, CheckStatus>> = {
  flagged: 'warning',
  passed: 'passed',
  notRead: 'unknown',
};
