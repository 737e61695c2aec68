import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { RequestErrorBanner } from '@/components/account/RequestErrorBanner';
import { SignInButton } from '@/components/account/SignInButton';
import { SupportPreview } from '@/components/settings/SupportPreview';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DiscardChangesDialog } from '@/components/ui/DiscardChangesDialog';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useMailAppAvailability } from '@/lib/hooks/useMailAppAvailability';
import { useServices } from '@/lib/hooks/useServices';
import { useAccount } from '@/lib/hooks/account/useSession';
import {
  useContactSupport,
  useSupportDetails,
  useTrafficLogSnapshot,
} from '@/lib/hooks/account/useSupport';
import { showToast } from '@/lib/toast';

import { MAX_SUPPORT_MESSAGE_LENGTH, supportRequestSchema } from '../../../contract/support';

const messageSchema = supportRequestSchema.pick({ message: true });

function NoMailAppNotice(): ReactElement {
  const { formatMessage } = useLocalizer();
  const address = useServices().supportAddress;
  return (
    <>
      <Banner message={formatMessage('settings.support.noMailApp', { address })} />
      <SignInButton />
    </>
  );
}

export function SupportScreen(): ReactElement {
  const { formatMessage } = useLocalizer();
  const details = useSupportDetails();
  const log = useTrafficLogSnapshot();
  const [isLogAttached, setIsLogAttached] = useState(true);
  const mailApp = useMailAppAvailability();
  const hasMailApp = mailApp.data ?? mailApp.isPending;
  const email = useAccount()?.email;
  const supportRequest = useContactSupport(hasMailApp);
  const form = useForm({ resolver: zodResolver(messageSchema), defaultValues: { message: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'message' });

  function sendMessage({ message }: { message: string }): void {
    const request = {
      message,
      details: details.map(({ label, value }) => `${label}: ${value}`).join('\n'),
      log: isLogAttached ? log : '',
    };
    supportRequest.mutate(request, {
      onSuccess() {
        // The user may have discarded the draft, so its text stays in the field.
        form.reset({ message: hasMailApp ? message : '' });
        if (!hasMailApp) showToast(formatMessage('settings.support.sent'), 'success');
      },
    });
  }

  function submitForm(): void {
    // A draft may start empty, because the user can write in the mail app.
    if (hasMailApp) sendMessage(form.getValues());
    else void form.handleSubmit(sendMessage)();
  }

  const sendAction = (
    <>
      <RequestErrorBanner error={supportRequest.error} />
      <Button
        label={formatMessage(hasMailApp ? 'settings.support.openDraft' : 'settings.support.send')}
        isLoading={supportRequest.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen
      title={formatMessage('settings.support.title')}
      footer={hasMailApp || email ? sendAction : <NoMailAppNotice />}
    >
      <TextField
        multiline
        label={formatMessage('settings.support.messageLabel')}
        placeholder={formatMessage('settings.support.messagePlaceholder')}
        hint={email && !hasMailApp ? formatMessage('settings.support.replyNotice', { email }) : ''}
        error={fieldState.error && formatMessage('settings.support.messageRequired')}
        maxLength={MAX_SUPPORT_MESSAGE_LENGTH}
        value={field.value}
        onChangeText={field.onChange}
      />
      <SupportPreview
        details={details}
        log={log}
        isLogAttached={isLogAttached}
        onToggleLog={() => setIsLogAttached(!isLogAttached)}
      />
      <DiscardChangesDialog hasChanges={fieldState.isDirty} />
    </Screen>
  );
}
