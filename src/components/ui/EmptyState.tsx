import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonAction } from '@/components/ui/Button';
import { IconHalo } from '@/components/ui/IconHalo';
import type { IconName } from '@/components/ui/icons';
import { spacing, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown instead of an icon, such as a `Hero`. */
  illustration?: ReactNode;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

/** Fills the body of a screen that is empty, offline, disconnected or locked. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  useAnnouncement(tone === 'danger' ? title : null);
  return (
    <View style={styles.state}>
      {illustration ?? (icon && <IconHalo icon={icon} tone={tone} />)}
      <View style={styles.column}>
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText tone="neutral" isCentered>
            {message}
          </AppText>
        ) : null}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.screen,
    paddingVertical: spacing.screen,
  },
  column: { gap: spacing.small, paddingHorizontal: spacing.screen },
  actions: { gap: spacing.small, marginTop: spacing.small },
});
