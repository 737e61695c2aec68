import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACK_OPTIONS } from '@/components/shell/navigationOptions';

/** A tab's first screen draws its own large title. */
export function TabStackLayout(): ReactElement {
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="index" options={{ headerShown: false }} />
    </Stack>
  );
}

/** A modal that opens another modal pushes it inside the same presentation. */
export function ModalStackLayout(): ReactElement {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
