import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { BadgeRow, StatusBadge } from '@/components/ui/StatusBadge';
import { ValueRow } from '@/components/ui/ValueLine';
import type { Finding } from '@/lib/db/usedCarFindings';
import { formatFinding, getFindingTone } from '@/lib/documents/usedCarReport/reportTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

interface FindingSheetProps {
  finding: Finding;
  isVisible: boolean;
  onClose: () => void;
}

export function FindingSheet({ finding, isVisible, onClose }: FindingSheetProps): ReactElement {
  const localizer = useLocalizer();
  const { title, status, summary, explanation, evidence, question } = formatFinding(
    localizer,
    finding,
  );
  const tone = getFindingTone(finding);
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      message={summary}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label={localizer.formatMessage('common.close')}
          onPress={onClose}
        />
      }
    >
      <BadgeRow>
        <StatusBadge label={status} tone={tone} />
      </BadgeRow>
      <AppText>{explanation}</AppText>
      <Card edgeTone="accent">
        <AppText variant="caption">{localizer.formatMessage('usedCar.evidence.question')}</AppText>
        <AppText variant="label">{question}</AppText>
      </Card>
      {evidence.length > 0 && (
        <RowGroup title={localizer.formatMessage('usedCar.evidence.title')}>
          {evidence.map((item, index) => (
            <ValueRow key={index} {...item} valueTone={item.isFlagged ? tone : undefined} />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
