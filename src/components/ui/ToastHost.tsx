import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { WindowOverlay } from '@/components/ui/WindowOverlay';
import { cardSurface, colors, spacing, type Tone } from '@/constants/theme';
import { useServices } from '@/lib/hooks/useServices';
import { addToastListener, type ToastKind } from '@/lib/toast';

/** The library calls `onHide` at the start of this animation. */
const EXIT_ANIMATION_DURATION_MS = 500;

interface ToastRequest {
  id: number;
  message: string;
  kind: ToastKind;
}

function renderToast(icon: IconName, tone: Tone, message?: string): ReactElement | null {
  if (message === undefined) return null;
  return (
    <View style={styles.toast}>
      <Icon name={icon} tone={tone} />
      <AppText style={styles.message}>{message}</AppText>
    </View>
  );
}

const TOAST_CONFIG: Record<ToastKind, ToastConfig[string]> = {
  success: ({ text1 }) => renderToast('success', 'success', text1),
  error: ({ text1 }) => renderToast('error', 'danger', text1),
  info: ({ text1 }) => renderToast('info', 'accent', text1),
};

/** Displays the messages of `showToast`. */
export function ToastHost(): ReactElement | null {
  const { clock } = useServices();
  const topOffset = useSafeAreaInsets().top + spacing.small;
  const [request, setRequest] = useState<ToastRequest | null>(null);

  useEffect(
    () =>
      addToastListener((message, kind) =>
        setRequest((previous) => ({ id: (previous?.id ?? 0) + 1, message, kind })),
      ),
    [],
  );
  useEffect(() => {
    if (!request) return;
    // The library leaves a hidden toast mounted, where screen readers can still reach it.
    const clearRequest = (): void =>
      setRequest((current) => (current === request ? null : current));
    Toast.show({
      type: request.kind,
      text1: request.message,
      onHide: () => clock.startTimer(EXIT_ANIMATION_DURATION_MS, clearRequest),
    });
  }, [request, clock]);

  if (!request) return null;
  // Each request mounts a new overlay, because an earlier one lies below any modal opened since.
  return (
    <WindowOverlay key={request.id} isModal={false}>
      <Toast config={TOAST_CONFIG} topOffset={topOffset} />
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...cardSurface,
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.gap,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flexShrink: 1 },
});
