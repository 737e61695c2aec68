import { useState, type ReactElement } from 'react';

import { openSignIn } from '@/components/account/openSignIn';
import { RequestErrorBanner } from '@/components/account/RequestErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { playResultHaptic } from '@/lib/haptics';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useRegistrationLookup, type LookupResult } from '@/lib/hooks/garage/useRegistrationLookup';
import { useSession } from '@/lib/hooks/account/useSession';

import { ukRegistrationSchema } from '../../../contract/registration';

interface RegistrationLookupButtonProps {
  /** The text of the field, as typed. */
  registration: string;
  onFound: (result: LookupResult) => void;
  /** Renders the registration field around `button`. The outcome appears below it. */
  renderField: (button: ReactElement) => ReactElement;
}

export function RegistrationLookupButton(props: RegistrationLookupButtonProps): ReactElement {
  const { registration, onFound, renderField } = props;
  const { formatMessage } = useLocalizer();
  const isSignInRequired = useSession().data?.account === null;
  const lookup = useRegistrationLookup();
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const ukRegistration = ukRegistrationSchema.safeParse(registration).data;

  function lookUpRegistration(): void {
    setSubmittedText(registration);
    lookup.reset();
    if (isSignInRequired || ukRegistration === undefined) return;
    lookup.mutate(ukRegistration, {
      onSuccess: (result) => onFound(result),
      onSettled: (_result, error) => playResultHaptic(error ? 'error' : 'success'),
    });
  }

  function renderOutcome(): ReactElement {
    if (isSignInRequired) {
      const action = { label: formatMessage('account.signIn.action'), onPress: openSignIn };
      return <Banner message={formatMessage('account.lookup.signInRequired')} action={action} />;
    }
    if (ukRegistration === undefined) {
      return <Banner message={formatMessage('account.lookup.invalidRegistration')} />;
    }
    if (!lookup.isSuccess) return <RequestErrorBanner error={lookup.error} />;
    return <Banner tone="success" message={formatMessage('account.lookup.found')} />;
  }

  return (
    <>
      {renderField(
        <Button
          variant="text"
          label={formatMessage('account.lookup.action')}
          isLoading={lookup.isPending}
          onPress={lookUpRegistration}
        />,
      )}
      {submittedText === registration && renderOutcome()}
    </>
  );
}
