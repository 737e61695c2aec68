import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function NotFoundScreen(): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <Screen>
      <EmptyState
        icon="help"
        title={formatMessage('shell.notFound.title')}
        message={formatMessage('shell.notFound.message')}
        action={{
          label: formatMessage('shell.notFound.action'),
          onPress: () => router.dismissTo('/garage'),
        }}
      />
    </Screen>
  );
}
