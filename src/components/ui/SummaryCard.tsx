import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Surface } from '@/components/ui/Surface';
import { spacing, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';

interface SummaryCardProps {
  numeral: string;
  /** Continues the numeral, as in "faults in 2 modules". */
  title: string;
  /** One line each. */
  details?: readonly string[];
  tone?: Tone;
}

export function SummaryCard({
  numeral,
  title,
  details = [],
  tone,
}: SummaryCardProps): ReactElement {
  useAnnouncement(`${numeral} ${title}`);
  return (
    <Surface accessible style={styles.card}>
      <AppText variant="numeral" tone={tone}>
        {numeral}
      </AppText>
      <View style={styles.texts}>
        <AppText variant="value" style={styles.title}>
          {title}
        </AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="secondary">
            {detail}
          </AppText>
        ))}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.screen,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.card,
  },
  texts: { flex: 1 },
  title: { marginBottom: spacing.line },
});
