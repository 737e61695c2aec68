import type { Href } from 'expo-router';

import type { IconName } from '@/components/ui/icons';
import { isGenericObdOnly, type Compatibility } from '@/lib/catalog/compatibility';
import type { FeatureGroup } from '@/lib/catalog/vehicleProfile';
import type { MessageFormatter } from '@/lib/i18n/messageFormatter';

export const FEATURE_TOOLS: Readonly<Record<FeatureGroup, { icon: IconName; route: Href }>> = {
  customizations: { icon: 'customize', route: '/customize' },
  diagnostics: { icon: 'diagnose', route: '/diagnose' },
  liveData: { icon: 'liveData', route: '/live-data' },
  service: { icon: 'service', route: '/service' },
};

/** What `group` offers, such as "24 settings", or the reason why it offers nothing. */
export function describeFeatureGroup(
  group: FeatureGroup,
  { coverage, groups }: Compatibility,
  formatMessage: MessageFormatter,
): string {
  const count = groups[group].itemCount;
  if (count === 0) return formatMessage(`compatibility.unavailableReasons.${coverage}`);
  if (group === 'diagnostics' && isGenericObdOnly(coverage)) {
    return formatMessage('compatibility.genericDiagnostics');
  }
  return formatMessage(`compatibility.itemCounts.${group}`, { count });
}
