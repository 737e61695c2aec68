import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { APP_OVERLAYS } from '@/components/shell/appOverlays';
import { FullWindowError } from '@/components/shell/FullWindowError';
import { NAVIGATION_THEME, STACK_OPTIONS } from '@/components/shell/navigationOptions';
import { SheetUnderlay } from '@/components/ui/SheetUnderlay';
import { ToastHost } from '@/components/ui/ToastHost';

export function RootLayout(): ReactElement {
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <BottomSheetModalProvider>
        <SheetUnderlay>
          <Stack screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="index" options={{ headerShown: false }} />
            <Stack.Screen name="welcome" options={{ headerShown: false, animation: 'fade' }} />
            <Stack.Screen name="(tabs)" options={{ headerShown: false, animation: 'fade' }} />
            <Stack.Screen name="(modals)" options={{ headerShown: false, presentation: 'modal' }} />
          </Stack>
        </SheetUnderlay>
        {APP_OVERLAYS.map((Overlay, index) => (
          <Overlay key={index} />
        ))}
      </BottomSheetModalProvider>
      <ToastHost />
    </ThemeProvider>
  );
}

export function RootErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <FullWindowError onRetry={() => void retry()} />;
}
