import type { ReactElement } from 'react';

import { ChecklistRow, type CheckStatus } from '@/components/ui/ChecklistRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { TechnicalDetails } from '@/components/ui/TechnicalDetails';
import { getMonitorGroup } from '@/lib/catalog/obd/monitorGroups';
import { formatModuleName } from '@/lib/documents/faultTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { formatFaultKey } from '@/lib/operations/diagnostics/faultRules';
import type { AdvancedDiagnostics } from '@/lib/operations/diagnostics/readAdvancedDiagnostics';
import { listStatusFlags } from '@/lib/protocol/dtcStatus';
import { formatHexNumber } from '@/lib/protocol/hex';
import type { MonitorResult } from '@/lib/protocol/obd/monitorResults';

interface SectionProps {
  diagnostics: AdvancedDiagnostics;
}

export function MisfireSection({
  diagnostics: { cylinders, misfireTotal },
}: SectionProps): ReactElement {
  const { formatMessage, formatNumber } = useLocalizer();
  const total =
    misfireTotal === null
      ? undefined
      : `${formatMessage('diagnostics.advanced.misfireTotal')}: ${formatNumber(misfireTotal)}`;
  return (
    <RowGroup title={formatMessage('diagnostics.advanced.misfires')} footnote={total}>
      {cylinders.length === 0 && (
        <ListRow title={formatMessage('diagnostics.advanced.notReported')} />
      )}
      {cylinders.map(({ cylinderNumber, lastDriveCount, averageCount }) => (
        <ListRow
          key={cylinderNumber}
          title={formatMessage('diagnostics.advanced.cylinder', { cylinderNumber })}
          subtitle={
            averageCount === null
              ? undefined
              : formatMessage('diagnostics.advanced.average', { value: formatNumber(averageCount) })
          }
          trailing={
            lastDriveCount !== null && (
              <StatusBadge
                label={formatNumber(lastDriveCount)}
                tone={lastDriveCount > 0 ? 'warning' : 'neutral'}
              />
            )
          }
        />
      ))}
    </RowGroup>
  );
}

function getGroupStatus(results: readonly MonitorResult[]): CheckStatus {
  if (results.some(({ verdict }) => verdict === 'failed')) return 'failed';
  return results.every(({ verdict }) => verdict === 'passed') ? 'passed' : 'pending';
}

export function MonitorSection({ diagnostics: { monitorResults } }: SectionProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const groups = [...new Set(monitorResults.map(({ monitorId }) => getMonitorGroup(monitorId)))];
  return (
    <RowGroup title={formatMessage('diagnostics.advanced.monitors')}>
      {groups.length === 0 && <ListRow title={formatMessage('diagnostics.advanced.notReported')} />}
      {groups.map((group) => {
        const results = monitorResults.filter(
          ({ monitorId }) => getMonitorGroup(monitorId) === group,
        );
        const countResults = (verdict: MonitorResult['verdict']): number =>
          results.filter((result) => result.verdict === verdict).length;
        return (
          <ChecklistRow
            key={group ?? 'maker'}
            status={getGroupStatus(results)}
            title={formatMessage(`diagnostics.monitors.${group ?? 'maker'}`)}
            subtitle={formatMessage('diagnostics.advanced.testSummary', {
              passedCount: countResults('passed'),
              failedCount: countResults('failed'),
              notRunCount: countResults('notRun'),
            })}
          />
        );
      })}
    </RowGroup>
  );
}

export function FaultRecordSection({ diagnostics: { faultRecords } }: SectionProps): ReactElement {
  const localizer = useLocalizer();
  const { formatMessage } = localizer;
  return (
    <RowGroup title={formatMessage('diagnostics.advanced.faultRecords')}>
      {faultRecords.length === 0 && (
        <ListRow title={formatMessage('diagnostics.advanced.notReported')} />
      )}
      {faultRecords.map(({ module, fault }) => (
        <ListRow
          key={`${module.address} ${formatFaultKey(fault)}`}
          title={`${formatFaultKey(fault)} · ${formatModuleName(localizer, module)}`}
          subtitle={listStatusFlags(fault.makerRecord?.statusByte ?? 0)
            .map((flag) => formatMessage(`diagnostics.advanced.flags.${flag}`))
            .join(' · ')}
        />
      ))}
    </RowGroup>
  );
}

export function AdvancedTechnicalDetails({
  diagnostics: { monitorResults, faultRecords },
}: SectionProps): ReactElement | null {
  const { formatMessage } = useLocalizer();
  const items = [
    ...faultRecords.flatMap(({ module, fault, recordHex }) =>
      recordHex ? { label: `${module.address} · ${formatFaultKey(fault)}`, value: recordHex } : [],
    ),
    ...monitorResults.map(({ monitorId, testId, value, minimum, maximum }) => ({
      label: formatMessage('diagnostics.advanced.testLabel', {
        monitorId: formatHexNumber(monitorId),
        testId: formatHexNumber(testId),
      }),
      value: formatMessage('diagnostics.advanced.testValue', { value, minimum, maximum }),
    })),
  ];
  return items.length > 0 ? <TechnicalDetails items={items} /> : null;
}
