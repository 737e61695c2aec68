import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { formatRequestError } from '@/components/account/formatRequestError';
import { openSignIn } from '@/components/account/openSignIn';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useSession } from '@/lib/hooks/account/useSession';

export function AccountGroup(): ReactElement {
  const { formatMessage } = useLocalizer();
  const { data: session, error, isPending, refetch } = useSession();
  if (isPending) return <SkeletonRows rowCount={1} />;

  function getRowProps(): ComponentProps<typeof ListRow> {
    if (!session) {
      const subtitle = formatRequestError(error, formatMessage);
      const title = formatMessage('settings.account.loadFailed');
      return { title, subtitle, icon: 'refresh', onPress: () => void refetch() };
    }
    if (session.account) {
      const title = formatMessage('settings.account.title');
      const subtitle = session.account.email;
      return { title, subtitle, onPress: () => router.navigate('/settings/account') };
    }
    const isExpired = session.status === 'expired';
    return {
      title: formatMessage('account.signIn.action'),
      subtitle: formatMessage(isExpired ? 'account.expired.message' : 'settings.account.signedOut'),
      onPress: openSignIn,
    };
  }

  return (
    <RowGroup>
      <ListRow icon="account" {...getRowProps()} />
    </RowGroup>
  );
}
