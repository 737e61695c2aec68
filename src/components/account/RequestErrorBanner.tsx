import type { ReactElement } from 'react';

import { formatRequestError } from '@/components/account/formatRequestError';
import { OfflineBanner } from '@/components/account/OfflineBanner';
import { Banner } from '@/components/ui/Banner';
import { getApiFailure } from '@/lib/api/apiError';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

/** Renders nothing without an error, or once the connection has returned after an offline one. */
export function RequestErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  const { formatMessage } = useLocalizer();
  const isOnline = useIsOnline();
  if (!error) return null;
  if (getApiFailure(error)?.code === 'offline') return isOnline ? null : <OfflineBanner />;
  return <Banner tone="danger" message={formatRequestError(error, formatMessage)} />;
}
