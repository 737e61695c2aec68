import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, spacing } from '@/constants/theme';
import { listSteps, PROCEDURE_FLOWS } from '@/lib/catalog/procedures/procedureFlows';
import { useElapsedTime } from '@/lib/hooks/useElapsedTime';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { RunProgress } from '@/lib/operations/procedures/runRequest';

export function StepHeader({ progress }: { progress: RunProgress }): ReactElement {
  const { formatMessage, formatElapsedTime } = useLocalizer();
  const time = formatElapsedTime(useElapsedTime(progress.startTimeMs));
  const stepIds = listSteps(PROCEDURE_FLOWS[progress.run.procedure]);
  const stepIndex = stepIds.indexOf(progress.stepId);
  return (
    <View style={styles.header}>
      <View style={styles.segments}>
        {stepIds.map((stepId, index) => (
          <View key={stepId} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </View>
      <AppText variant="caption" isCentered style={styles.caption}>
        {formatMessage('service.run.step', { number: stepIndex + 1, total: stepIds.length, time })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap },
  segments: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  reached: { backgroundColor: colors.primaryAction },
  caption: { fontVariant: ['tabular-nums'] },
});
