import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { OtpInputRef } from 'react-native-otp-entry';

import { CodeInput } from '@/components/account/CodeInput';
import { RequestErrorBanner } from '@/components/account/RequestErrorBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenIntroduction } from '@/components/ui/ScreenIntroduction';
import { getApiFailure } from '@/lib/api/apiError';
import { playResultHaptic } from '@/lib/haptics';
import { useCountdown } from '@/lib/hooks/useCountdown';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useRequestCode, useSignIn } from '@/lib/hooks/account/useSessionMutations';
import { navigateBack } from '@/lib/navigateBack';
import { showToast } from '@/lib/toast';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../contract/account';

const RESEND_DELAY_SECONDS = 30;

interface CodeEntryScreenProps {
  variant: 'stack' | 'modal';
  email: string;
  onChangeEmail: () => void;
}

function isCodeRejected(error: Error | null): boolean {
  const errorCode = getApiFailure(error)?.code;
  return errorCode === 'invalidCode' || errorCode === 'addressLocked';
}

function isLockout(error: Error | null): boolean {
  const failure = getApiFailure(error);
  return failure?.code === 'addressLocked' || failure?.remainingAttemptCount === 0;
}

/** Submits the code at its last digit, and returns to the previous route after the sign-in. */
export function CodeEntryScreen(props: CodeEntryScreenProps): ReactElement {
  const { variant, email, onChangeEmail } = props;
  const { formatMessage } = useLocalizer();
  const inputRef = useRef<OtpInputRef>(null);
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const signIn = useSignIn(email);
  const codeRequest = useRequestCode();
  const isRetry = signIn.isError && !isCodeRejected(signIn.error);

  function enterCode(newCode: string): void {
    setCode(newCode);
    if (newCode.length < SIGN_IN_CODE_LENGTH || signIn.isPending) return;
    codeRequest.reset();
    signIn.mutate(newCode, {
      onSuccess: navigateBack,
      onSettled(_result, error) {
        playResultHaptic(error ? 'error' : 'success');
        if (isCodeRejected(error)) inputRef.current?.setValue('');
      },
    });
  }

  function resendCode(): void {
    signIn.reset();
    codeRequest.mutate(email, {
      onSuccess() {
        inputRef.current?.setValue('');
        restartCountdown();
        showToast(formatMessage('account.code.resent'), 'success');
      },
    });
  }

  const footer = (
    <Button
      label={formatMessage(isRetry ? 'common.retry' : 'account.signIn.action')}
      isDisabled={code.length < SIGN_IN_CODE_LENGTH}
      isLoading={signIn.isPending}
      onPress={() => enterCode(code)}
    />
  );
  const requestError = signIn.error ?? codeRequest.error;
  const isLockedOut = isLockout(requestError);
  const resendKey =
    remainingSeconds > 0 && !isLockedOut ? 'account.code.resendIn' : 'account.code.resend';
  return (
    <Screen variant={variant} footer={footer}>
      <ScreenIntroduction
        title={formatMessage('account.code.title')}
        message={formatMessage('account.code.sentTo')}
      >
        <AppText variant="label" isCentered>
          {email}
        </AppText>
      </ScreenIntroduction>
      <CodeInput
        inputRef={inputRef}
        isInvalid={isCodeRejected(signIn.error) && code === ''}
        onChange={enterCode}
      />
      <RequestErrorBanner error={requestError} />
      {!isLockedOut && (
        <AppText variant="secondary" isCentered>
          {formatMessage('account.code.hint', { minuteCount: SIGN_IN_CODE_LIFETIME_MINUTES })}
        </AppText>
      )}
      <View>
        <Button
          variant="text"
          label={formatMessage(resendKey, { secondCount: remainingSeconds })}
          isDisabled={remainingSeconds > 0 || signIn.isPending}
          isLoading={codeRequest.isPending}
          onPress={resendCode}
        />
        <Button
          variant="text"
          label={formatMessage('account.code.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </Screen>
  );
}
