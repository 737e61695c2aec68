import type { ReactElement } from 'react';

import { openSignIn } from '@/components/account/openSignIn';
import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function SignInButton(): ReactElement {
  const { formatMessage } = useLocalizer();
  return <Button label={formatMessage('account.signIn.action')} onPress={openSignIn} />;
}
