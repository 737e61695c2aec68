import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonAction } from '@/components/ui/Button';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { cardSurface, sizes, spacing, toneColors, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';

const DEFAULT_ICONS: Readonly<Record<Tone, IconName>> = {
  neutral: 'info',
  accent: 'info',
  success: 'success',
  warning: 'warning',
  danger: 'error',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole banner a button with a chevron. */
  onPress?: () => void;
  /** A text button below the message, for a banner without `onPress`. */
  action?: ButtonAction;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  onPress,
  action,
}: BannerProps): ReactElement {
  const isOutcome = !onPress && (tone === 'danger' || tone === 'success');
  useAnnouncement(isOutcome ? (title ?? message) : null);
  const { background, border } = toneColors[tone];
  const style = [styles.banner, { backgroundColor: background, borderColor: border }];
  const content = (
    <>
      <Icon name={icon} tone={tone} />
      <View style={styles.texts}>
        {title ? <AppText variant="label">{title}</AppText> : null}
        <AppText style={styles.message}>{message}</AppText>
        {action && (
          <View style={styles.action}>
            <Button variant="text" {...action} />
          </View>
        )}
      </View>
      {onPress && <Icon name="chevronRight" size={sizes.smallIcon} tone={tone} />}
    </>
  );
  if (!onPress) {
    return (
      <View role="alert" style={style}>
        {content}
      </View>
    );
  }
  return (
    <HapticPressable onPress={onPress} style={[style, styles.pressable]}>
      {content}
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...cardSurface,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.gap,
    padding: spacing.gap,
    borderWidth: 1,
  },
  pressable: { alignItems: 'center' },
  texts: { flex: 1, gap: spacing.line },
  message: { fontSize: 14, lineHeight: 20 },
  action: { alignItems: 'flex-start', marginLeft: -spacing.tiny, marginBottom: -spacing.small },
});
