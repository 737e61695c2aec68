import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { describeFeatureGroup, FEATURE_ICONS } from '@/components/garage/featureGroups';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StatusBadge } from '@/components/ui/StatusBadge';
import type { Compatibility } from '@/lib/catalog/compatibility';
import {
  FEATURE_GROUPS,
  type FeatureGroup,
  type VehicleProfile,
} from '@/lib/catalog/vehicles/vehicleProfile';
import { useCompatibility } from '@/lib/hooks/garage/useCompatibility';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

/** With larger text, a row's icon leaves too little width for its title beside the badge. */
const MAX_FONT_SCALE_WITH_ICON = 1.15;

type SupportLevel = 'confirmed' | 'expected' | 'notAvailable' | 'notAvailableYet';

function getSupportLevel(isAvailable: boolean, isConfirmed: boolean): SupportLevel {
  if (!isAvailable) return 'notAvailable';
  return isConfirmed ? 'confirmed' : 'expected';
}

function SupportBadge({ support }: { support: SupportLevel }): ReactElement {
  const label = useLocalizer().formatMessage(`compatibility.${support}`);
  if (support === 'confirmed') return <StatusBadge tone="success" label={label} />;
  if (support === 'expected') return <StatusBadge label={label} />;
  return <AppText variant="secondary">{label}</AppText>;
}

interface FeatureGroupRowProps {
  group: FeatureGroup;
  compatibility: Compatibility;
  isConfirmed: boolean;
}

function FeatureGroupRow({
  group,
  compatibility,
  isConfirmed,
}: FeatureGroupRowProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const { fontScale } = useWindowDimensions();
  const { itemCount, requiresMakerAdapter } = compatibility.groups[group];
  const isAvailable = itemCount > 0;
  const subtitleLines = [describeFeatureGroup(group, compatibility, formatMessage)];
  if (isAvailable && requiresMakerAdapter) {
    subtitleLines.push(formatMessage('connection.gate.lockedTitle'));
  }
  return (
    <ListRow
      accessible
      icon={fontScale <= MAX_FONT_SCALE_WITH_ICON ? FEATURE_ICONS[group] : undefined}
      iconTone={isAvailable ? 'accent' : 'neutral'}
      title={formatMessage(`compatibility.groups.${group}`)}
      subtitle={subtitleLines.join('\n')}
      trailing={<SupportBadge support={getSupportLevel(isAvailable, isConfirmed)} />}
    />
  );
}

interface CompatibilitySummaryProps {
  profile: VehicleProfile;
  /** The groups in which the car has responded. The others read "Expected". */
  confirmedGroups?: readonly FeatureGroup[];
}

export function CompatibilitySummary({
  profile,
  confirmedGroups = [],
}: CompatibilitySummaryProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const compatibility = useCompatibility(profile);
  return (
    <>
      <RowGroup
        title={formatMessage('compatibility.summary')}
        footnote={formatMessage(`compatibility.coverage.${compatibility.coverage}`)}
      >
        {FEATURE_GROUPS.map((group) => (
          <FeatureGroupRow
            key={group}
            group={group}
            compatibility={compatibility}
            isConfirmed={confirmedGroups.includes(group)}
          />
        ))}
      </RowGroup>
      {compatibility.procedures.length > 0 && (
        <RowGroup title={formatMessage('compatibility.procedures')}>
          {compatibility.procedures.map(({ nameKey, isAvailable }) => (
            <ListRow
              key={nameKey}
              accessible
              title={formatMessage(nameKey)}
              trailing={<SupportBadge support={isAvailable ? 'expected' : 'notAvailableYet'} />}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
