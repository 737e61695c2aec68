import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { RowGroup } from '@/components/ui/RowGroup';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

const TIP_ICONS = {
  plugIn: 'adapter',
  replug: 'refresh',
  otherApps: 'close',
  pairFirst: 'bluetooth',
  lowEnergyOnly: 'bluetooth',
  genuineAdapter: 'shield',
  ignition: 'key',
  iosPermission: 'settings',
  androidPermission: 'settings',
  iosBluetooth: 'settings',
  androidBluetooth: 'settings',
  location: 'settings',
} as const satisfies Record<string, IconName>;

export type TipId = keyof typeof TIP_ICONS;

export function TipList({ tipIds }: { tipIds: readonly TipId[] }): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <RowGroup title={formatMessage('connection.tips.title')}>
      {tipIds.map((tipId) => (
        <View key={tipId} style={styles.row}>
          <IconTile icon={TIP_ICONS[tipId]} tone="neutral" />
          <AppText style={styles.text}>{formatMessage(`connection.tips.${tipId}`)}</AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: spacing.card },
  text: { flex: 1, fontSize: 14, lineHeight: 20 },
});
