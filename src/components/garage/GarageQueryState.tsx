import type { ReactElement, ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useVehicles } from '@/lib/hooks/garage/useVehicles';

/** The body of a screen that has no vehicle to show. `children` is its state once loaded. */
export function GarageQueryState({ children }: { children: ReactNode }): ReactElement {
  const { formatMessage } = useLocalizer();
  const { status, refetch } = useVehicles();
  if (status === 'success') return <>{children}</>;
  if (status === 'error') {
    return (
      <ErrorState
        title={formatMessage('garage.loadError.title')}
        message={formatMessage('garage.loadError.message')}
        onRetry={() => void refetch()}
      />
    );
  }
  return (
    <>
      <Skeleton height={220} />
      <SkeletonRows rowCount={2} />
    </>
  );
}
