import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenIntroduction } from '@/components/ui/ScreenIntroduction';
import { CHECK_ICONS } from '@/components/usedCarReport/checkIcons';
import type { CheckId } from '@/lib/db/usedCarFindings';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

const CHECK_IDS = Object.keys(CHECK_ICONS) as CheckId[];

export function CheckIntroduction(): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <>
      <ScreenIntroduction
        icon="usedCar"
        title={formatMessage('usedCar.start.title')}
        message={formatMessage('usedCar.start.message')}
      />
      <RowGroup title={formatMessage('usedCar.start.checks')}>
        {CHECK_IDS.map((checkId) => (
          <ListRow
            key={checkId}
            icon={CHECK_ICONS[checkId]}
            iconTone="neutral"
            title={formatMessage(`usedCar.checks.${checkId}.title`)}
            subtitle={formatMessage(`usedCar.checks.${checkId}.purpose`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
