import type { IconName } from '@/components/ui/icons';
import { isGenericObdOnly, type Compatibility } from '@/lib/catalog/compatibility';
import type { FeatureGroup } from '@/lib/catalog/vehicles/vehicleProfile';
import type { MessageFormatter } from '@/lib/i18n/messageFormatter';

export const FEATURE_ICONS: Readonly<Record<FeatureGroup, IconName>> = {
  customizations: 'customize',
  diagnostics: 'diagnose',
  liveData: 'liveData',
  service: 'service',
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
