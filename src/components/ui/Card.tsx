import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { Surface } from '@/components/ui/Surface';
import { sizes, spacing, toneColors, topDivider, type Tone } from '@/constants/theme';

interface CardProps {
  /** Without a title the card has no header row. */
  title?: string;
  icon?: IconName;
  /** The right end of the header row, usually a `StatusBadge`. */
  status?: ReactNode;
  /** Colours the left edge, for advice that must stand out. */
  edgeTone?: Tone;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, icon, status, edgeTone, style, children }: CardProps): ReactElement {
  const hasHeader = title !== undefined;
  const edgeStyle = edgeTone && [styles.edge, { borderLeftColor: toneColors[edgeTone].foreground }];
  return (
    <Surface style={[edgeStyle, style]}>
      {hasHeader && (
        <View style={styles.header}>
          {icon && <Icon name={icon} />}
          <AppText variant="label" role="heading" style={styles.title}>
            {title}
          </AppText>
          {status ? <View style={styles.status}>{status}</View> : null}
        </View>
      )}
      <View style={[styles.content, hasHeader && topDivider]}>{children}</View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  edge: { borderLeftWidth: 3 },
  header: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
  },
  title: { flex: 1 },
  status: { maxWidth: '55%' },
  content: { padding: spacing.card, gap: spacing.small },
});
