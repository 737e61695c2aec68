import type { ReactElement, ReactNode } from 'react';

import { BackupRow } from '@/components/coding/BackupRow';
import { CodingQueryScreen } from '@/components/coding/CodingQueryScreen';
import { PlannedChanges } from '@/components/coding/PlannedChanges';
import { ConnectButton } from '@/components/connection/ConnectButton';
import { VehicleGate } from '@/components/connection/VehicleGate';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { TechnicalDetails } from '@/components/ui/TechnicalDetails';
import { decodeSetting } from '@/lib/catalog/coding/settingDefinition';
import { listRecordSettings } from '@/lib/catalog/coding/settings';
import type { Backup } from '@/lib/db/backups';
import type { Vehicle } from '@/lib/db/vehicles';
import { formatSettingValue, listBackupDetails } from '@/lib/documents/writeTexts';
import { useBackups } from '@/lib/hooks/coding/useBackups';
import { useRecoveryPlan } from '@/lib/hooks/coding/useCodingReads';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { ToolAccess } from '@/lib/hooks/connection/useToolAccess';
import { useWriteActions } from '@/lib/hooks/coding/useWriteActions';
import { useIsWriting } from '@/lib/hooks/coding/useWriteStore';
import { createRestore } from '@/lib/operations/coding/restoreBackup';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';
import { parseHex } from '@/lib/protocol/hex';

function SavedValues({ backup }: { backup: Backup }): ReactElement | null {
  const { formatMessage } = useLocalizer();
  const rows = backup.records.flatMap(({ record, rawHex }) => {
    const bytes = parseHex(rawHex);
    return listRecordSettings(record.id, bytes).map((setting) => (
      <ListRow
        key={setting.name}
        title={formatMessage(`carSettings.${setting.name}.title`)}
        value={formatSettingValue(formatMessage, decodeSetting(setting, bytes))}
      />
    ));
  });
  if (rows.length === 0) return null;
  return <RowGroup title={formatMessage('customize.backups.savedValues')}>{rows}</RowGroup>;
}

interface BackupLayoutProps {
  backup: Backup;
  footer?: ReactNode;
  children?: ReactNode;
}

function BackupLayout({ backup, footer, children }: BackupLayoutProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const { records, reason } = backup;
  return (
    <Screen
      title={formatMessage('customize.backups.detailTitle')}
      isBackHidden={useIsWriting()}
      footer={footer}
    >
      <RowGroup>
        <BackupRow backup={backup} />
      </RowGroup>
      {reason === 'unfinishedWrite' && (
        <Banner tone="warning" message={formatMessage('customize.backups.doubtful')} />
      )}
      {children}
      <SavedValues backup={backup} />
      {records.some(({ record }) => !record.isRestorable) && (
        <Banner message={formatMessage('customize.backups.notRestorable')} />
      )}
      <TechnicalDetails items={listBackupDetails(formatMessage, backup)} />
    </Screen>
  );
}

function RestorableBackup({
  car,
  backup,
}: {
  car: ConnectedVehicle;
  backup: Backup;
}): ReactElement {
  const { formatMessage } = useLocalizer();
  const plan = useRecoveryPlan(car, createRestore(backup));
  const { startRestore } = useWriteActions(car);
  const differences = plan.isSuccess && !plan.isFetching ? plan.data : [];
  const restoreButton = (
    <Button
      icon="restore"
      label={formatMessage('customize.backups.restore')}
      isDisabled={differences.length === 0}
      onPress={() => startRestore(backup, differences)}
    />
  );
  return (
    <BackupLayout backup={backup} footer={restoreButton}>
      <PlannedChanges plan={plan} />
    </BackupLayout>
  );
}

function BackupView({
  backupId,
  vehicle,
  connection,
  blockReason,
}: { backupId: string; vehicle: Vehicle } & ToolAccess): ReactElement {
  const { formatMessage } = useLocalizer();
  const query = useBackups(vehicle.id);
  const backup = query.data?.find(({ id }) => id === backupId);
  if (!backup) {
    return (
      <CodingQueryScreen title={formatMessage('customize.backups.detailTitle')} query={query} />
    );
  }
  if (createRestore(backup).targets.length === 0) return <BackupLayout backup={backup} />;
  if (connection) return <RestorableBackup car={{ vehicle, connection }} backup={backup} />;
  return (
    <BackupLayout
      backup={backup}
      footer={<ConnectButton vehicle={vehicle} blockReason={blockReason} />}
    />
  );
}

export function BackupScreen({ backupId }: { backupId: string }): ReactElement {
  const title = useLocalizer().formatMessage('customize.backups.detailTitle');
  return (
    <VehicleGate title={title}>
      {(access) => <BackupView backupId={backupId} {...access} />}
    </VehicleGate>
  );
}
