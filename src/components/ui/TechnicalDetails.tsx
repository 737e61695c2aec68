import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FadeInView } from '@/components/ui/FadeInView';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { LabeledValue } from '@/components/ui/ValueGrid';
import { sizes, spacing } from '@/constants/theme';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

/** A collapsed section for hex and protocol terms. Its values can be selected and copied. */
export function TechnicalDetails({ items }: { items: readonly LabeledValue[] }): ReactElement {
  const { formatMessage } = useLocalizer();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <RowGroup>
      <ListRow
        title={formatMessage('shell.technicalDetails')}
        aria-expanded={isExpanded}
        hasChevron={false}
        trailing={
          <Icon
            name={isExpanded ? 'chevronUp' : 'chevronDown'}
            size={sizes.smallIcon}
            tone="neutral"
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <FadeInView style={styles.content}>
          {items.map(({ label, value }, index) => (
            <View key={index}>
              <AppText variant="caption">{label}</AppText>
              <AppText selectable>{value}</AppText>
            </View>
          ))}
        </FadeInView>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.gap, padding: spacing.card } });
