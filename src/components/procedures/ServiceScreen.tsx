import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ConnectButton } from '@/components/connection/ConnectButton';
import { UnknownAdapterBanner } from '@/components/connection/UnknownAdapterBanner';
import { VehicleGate } from '@/components/connection/VehicleGate';
import { ActiveRunBanner } from '@/components/procedures/ActiveRunBanner';
import { OpenBrakeBanner } from '@/components/procedures/OpenBrakeBanner';
import { PROCEDURE_ICONS } from '@/components/procedures/procedureIcons';
import { ProcedureRow } from '@/components/procedures/ProcedureRow';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { MissingModelBanner } from '@/components/vehicle/MissingModelBanner';
import { listProcedures } from '@/lib/catalog/procedures/procedures';
import type { Vehicle } from '@/lib/db/vehicles';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useServices } from '@/lib/hooks/useServices';

function ProcedureList({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { formatMessage } = useLocalizer();
  const procedures = listProcedures(vehicle, useServices().procedureBindings);
  const bindings = procedures.flatMap(({ binding }) => binding ?? []);
  const unboundProcedures = procedures.filter(({ binding }) => !binding);
  return (
    <>
      {bindings.length === 0 ? (
        <Banner message={formatMessage('service.list.empty')} />
      ) : (
        <RowGroup title={vehicle.nickname}>
          {bindings.map((binding) => (
            <ProcedureRow key={binding.procedure} binding={binding} />
          ))}
        </RowGroup>
      )}
      <RowGroup title={formatMessage('service.list.information')}>
        <ListRow
          icon="module"
          title={formatMessage('procedures.ecuInformation.name')}
          subtitle={formatMessage('procedures.ecuInformation.description')}
          onPress={() => router.navigate('/diagnose/ecu-information')}
        />
      </RowGroup>
      {unboundProcedures.length > 0 && (
        <RowGroup
          title={formatMessage('service.list.other')}
          footnote={formatMessage('service.list.unavailableNote')}
        >
          {unboundProcedures.map(({ procedure }) => (
            <ListRow
              key={procedure}
              accessible
              icon={PROCEDURE_ICONS[procedure]}
              iconTone="neutral"
              title={formatMessage(`procedures.flows.${procedure}.name`)}
              subtitle={formatMessage('compatibility.notAvailableYet')}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export function ServiceScreen(): ReactElement {
  const title = useLocalizer().formatMessage('service.title');
  return (
    <VehicleGate title={title} featureGroup="service">
      {({ vehicle, blockReason }) => (
        <Screen
          title={title}
          footer={blockReason && <ConnectButton vehicle={vehicle} blockReason={blockReason} />}
        >
          <OpenBrakeBanner vehicleId={vehicle.id} />
          <ActiveRunBanner vehicleId={vehicle.id} />
          <UnknownAdapterBanner vehicle={vehicle} />
          <MissingModelBanner vehicle={vehicle} />
          <ProcedureList vehicle={vehicle} />
        </Screen>
      )}
    </VehicleGate>
  );
}
