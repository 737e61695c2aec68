import { Stack } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { HeaderButton, type HeaderAction } from '@/components/ui/HeaderButton';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { navigateBack } from '@/lib/navigateBack';

interface ScreenHeaderProps {
  title: string;
  isModal: boolean;
  isBackHidden: boolean;
  action?: HeaderAction;
}

/**
 * Configures the native navigation bar of the enclosing route. It is memoised because each new
 * `options` object renders the whole navigator again.
 */
export const ScreenHeader = memo(function ScreenHeader({
  title,
  isModal,
  isBackHidden,
  action,
}: ScreenHeaderProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const backAction: HeaderAction = isModal
    ? { label: formatMessage('common.close'), onPress: navigateBack }
    : { label: formatMessage('shell.back'), onPress: navigateBack, icon: 'back' };
  return (
    <Stack.Screen
      options={{
        title,
        gestureEnabled: !isBackHidden,
        headerLeft: () => (isBackHidden ? null : <HeaderButton {...backAction} />),
        headerRight: () => (action ? <HeaderButton {...action} /> : null),
      }}
    />
  );
});
