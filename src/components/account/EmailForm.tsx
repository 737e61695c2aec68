import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { RequestErrorBanner } from '@/components/account/RequestErrorBanner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { playResultHaptic } from '@/lib/haptics';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useRequestCode } from '@/lib/hooks/account/useSessionMutations';

import { codeRequestSchema } from '../../../contract/account';

const emailFormSchema = codeRequestSchema.pick({ email: true });

/** Requests a sign-in code, and passes the normalised address to `onCodeSent`. */
export function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactElement {
  const { formatMessage } = useLocalizer();
  const codeRequest = useRequestCode();
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'email' });

  const submitForm = form.handleSubmit(({ email }) => {
    if (codeRequest.isPending) return;
    // Android sends no event for a keyboard that stays open, so the next screen could not avoid it.
    Keyboard.dismiss();
    codeRequest.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: () => playResultHaptic('error'),
    });
  });

  return (
    <>
      <RequestErrorBanner error={codeRequest.error} />
      <TextField
        isLabelHidden
        icon="mail"
        label={formatMessage('account.signIn.email')}
        error={fieldState.error && formatMessage('account.signIn.invalidEmail')}
        value={field.value}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label={formatMessage(codeRequest.isError ? 'common.retry' : 'account.signIn.sendCode')}
        isLoading={codeRequest.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}
