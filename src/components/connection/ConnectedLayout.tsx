import type { ReactElement } from 'react';

import { ResultChecklist } from '@/components/connection/ConnectChecklist';
import { ConnectLayout, type ConnectLayoutProps } from '@/components/connection/ConnectLayout';
import { UnknownAdapterWarning } from '@/components/connection/UnknownAdapterBanner';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { TechnicalDetails } from '@/components/ui/TechnicalDetails';
import type { TransportKind } from '@/lib/adapter/adapterTransport';
import { useConnectionStore, useIsConnectionBusy } from '@/lib/hooks/connection/useConnectionStore';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { VehicleConnection } from '@/lib/operations/connection/vehicleConnection';
import type { ObdProtocol } from '@/lib/protocol/obdProtocol';

// The names of standards are the same in every language.
const TRANSPORT_NAMES: Readonly<Record<TransportKind, string>> = {
  ble: 'Bluetooth LE',
  classic: 'Bluetooth Classic',
};
const PROTOCOL_NAMES: Readonly<Record<ObdProtocol, string>> = {
  j1850Pwm: 'SAE J1850 PWM',
  j1850Vpw: 'SAE J1850 VPW',
  iso9141: 'ISO 9141-2',
  kwp2000SlowInit: 'ISO 14230-4 KWP2000',
  kwp2000FastInit: 'ISO 14230-4 KWP2000',
  can11Bit500k: 'ISO 15765-4 CAN, 11 bit, 500 kbit/s',
  can29Bit500k: 'ISO 15765-4 CAN, 29 bit, 500 kbit/s',
  can11Bit250k: 'ISO 15765-4 CAN, 11 bit, 250 kbit/s',
  can29Bit250k: 'ISO 15765-4 CAN, 29 bit, 250 kbit/s',
};

export interface ConnectionProps {
  connection: VehicleConnection;
}

/** Disabled while a clear, write or procedure runs, which a disconnect would interrupt. */
function DisconnectRow(): ReactElement {
  const { formatMessage } = useLocalizer();
  const isBusy = useIsConnectionBusy();
  const disconnect = useConnectionStore((state) => state.disconnect);
  return (
    <RowGroup footnote={isBusy ? formatMessage('connection.connected.busy') : undefined}>
      <ListRow
        title={formatMessage('connection.actions.disconnect')}
        isDestructive
        hasChevron={false}
        trailing={<Icon name="disconnected" tone="danger" />}
        isDisabled={isBusy}
        onPress={() => void disconnect()}
      />
    </RowGroup>
  );
}

/** Adds the handshake's results below `children`. */
export function ConnectedLayout({
  connection,
  children,
  ...layoutProps
}: ConnectionProps & ConnectLayoutProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const { adapter, protocol } = connection;
  return (
    <ConnectLayout {...layoutProps}>
      {adapter.kind === 'unknown' && <UnknownAdapterWarning />}
      {children}
      <ResultChecklist connection={connection} />
      <DisconnectRow />
      <TechnicalDetails
        items={[
          { label: formatMessage('connection.details.firmware'), value: adapter.firmware },
          {
            label: formatMessage('connection.details.transport'),
            value: TRANSPORT_NAMES[adapter.transport],
          },
          { label: formatMessage('connection.details.protocol'), value: PROTOCOL_NAMES[protocol] },
        ]}
      />
    </ConnectLayout>
  );
}
