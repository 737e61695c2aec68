import type { ComponentProps, ReactElement } from 'react';
import { useController, type FieldError } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { MessageKey } from '@/lib/i18n/messageFormatter';
import { INPUT_LIMITS } from '@/lib/operations/procedures/inputSchemas';

interface InputFieldProps extends ComponentProps<typeof TextField> {
  name: string;
}

/** The schemas give a message key as the message of each error. */
export function useInputError(error: FieldError | undefined): string | undefined {
  const { formatMessage } = useLocalizer();
  return error?.message && formatMessage(error.message as MessageKey, INPUT_LIMITS);
}

/** A field for a code or a number from a label, bound to `name` in the enclosing form. */
export function InputField({ name, ...textFieldProps }: InputFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      error={useInputError(fieldState.error)}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="done"
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}
