import type { ReactElement, RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { cardSurface, colors, spacing, typography } from '@/constants/theme';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

import { SIGN_IN_CODE_LENGTH } from '../../../contract/account';

interface CodeInputProps {
  inputRef: RefObject<OtpInputRef | null>;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

export function CodeInput({ inputRef, isInvalid, onChange }: CodeInputProps): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <OtpInput
      ref={inputRef}
      numberOfDigits={SIGN_IN_CODE_LENGTH}
      hideStick
      focusColor={colors.primaryAction}
      onTextChange={onChange}
      textProps={{ maxFontSizeMultiplier: 1.6 }}
      textInputProps={{
        'aria-label': formatMessage('account.code.label'),
        autoComplete: 'one-time-code',
        keyboardAppearance: 'dark',
        caretHidden: true,
        style: styles.hiddenInput,
        // The library would truncate a pasted " 123 456" before its spaces can be removed.
        maxLength: undefined,
        onChangeText: (text) => inputRef.current?.setValue(text.replace(/\D/g, '')),
      }}
      theme={{
        containerStyle: styles.row,
        pinCodeContainerStyle: StyleSheet.flatten([styles.cell, isInvalid && styles.invalidCell]),
        pinCodeTextStyle: styles.digit,
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.small },
  cell: { ...cardSurface, flex: 1, borderColor: colors.inactiveIcon },
  invalidCell: { borderColor: colors.statusDanger },
  // The library's opacity on Android is 0, and TalkBack skips a fully transparent view.
  hiddenInput: { opacity: 0.02, color: colors.screenBackgroundTransparent },
  digit: { ...typography.heading, color: colors.primaryText },
});
