import type { ReactElement } from 'react';

import { UnknownAdapterBanner } from '@/components/connection/UnknownAdapterBanner';
import { useBlockNotice, type BlockNoticeProps } from '@/components/connection/useBlockNotice';
import { Banner } from '@/components/ui/Banner';
import type { FeatureGroup } from '@/lib/catalog/vehicles/vehicleProfile';
import type { Vehicle } from '@/lib/db/vehicles';
import { useToolAccess } from '@/lib/hooks/connection/useToolAccess';

interface ConnectionBannerProps {
  vehicle: Vehicle;
  featureGroup?: FeatureGroup;
}

function BlockBanner(props: BlockNoticeProps): ReactElement {
  const { action, ...notice } = useBlockNotice(props);
  return <Banner {...notice} onPress={action.onPress} />;
}

/** Above a tool's results: why it is blocked, else the unknown-adapter warning, else nothing. */
export function ConnectionBanner({ vehicle, featureGroup }: ConnectionBannerProps): ReactElement {
  const { blockReason } = useToolAccess(vehicle, featureGroup);
  if (blockReason) return <BlockBanner vehicle={vehicle} blockReason={blockReason} />;
  return <UnknownAdapterBanner vehicle={vehicle} />;
}
