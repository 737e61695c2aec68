import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { openProcedure } from '@/components/procedures/openProcedure';
import { Banner } from '@/components/ui/Banner';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useIsBrakeOpen } from '@/lib/hooks/procedures/useProcedureRuns';

interface OpenBrakeBannerProps {
  vehicleId: string;
  /** False inside another button, such as a Garage card. */
  isPressable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the vehicle's parking brake is closed. */
export function OpenBrakeBanner({
  vehicleId,
  isPressable = true,
  style,
}: OpenBrakeBannerProps): ReactElement | null {
  const { formatMessage } = useLocalizer();
  if (!useIsBrakeOpen(vehicleId)) return null;
  return (
    <View style={style}>
      <Banner
        tone="danger"
        icon="parkingBrake"
        title={formatMessage('service.openBrake.title')}
        message={formatMessage(`service.openBrake.${isPressable ? 'message' : 'shortMessage'}`)}
        onPress={isPressable ? () => openProcedure('parkingBrakeClose') : undefined}
      />
    </View>
  );
}
