import { memo, type ReactElement } from 'react';

import { getModuleIcon } from '@/components/diagnostics/getModuleIcon';
import { FaultCountBadge } from '@/components/diagnostics/ModuleRow';
import { openModule } from '@/components/diagnostics/openModule';
import { TaskProgressCard } from '@/components/diagnostics/TaskProgressCard';
import { ChecklistRow, type CheckStatus } from '@/components/ui/ChecklistRow';
import { FadeInView } from '@/components/ui/FadeInView';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StopButton } from '@/components/ui/StopButton';
import type { ScanModule } from '@/lib/db/scans';
import { formatModuleName } from '@/lib/documents/faultTexts';
import { useAppStores } from '@/lib/hooks/useAppStores';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useScreenAwake } from '@/lib/hooks/useScreenAwake';
import { listCountedFaults } from '@/lib/operations/diagnostics/faultRules';
import type { DiagnosticsTask } from '@/lib/stores/diagnosticsStore';

function getCheckStatus({ readFailure }: ScanModule): CheckStatus {
  if (readFailure === null) return 'passed';
  return readFailure === 'skipped' ? 'pending' : 'unknown';
}

interface ProgressRowProps {
  scanId: string;
  module: ScanModule;
  isCurrent: boolean;
}

/** Memoised, because rendering every row for each address delays the scan's next request. */
const ProgressRow = memo(function ProgressRow({
  scanId,
  module,
  isCurrent,
}: ProgressRowProps): ReactElement {
  const row = { title: formatModuleName(useLocalizer(), module), icon: getModuleIcon(module.kind) };
  const hasFaults = !module.readFailure && listCountedFaults(module).length > 0;
  return (
    <FadeInView>
      {hasFaults ? (
        <ListRow
          {...row}
          iconTone="neutral"
          onPress={() => openModule(scanId, module.address)}
          trailing={
            <FadeInView>
              <FaultCountBadge module={module} />
            </FadeInView>
          }
        />
      ) : (
        <ChecklistRow {...row} status={isCurrent ? 'running' : getCheckStatus(module)} />
      )}
    </FadeInView>
  );
});

export function ScanningScreen({
  title,
  task,
}: {
  title: string;
  task: DiagnosticsTask;
}): ReactElement {
  const { formatMessage } = useLocalizer();
  const { cancelTask } = useAppStores().diagnostics.getState();
  useScreenAwake(true);
  const scan = task.progress?.scan;
  const modules = scan?.modules ?? [];
  const readCount = modules.filter((module) => module.readFailure === null).length;
  const footer = task.kind === 'scan' && (
    <StopButton label={formatMessage('diagnostics.actions.stop')} onPress={cancelTask} />
  );
  return (
    <Screen title={title} footer={footer}>
      <TaskProgressCard task={task} />
      {!scan || modules.length === 0 ? (
        <SkeletonRows rowCount={6} />
      ) : (
        <RowGroup title={formatMessage('diagnostics.progress.modulesRead', { count: readCount })}>
          {modules.map((module) => (
            <ProgressRow
              key={module.address}
              scanId={scan.id}
              module={module}
              isCurrent={module.address === task.progress?.currentAddress}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
