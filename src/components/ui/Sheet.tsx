import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import {
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore, type StoreApi } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useSheetRegistration } from '@/components/ui/SheetUnderlay';
import { IsOnSurfaceContext } from '@/components/ui/Surface';
import { WindowOverlay } from '@/components/ui/WindowOverlay';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useAndroidBackButton } from '@/lib/hooks/useAndroidBackButton';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

interface PresentedSheetProps {
  title: string;
  message?: string;
  /** Shown above the title, which is then centred. */
  illustration?: ReactNode;
  children?: ReactNode;
  /** Actions that stay visible while `children` scroll. */
  footer?: ReactNode;
  /** Called when the user dismisses the sheet. It must make `isVisible` false. */
  onClose: () => void;
  /** False while work that must not be interrupted is running. */
  isDismissible?: boolean;
}

interface SheetContentProps extends Omit<PresentedSheetProps, 'onClose' | 'isDismissible'> {
  onEscape: () => void;
  /** A store, because the library stops updating these props during the closing animation. */
  isClosingStore: StoreApi<boolean>;
}

function SheetHandle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={styles.grabber} />
    </View>
  );
}

/** Replaces the library's background, which screen readers announce in English. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SheetContent({
  title,
  message,
  illustration,
  isClosingStore,
  onEscape,
  children,
  footer,
}: SheetContentProps): ReactElement {
  const isClosing = useStore(isClosingStore);
  const isCentered = Boolean(illustration);
  const bottomInset = useSafeAreaInsets().bottom;
  const [footerHeight, setFooterHeight] = useState(sizes.button + spacing.gap + bottomInset);
  // The library sizes the sheet by its scrolled content, so that content reserves the footer's area.
  const paddingBottom = spacing.screen + (footer ? footerHeight : bottomInset);
  return (
    <View
      role="dialog"
      aria-label={title}
      testID="sheet"
      aria-hidden={isClosing}
      onAccessibilityEscape={onEscape}
      style={[styles.dialog, isClosing && styles.closing]}
    >
      <IsOnSurfaceContext value>
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom }]}>
            {illustration}
            <View style={styles.header}>
              <AppText variant="heading" isCentered={isCentered}>
                {title}
              </AppText>
              {message ? (
                <AppText tone="neutral" isCentered={isCentered}>
                  {message}
                </AppText>
              ) : null}
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
        {footer ? (
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <ScreenFooter bottomInset={bottomInset}>{footer}</ScreenFooter>
          </View>
        ) : null}
      </IsOnSurfaceContext>
    </View>
  );
}

function PresentedSheet({
  onClose,
  isDismissible = true,
  ...contentProps
}: PresentedSheetProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const topInset = useSafeAreaInsets().top + spacing.large;
  const sheetRef = useRef<BottomSheetModal>(null);
  const [isClosingStore] = useState(() => createStore(() => false));

  useLayoutEffect(() => {
    const sheet = sheetRef.current;
    Keyboard.dismiss();
    isClosingStore.setState(false);
    sheet?.present();
    return () => {
      isClosingStore.setState(true);
      sheet?.dismiss();
    };
  }, [isClosingStore]);

  useSheetRegistration();
  useAnnouncement(contentProps.title);

  function requestClose(): void {
    if (isDismissible) onClose();
  }
  useAndroidBackButton(requestClose);

  function handleDismiss(): void {
    // The library also reports the end of the closing animation that follows an unmount.
    if (!sheetRef.current) return;
    // A button that was pressed during a dismiss gesture can have started uninterruptible work.
    if (isDismissible) onClose();
    else sheetRef.current.present();
  }

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        pressBehavior={isDismissible ? 'close' : 'none'}
        accessibilityLabel={formatMessage('shell.dismissSheet')}
        accessibilityHint={formatMessage('shell.dismissSheetHint')}
      />
    ),
    [formatMessage, isDismissible],
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      stackBehavior="push"
      topInset={topInset}
      enablePanDownToClose={isDismissible}
      containerComponent={WindowOverlay}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <SheetContent {...contentProps} isClosingStore={isClosingStore} onEscape={requestClose} />
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet that is as tall as its content, and scrolls beyond the screen height. It hides
 * while another route, such as the paywall, covers its screen. `children` render in the root
 * layout, so they see app-wide contexts but not those of the screen. It has no keyboard avoidance.
 */
export function Sheet({
  isVisible,
  ...sheetProps
}: PresentedSheetProps & { isVisible: boolean }): ReactElement | null {
  const isScreenFocused = useIsFocused();
  return isVisible && isScreenFocused ? <PresentedSheet {...sheetProps} /> : null;
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderCurve: 'continuous',
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingVertical: 10 },
  grabber: { width: 38, height: 5, borderRadius: radii.pill, backgroundColor: colors.inactiveIcon },
  dialog: { flex: 1 },
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.surface },
  content: { gap: spacing.gap, paddingHorizontal: spacing.screen },
  // A second tap on a button of a closing sheet must not repeat its action.
  closing: { pointerEvents: 'none' },
  header: { gap: spacing.tiny, marginBottom: spacing.tiny },
});
