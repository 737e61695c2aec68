import type { ReactElement } from 'react';

import { describeFeatureGroup, FEATURE_ICONS } from '@/components/garage/featureGroups';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StatusBadge } from '@/components/ui/StatusBadge';
import type { Compatibility } from '@/lib/catalog/compatibility';
import {
  FEATURE_GROUPS,
  type FeatureGroup,
  type VehicleProfile,
} from '@/lib/catalog/vehicleProfile';
import { useCompatibility } from '@/lib/hooks/useCompatibility';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

const SUPPORT_TONES = {
  confirmed: 'success',
  expected: 'neutral',
  notAvailable: 'neutral',
  notAvailableYet: 'neutral',
} as const;

function SupportBadge({ support }: { support: keyof typeof SUPPORT_TONES }): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <StatusBadge
      tone={SUPPORT_TONES[support]}
      icon={support === 'expected' ? 'check' : undefined}
      label={formatMessage(`compatibility.${support}`)}
    />
  );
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
  const { itemCount, requiresMakerAdapter } = compatibility.groups[group];
  const isAvailable = itemCount > 0;
  const availableSupport = isConfirmed ? 'confirmed' : 'expected';
  const subtitleLines = [describeFeatureGroup(group, compatibility, formatMessage)];
  if (isAvailable && requiresMakerAdapter) {
    subtitleLines.push(formatMessage('connection.gate.lockedTitle'));
  }
  return (
    <ListRow
      accessible
      icon={FEATURE_ICONS[group]}
      iconTone={isAvailable ? 'accent' : 'neutral'}
      title={formatMessage(`compatibility.groups.${group}`)}
      subtitle={subtitleLines.join('\n')}
      trailing={<SupportBadge support={isAvailable ? availableSupport : 'notAvailable'} />}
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
