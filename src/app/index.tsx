import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { usePreferences } from '@/lib/hooks/usePreferences';

export default function IndexRoute(): ReactElement {
  const hasCompletedWelcome = usePreferences((state) => state.hasCompletedWelcome);
  return <Redirect href={hasCompletedWelcome ? '/garage' : '/welcome'} />;
}
