import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FadeInView } from '@/components/ui/FadeInView';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { sizes } from '@/constants/theme';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { Localizer } from '@/lib/i18n/localizer';
import { getSignalLevel, type AdapterChoice } from '@/lib/operations/connection/adapterChoices';

interface AdapterListProps {
  title: string;
  adapters: readonly AdapterChoice[];
  isHighlighted: (adapter: AdapterChoice) => boolean;
  onSelect?: (adapter: AdapterChoice) => void;
}

function SignalIcon({ rssi }: { rssi: number | null }): ReactElement | null {
  const { formatMessage } = useLocalizer();
  const level = getSignalLevel(rssi);
  if (!level) return null;
  return (
    <View accessible role="img" aria-label={formatMessage(`connection.search.${level}`)}>
      <Icon
        name={level}
        size={sizes.smallIcon}
        tone={level === 'signalStrong' ? 'success' : 'neutral'}
      />
    </View>
  );
}

function formatSubtitle(adapter: AdapterChoice, localizer: Localizer): string | undefined {
  const { formatMessage, formatRelativeTime } = localizer;
  if (adapter.lastUsedAt !== null) {
    return formatMessage('connection.search.lastUsed', {
      date: formatRelativeTime(adapter.lastUsedAt),
    });
  }
  return adapter.transport === 'classic' ? formatMessage('connection.search.paired') : undefined;
}

export function AdapterList({
  title,
  adapters,
  isHighlighted,
  onSelect,
}: AdapterListProps): ReactElement | null {
  const localizer = useLocalizer();
  if (adapters.length === 0) return null;
  return (
    <RowGroup title={title}>
      {adapters.map((adapter) => (
        <FadeInView key={adapter.id}>
          <ListRow
            icon="bluetooth"
            iconTone={isHighlighted(adapter) ? 'accent' : 'neutral'}
            title={adapter.name}
            subtitle={formatSubtitle(adapter, localizer)}
            trailing={<SignalIcon rssi={adapter.rssi} />}
            onPress={onSelect && (() => onSelect(adapter))}
          />
        </FadeInView>
      ))}
    </RowGroup>
  );
}
