import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function UsedCarCheckLink({ href }: { href: Href }): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <RowGroup>
      <ListRow
        icon="usedCar"
        title={formatMessage('usedCar.title')}
        subtitle={formatMessage('usedCar.invitation')}
        onPress={() => router.navigate(href)}
      />
    </RowGroup>
  );
}
