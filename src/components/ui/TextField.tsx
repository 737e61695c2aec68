import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { AppText, MAX_BODY_FONT_SCALE } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { Surface } from '@/components/ui/Surface';
import { colors, sizes, spacing, toneColors } from '@/constants/theme';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shows `label` as the placeholder instead of above the field. */
  isLabelHidden?: boolean;
  error?: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  icon?: IconName;
  /** A button or unit at the right end, inside the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="error" size={sizes.smallIcon} tone="danger" />
      <AppText variant="secondary" tone="danger" style={styles.errorMessage}>
        {message}
      </AppText>
    </View>
  );
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="caption" style={styles.note}>
          {label}
        </AppText>
      )}
      <Surface style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} tone="neutral" />}
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.primaryAction}
          keyboardAppearance="dark"
          // An iOS number pad has no return key. React Native's replacement is English by default.
          inputAccessoryViewButtonLabel={formatMessage('common.done')}
          maxFontSizeMultiplier={MAX_BODY_FONT_SCALE}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </Surface>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="secondary" style={styles.note}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  note: { marginHorizontal: spacing.tiny },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  focused: { borderColor: toneColors.accent.foreground },
  invalid: { borderColor: toneColors.danger.foreground },
  // The border of the box shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    padding: 0,
    fontSize: 16,
    color: colors.primaryText,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 132, paddingVertical: spacing.gap, textAlignVertical: 'top' },
  error: { flexDirection: 'row', gap: 6, marginHorizontal: spacing.tiny },
  errorMessage: { flex: 1 },
});
