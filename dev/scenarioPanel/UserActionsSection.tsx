import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';

import * as userActions from '../../test/simulator/userActions';
import type { DevEnvironment } from '../devEnvironment';
import { ScenarioEvents } from './ScenarioEvents';

const ACTIONS_BY_LABEL = {
  "Reset with the car's buttons": userActions.performManualReset,
  'Drive on a fast road': userActions.startRoadDrive,
  Park: userActions.parkCar,
  'Press the brake pedal': userActions.pressBrakePedal,
  'Release and apply the parking brake': userActions.cycleParkingBrake,
  'Turn the steering wheel both ways': userActions.turnSteeringWheel,
  'Drive slowly, then stop': userActions.driveSlowly,
};

export function UserActionsSection({ services }: DevEnvironment): ReactElement {
  return (
    <Card icon="steering" title="User actions">
      <ScenarioEvents
        title="Steps of a guided procedure"
        eventsByLabel={ACTIONS_BY_LABEL}
        getTarget={() => services.transport.car}
      />
    </Card>
  );
}
