import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconHalo } from '@/components/ui/IconHalo';
import type { IconName } from '@/components/ui/icons';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { spacing } from '@/constants/theme';

interface ProgressCardProps {
  icon: IconName;
  title: string;
  currentStep: string;
  /** From 0 to 1. */
  progress: number;
  /** The accessible name of the bar. Defaults to `title`. */
  progressLabel?: string;
}

export function ProgressCard({
  icon,
  title,
  currentStep,
  progress,
  progressLabel = title,
}: ProgressCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <IconHalo icon={icon} size={80} isPulsing />
        <View style={styles.texts}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="secondary">{currentStep}</AppText>
        </View>
      </View>
      <ProgressBar progress={progress} label={progressLabel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
    marginBottom: spacing.tiny,
  },
  texts: { flex: 1 },
});
