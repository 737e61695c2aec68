import { useState, type ReactElement } from 'react';

import { CodeEntryScreen } from '@/components/account/CodeEntryScreen';
import { EmailForm } from '@/components/account/EmailForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function SignInScreen(): ReactElement {
  const { formatMessage } = useLocalizer();
  const [email, setEmail] = useState<string | null>(null);
  if (email !== null) {
    return <CodeEntryScreen variant="modal" email={email} onChangeEmail={() => setEmail(null)} />;
  }
  return (
    <Screen variant="modal" footer={<EmailForm onCodeSent={setEmail} />}>
      <EmptyState
        icon="mail"
        title={formatMessage('account.signIn.title')}
        message={formatMessage('account.signIn.message')}
      />
    </Screen>
  );
}
