import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';

import * as driverActions from '../../test/simulator/driverActions';
import type { DevEnvironment } from '../devEnvironment';
import { ScenarioEvents } from './ScenarioEvents';

const ACTIONS_BY_LABEL = {
  "Reset with the car's buttons": driverActions.performManualReset,
  'Drive on a fast road': driverActions.startRoadDrive,
  Park: driverActions.parkCar,
  'Press the brake pedal': driverActions.pressBrakePedal,
  'Release and apply the parking brake': driverActions.cycleParkingBrake,
  'Turn the steering wheel both ways': driverActions.turnSteeringWheel,
  'Drive slowly, then stop': driverActions.driveSlowly,
};

export function DriverSection({ services }: DevEnvironment): ReactElement {
  return (
    <Card icon="steering" title="Driver">
      <ScenarioEvents
        title="Steps of a guided procedure"
        eventsByLabel={ACTIONS_BY_LABEL}
        getTarget={() => services.transport.car}
      />
    </Card>
  );
}
