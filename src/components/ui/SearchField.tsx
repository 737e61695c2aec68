import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        icon="close"
        tone="neutral"
        label={formatMessage('shell.clearSearch')}
        onPress={() => onChangeText('')}
      />
    </View>
  );
  return (
    <TextField
      role="searchbox"
      icon="search"
      label={label}
      isLabelHidden
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={value !== '' && clearButton}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.gap } });
