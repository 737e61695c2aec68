import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/account/BrandMark';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { sizes, spacing } from '@/constants/theme';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useServices } from '@/lib/hooks/useServices';
import { showToast } from '@/lib/toast';

const CREDITS = [
  { id: 'vehicleData', icon: 'vehicle', url: 'https://github.com/OBDb' },
  { id: 'licence', icon: 'document', url: 'https://creativecommons.org/licenses/by-sa/4.0/' },
  { id: 'faultData', icon: 'engine', url: 'https://github.com/Wal33D/dtc-database' },
] as const;

export function AboutScreen(): ReactElement {
  const { formatMessage } = useLocalizer();
  const { version, buildNumber } = useServices().appInfo;

  function openLink(url: string): void {
    Linking.openURL(url).catch(() =>
      showToast(formatMessage('settings.about.linkFailed'), 'error'),
    );
  }

  return (
    <Screen title={formatMessage('settings.about.title')}>
      <View style={styles.identity}>
        <BrandMark />
        <AppText variant="secondary" selectable>
          {formatMessage('settings.about.version', { version, buildNumber })}
        </AppText>
      </View>
      <RowGroup
        title={formatMessage('settings.about.credits')}
        footnote={formatMessage('settings.about.trademarks')}
      >
        {CREDITS.map(({ id, icon, url }) => (
          <ListRow
            key={id}
            role="link"
            icon={icon}
            title={formatMessage(`settings.about.${id}`)}
            subtitle={formatMessage(`settings.about.${id}Terms`)}
            trailing={<Icon name="externalLink" size={sizes.smallIcon} tone="neutral" />}
            hasChevron={false}
            onPress={() => openLink(url)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.small, paddingVertical: spacing.large },
});
