import { createContext, use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import type { HeaderAction } from '@/components/ui/HeaderButton';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors, sizes, spacing } from '@/constants/theme';

interface ScreenProps {
  /**
   * `stack` and `modal` have a navigation bar, with a back or a close button. `tab` has a large
   * title row if `title` is set. `plain` is for a route that the root layout gives no bar.
   */
  variant?: 'stack' | 'modal' | 'tab' | 'plain';
  title?: string;
  /** The right button of the navigation bar. */
  headerAction?: HeaderAction;
  /** Shown to the right of a tab's title. */
  titleAccessory?: ReactNode;
  /** Removes the back button and the iOS back swipe. Android's back button still works. */
  isBackHidden?: boolean;
  /** False when `children` is a `ScreenList`, which scrolls and pads itself. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  /** Actions pinned above the bottom inset and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const BodyBottomPaddingContext = createContext<number>(spacing.screen);

export function Screen({
  variant = 'stack',
  title,
  headerAction,
  titleAccessory,
  isBackHidden = false,
  isScrollable = true,
  scrollViewRef,
  footer,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const windowHeight = frame.y + frame.height;
  const [screenHeight, setScreenHeight] = useState(windowHeight);
  const hasNavigationBar = variant === 'stack' || variant === 'modal';
  // The iOS tab bar overlaps the screen and is part of its inset. The Android one lies below it.
  const bottomInset = variant === 'tab' && Platform.OS !== 'ios' ? 0 : insets.bottom;
  const paddingBottom = spacing.screen + (footer ? 0 : bottomInset);
  // KeyboardAvoidingView needs its distance from the top of the window. An iOS modal starts lower
  // than its header height suggests, but every screen with a bar ends at the window's bottom edge.
  const topOffset = hasNavigationBar ? windowHeight - screenHeight : 0;

  return (
    <View
      style={[styles.screen, !hasNavigationBar && { paddingTop: insets.top + spacing.small }]}
      onLayout={(event) => setScreenHeight(event.nativeEvent.layout.height)}
    >
      {hasNavigationBar && (
        <ScreenHeader
          title={title ?? ''}
          isModal={variant === 'modal'}
          isBackHidden={isBackHidden}
          action={headerAction}
        />
      )}
      {!hasNavigationBar && title !== undefined && (
        <View style={styles.titleRow}>
          <AppText variant="title">{title}</AppText>
          <View style={styles.titleAccessory}>{titleAccessory}</View>
        </View>
      )}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset - bottomInset}
        style={styles.fill}
      >
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, styles.spacedContent, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        ) : (
          <BodyBottomPaddingContext value={paddingBottom}>
            <View style={styles.fill}>{children}</View>
          </BodyBottomPaddingContext>
        )}
        {footer ? <ScreenFooter bottomInset={bottomInset}>{footer}</ScreenFooter> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScreenListProps<Item> extends FlatListProps<Item> {
  /** Puts the standard gap between items. Leave it off for `RowGroupItem` rows. */
  hasGaps?: boolean;
}

/** The virtualised body of a `Screen` whose `isScrollable` is false. */
export function ScreenList<Item>({
  hasGaps = false,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const paddingBottom = use(BodyBottomPaddingContext);
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, hasGaps && styles.spacedContent, { paddingBottom }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  fill: { flex: 1 },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    marginHorizontal: spacing.screen,
    marginVertical: spacing.tiny,
  },
  titleAccessory: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingTop: spacing.small },
  spacedContent: { gap: spacing.gap },
});
