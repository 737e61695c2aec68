import type { CheckStatus } from '@/components/ui/ChecklistRow';
import type { IconName } from '@/components/ui/icons';
import type { Tone } from '@/constants/theme';
import type { CheckId, Finding, FindingResult } from '@/lib/db/usedCarFindings';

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

export const RESULT_TONES: Readonly<Record<FindingResult, Tone>> = {
  flagged: 'danger',
  passed: 'success',
  notRead: 'neutral',
};

/** Only a mileage that does not match is red. Other flags are questions, and yellow. */
export function getFindingTone({ checkId, result }: Finding): Tone {
  return result === 'flagged' && checkId !== 'mileage' ? 'warning' : RESULT_TONES[result];
}
