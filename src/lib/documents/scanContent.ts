import { parseISO } from 'date-fns/parseISO';

import { describeFailureType } from '../catalog/dtc/describeFailureType';
import { getFaultGuidance } from '../catalog/dtc/faultGuidance';
import type { FreezeFrame } from '../db/faults';
import type { Scan, ScanModule } from '../db/scans';
import type { Localizer } from '../i18n/localizer';
import {
  formatFaultKey,
  getClearProblem,
  getFaultIdentity,
  listClearedFaults,
  type LocatedFault,
} from '../operations/diagnostics/faultRules';
import {
  getModuleStatus,
  hasAnswered,
  isFullyRead,
  listMonitorStates,
  summarizeScan,
} from '../operations/diagnostics/summarizeScan';
import { describeScanStatus } from './entryTexts';
import {
  hasRows,
  listPresentTexts,
  type DocumentContent,
  type DocumentRow,
  type DocumentSection,
} from './exportDocument';
import {
  describeFaultStatus,
  formatFaultTitle,
  formatFreezeFrame,
  formatModuleName,
} from './faultTexts';

function formatFreezeFrameNote(localizer: Localizer, freezeFrame: FreezeFrame): string | null {
  const { localDateTime } = freezeFrame;
  const values = listPresentTexts([
    localDateTime && localizer.formatDateTime(parseISO(localDateTime).getTime()),
    ...formatFreezeFrame(localizer, freezeFrame).map(({ label, value }) => `${label} ${value}`),
  ]);
  if (values.length === 0) return null;
  return `${localizer.formatMessage('diagnostics.freezeFrame.title')}: ${values.join(' · ')}`;
}

function createFaultRow(localizer: Localizer, scan: Scan, locatedFault: LocatedFault): DocumentRow {
  const { formatMessage, language } = localizer;
  const { module, fault } = locatedFault;
  const { urgencyKey } = getFaultGuidance(getFaultIdentity(scan, fault), module.kind);
  const remarks = listPresentTexts([
    fault.failureType !== null && describeFailureType(fault.failureType, language),
    fault.clearedAt === null && formatMessage(urgencyKey),
    fault.hasReturnedAfterClear && formatMessage('diagnostics.fault.returned'),
    fault.obdLists.includes('permanent') && formatMessage('diagnostics.fault.permanent'),
    fault.overlap && formatMessage('diagnostics.fault.makerNumber'),
  ]);
  return {
    header: formatFaultKey(fault),
    label: formatFaultTitle(localizer, scan, locatedFault),
    status: describeFaultStatus(localizer, fault),
    notes: listPresentTexts([
      remarks.join(' · '),
      !fault.isStatusReported && formatMessage('diagnostics.fault.notes.unreported'),
      fault.freezeFrame && formatFreezeFrameNote(localizer, fault.freezeFrame),
    ]),
  };
}

function formatUnreadReason({ formatMessage }: Localizer, module: ScanModule): string {
  return formatMessage(`diagnostics.unread.${module.readFailure ?? 'partial'}.title`);
}

function createFaultSection(localizer: Localizer, scan: Scan, module: ScanModule): DocumentSection {
  const { formatMessage } = localizer;
  const uncountedCount = module.faults.filter(({ overlap }) => overlap === 'uncounted').length;
  return {
    title: formatModuleName(localizer, module),
    notes: listPresentTexts([
      !isFullyRead(scan, module) && formatUnreadReason(localizer, module),
      getClearProblem(module) && formatMessage('history.scan.clearFailed'),
      uncountedCount > 0 && formatMessage('history.scan.overlap', { count: uncountedCount }),
    ]),
    rows: module.faults.map((fault) => createFaultRow(localizer, scan, { module, fault })),
  };
}

function createFaultlessModuleSections(localizer: Localizer, scan: Scan): DocumentSection[] {
  const { formatMessage } = localizer;
  const faultlessModules = scan.modules.filter(({ faults }) => faults.length === 0);
  const unreadRows = faultlessModules
    .filter((module) => !isFullyRead(scan, module))
    .map<DocumentRow>((module) => ({
      label: formatModuleName(localizer, module),
      status: { tone: 'warning', label: formatUnreadReason(localizer, module) },
    }));
  const healthyRows = faultlessModules
    .filter((module) => isFullyRead(scan, module))
    .map<DocumentRow>((module) => ({
      label: formatModuleName(localizer, module),
      status: {
        tone: 'success',
        label: formatMessage(
          module.faultService ? 'diagnostics.module.noFaults' : 'history.scan.noEmissionFaults',
        ),
      },
    }));
  return [
    { title: formatMessage('history.scan.unreadModules'), rows: unreadRows },
    { title: formatMessage('history.scan.healthyModules'), rows: healthyRows },
  ];
}

function createReadinessSection({ formatMessage }: Localizer, scan: Scan): DocumentSection {
  return {
    title: formatMessage('diagnostics.readiness.title'),
    rows: listMonitorStates(scan).map(({ id, isComplete }) => ({
      label: formatMessage(`diagnostics.monitors.${id}`),
      status: isComplete
        ? { tone: 'success', label: formatMessage('diagnostics.readiness.complete') }
        : { tone: 'warning', label: formatMessage('diagnostics.readiness.notComplete') },
    })),
  };
}

function formatAttentionLine(localizer: Localizer, scan: Scan): string | null {
  const names = scan.modules
    .filter((module) => module.readFailure !== 'skipped' && getModuleStatus(scan, module) !== 'ok')
    .map((module) => formatModuleName(localizer, module));
  if (names.length === 0) return null;
  return `${localizer.formatMessage('diagnostics.result.needsAttention')}: ${names.join(', ')}`;
}

export function createScanContent(localizer: Localizer, scan: Scan): DocumentContent {
  const { formatMessage } = localizer;
  const { outcome, limitation, modules } = scan;
  const clearedCount = modules.flatMap(listClearedFaults).length;
  const sections = [
    ...modules.map((module) => createFaultSection(localizer, scan, module)),
    ...createFaultlessModuleSections(localizer, scan),
    createReadinessSection(localizer, scan),
  ];
  return {
    status: describeScanStatus(localizer, summarizeScan(scan, null)),
    summaryLines: listPresentTexts([
      formatMessage('diagnostics.result.answered', {
        answeredCount: modules.filter(hasAnswered).length,
        count: modules.length,
      }),
      clearedCount > 0 && formatMessage('history.scan.cleared', { count: clearedCount }),
      formatAttentionLine(localizer, scan),
      outcome !== 'finished' && formatMessage(`diagnostics.result.${outcome}.title`),
      limitation && formatMessage('diagnostics.limitations.title'),
      limitation && formatMessage(`diagnostics.limitations.${limitation}`),
    ]),
    sections: sections.filter(hasRows),
  };
}
