import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CodeEntryScreen } from '@/components/account/CodeEntryScreen';
import { navigateBack } from '@/lib/navigateBack';

export default function SignInCodeRoute(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  if (!email) return <Redirect href="/" />;
  return <CodeEntryScreen variant="stack" email={email} onChangeEmail={navigateBack} />;
}
