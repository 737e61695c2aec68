import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function openSignIn(): void {
  router.navigate('/sign-in');
}

export function SignInButton(): ReactElement {
  const { formatMessage } = useLocalizer();
  return <Button label={formatMessage('account.signIn.action')} onPress={openSignIn} />;
}
