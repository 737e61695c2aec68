import type { ReactElement } from 'react';

import { ProgressCard } from '@/components/ui/ProgressCard';
import { formatModuleName } from '@/lib/documents/faultTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { Localizer } from '@/lib/i18n/localizer';
import type { MessageKey } from '@/lib/i18n/messageFormatter';
import { findScanModule } from '@/lib/operations/diagnostics/faultRules';
import type { DiagnosticsTask } from '@/lib/stores/diagnosticsStore';

function getTitleKey({ kind, progress }: DiagnosticsTask): MessageKey {
  if (kind !== 'clear') return 'diagnostics.progress.scanTitle';
  return progress ? 'diagnostics.progress.rescanTitle' : 'diagnostics.progress.clearTitle';
}

function formatCurrentStep({ kind, progress }: DiagnosticsTask, localizer: Localizer): string {
  const { formatMessage } = localizer;
  if (!progress) {
    return formatMessage(`diagnostics.progress.${kind === 'clear' ? 'clearing' : 'starting'}`);
  }
  const module = findScanModule(progress.scan, progress.currentAddress);
  if (!module) return formatMessage('diagnostics.progress.searching');
  const moduleName = formatModuleName(localizer, module);
  return formatMessage('diagnostics.progress.reading', { moduleName });
}

export function TaskProgressCard({ task }: { task: DiagnosticsTask }): ReactElement {
  const localizer = useLocalizer();
  const { formatMessage } = localizer;
  return (
    <ProgressCard
      icon={task.kind === 'clear' ? 'erase' : 'diagnose'}
      title={formatMessage(getTitleKey(task))}
      currentStep={formatCurrentStep(task, localizer)}
      progress={task.progress?.fraction ?? 0}
      progressLabel={formatMessage('diagnostics.progress.label')}
    />
  );
}
