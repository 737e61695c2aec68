import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { ValueLine } from '@/components/ui/ValueLine';
import { CHECK_ICONS } from '@/components/usedCarReport/checkIcons';
import { spacing } from '@/constants/theme';
import type { Finding } from '@/lib/db/usedCarFindings';
import { formatMileages, type MileageText } from '@/lib/documents/usedCarReport/evidenceTexts';
import { formatFinding, getFindingTone } from '@/lib/documents/usedCarReport/reportTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { canEnterDashboard } from '@/lib/operations/usedCarReport/dashboardMileage';

interface MileageCardProps {
  reportId: string;
  finding: Finding<'mileage'>;
  onPress: () => void;
}

function MileageBar({ mileage }: { mileage: MileageText }): ReactElement {
  return (
    <View style={styles.bar}>
      <ValueLine {...mileage} valueTone={mileage.isFlagged ? 'danger' : undefined} />
      <View aria-hidden>
        <ProgressBar
          label={mileage.label}
          progress={mileage.bar.fraction}
          tone={mileage.bar.tone}
        />
      </View>
    </View>
  );
}

export function MileageCard({ reportId, finding, onPress }: MileageCardProps): ReactElement {
  const localizer = useLocalizer();
  const { title, status, summary } = formatFinding(localizer, finding);
  const badge = <StatusBadge label={status} tone={getFindingTone(finding)} />;
  const actionId = finding.dashboardOrigin === 'entered' ? 'change' : 'enter';
  return (
    <>
      <HapticPressable onPress={onPress}>
        <Card icon={CHECK_ICONS.mileage} title={title} status={badge}>
          {formatMileages(localizer, finding).map((mileage) => (
            <MileageBar key={mileage.label} mileage={mileage} />
          ))}
          {finding.result === 'notRead' && <AppText variant="secondary">{summary}</AppText>}
        </Card>
      </HapticPressable>
      {canEnterDashboard(finding) && (
        <Button
          variant="secondary"
          icon="edit"
          label={localizer.formatMessage(`usedCar.dashboard.${actionId}`)}
          onPress={() =>
            router.navigate({ pathname: '/used-car-check/mileage', params: { reportId } })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ bar: { gap: spacing.tiny } });
