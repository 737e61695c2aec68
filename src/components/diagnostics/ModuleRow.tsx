import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getModuleIcon } from '@/components/diagnostics/getModuleIcon';
import { openModule } from '@/components/diagnostics/openModule';
import { RetryButton } from '@/components/diagnostics/RetryButton';
import { useScannedCar } from '@/components/diagnostics/useScannedCar';
import { ChecklistRow } from '@/components/ui/ChecklistRow';
import { ListRow, type RowContent } from '@/components/ui/ListRow';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { spacing, type Tone } from '@/constants/theme';
import type { Scan, ScanModule } from '@/lib/db/scans';
import { formatModuleName } from '@/lib/documents/faultTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { listClearedFaults, listCountedFaults } from '@/lib/operations/diagnostics/faultRules';
import { getModuleStatus } from '@/lib/operations/diagnostics/summarizeScan';
import { FAULT_STATUSES } from '@/lib/protocol/dtcStatus';

export interface ScanModuleProps {
  scan: Scan;
  module: ScanModule;
}

function getFaultTone(module: ScanModule): Tone {
  return listCountedFaults(module).some(({ status }) => status === 'active') ? 'danger' : 'warning';
}

export function FaultCountBadge({ module }: { module: ScanModule }): ReactElement {
  const { formatMessage } = useLocalizer();
  const count = listCountedFaults(module).length;
  return (
    <StatusBadge
      tone={getFaultTone(module)}
      label={formatMessage('diagnostics.module.faultCount', { count })}
    />
  );
}

function UnreadModuleRow({
  scan,
  module,
  ...row
}: ScanModuleProps & RowContent & { onPress: () => void }): ReactElement {
  const { formatMessage } = useLocalizer();
  const car = useScannedCar(scan);
  const subtitle = formatMessage(`diagnostics.unread.${module.readFailure ?? 'partial'}.title`);
  return (
    <View style={styles.unreadRow}>
      <View style={styles.fill}>
        <ListRow {...row} subtitle={subtitle} iconTone="neutral" hasChevron={!car} />
      </View>
      {car && (
        <View style={styles.retry}>
          <RetryButton {...car} scan={scan} module={module} variant="text" />
        </View>
      )}
    </View>
  );
}

export function ModuleRow({ scan, module }: ScanModuleProps): ReactElement {
  const localizer = useLocalizer();
  const { formatMessage } = localizer;
  const moduleStatus = getModuleStatus(scan, module);
  const row = {
    title: formatModuleName(localizer, module),
    icon: getModuleIcon(module.kind),
    onPress: () => openModule(scan.id, module.address),
  };

  if (moduleStatus === 'ok') {
    const isCleared = listClearedFaults(module).length > 0;
    return (
      <ChecklistRow
        {...row}
        status="passed"
        subtitle={isCleared ? formatMessage('diagnostics.fault.cleared') : undefined}
      />
    );
  }
  if (moduleStatus !== 'faults') return <UnreadModuleRow {...row} scan={scan} module={module} />;

  const statusCounts = FAULT_STATUSES.flatMap((status) => {
    const count = listCountedFaults(module).filter((fault) => fault.status === status).length;
    return count > 0 ? formatMessage(`diagnostics.module.statusCounts.${status}`, { count }) : [];
  });
  return (
    <ListRow
      {...row}
      subtitle={statusCounts.join(' · ')}
      iconTone={getFaultTone(module)}
      trailing={<FaultCountBadge module={module} />}
    />
  );
}

const styles = StyleSheet.create({
  unreadRow: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  retry: { paddingRight: spacing.small },
});
