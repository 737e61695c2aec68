import { describeFault } from '../catalog/dtc/describeFault';
import { getFaultGuidance } from '../catalog/dtc/faultGuidance';
import type { FaultIdentity } from '../catalog/dtc/faultIdentity';
import type { ModuleKind } from '../catalog/diagnostics/moduleKinds';
import type { Fault, FreezeFrame } from '../db/faults';
import type { ModuleIdentification, ModuleLocation } from '../db/modules';
import type { Scan } from '../db/scans';
import type { Localizer } from '../i18n/localizer';
import type { ScanChanges } from '../operations/diagnostics/compareScans';
import { getFaultIdentity, type LocatedFault } from '../operations/diagnostics/faultRules';
import type { DocumentStatus, LabeledText } from './exportDocument';

// Texts of a scan that screens, exports and the obd command share.

const STATUS_TONES = { active: 'danger', stored: 'warning', pending: 'neutral' } as const;

export function formatModuleName(
  { formatMessage }: Pick<Localizer, 'formatMessage'>,
  { kind, address }: Pick<ModuleLocation, 'kind' | 'address'>,
): string {
  return kind === 'unidentified'
    ? formatMessage('diagnostics.module.unidentified', { address })
    : formatMessage(`modules.${kind}`);
}

/** A code without a description says so and names its system. */
export function formatFaultDescription(
  { formatMessage, language }: Pick<Localizer, 'formatMessage' | 'language'>,
  identity: FaultIdentity,
  moduleKind: ModuleKind,
): string {
  const systemName = formatMessage(getFaultGuidance(identity, moduleKind).systemKey);
  return (
    describeFault(identity, language) ??
    formatMessage('diagnostics.fault.undescribed', { systemName })
  );
}

export function formatFaultTitle(
  localizer: Pick<Localizer, 'formatMessage' | 'language'>,
  scan: Pick<Scan, 'family'>,
  { module, fault }: LocatedFault,
): string {
  return formatFaultDescription(localizer, getFaultIdentity(scan, fault), module.kind);
}

/** "04L906026BK · software 4410", or an empty string when neither is known. */
export function formatIdentificationSummary(
  { formatMessage }: Localizer,
  { partNumber, softwareVersion }: ModuleIdentification,
): string {
  const software =
    softwareVersion && formatMessage('diagnostics.module.software', { version: softwareVersion });
  return [partNumber, software].filter(Boolean).join(' · ');
}

export function formatFreezeFrame(
  { formatMessage, formatMeasurement }: Localizer,
  { values, mileageKm, occurrenceCount }: FreezeFrame,
): LabeledText[] {
  const items = values.map((value) => ({
    label: formatMessage(`diagnostics.freezeFrame.fields.${value.id}`),
    value: formatMeasurement(value),
  }));
  if (mileageKm !== undefined) {
    items.push({
      label: formatMessage('diagnostics.freezeFrame.mileage'),
      value: formatMeasurement({ value: mileageKm, unit: 'km' }),
    });
  }
  if (occurrenceCount) {
    items.push({
      label: formatMessage('diagnostics.freezeFrame.seen'),
      value: formatMessage('diagnostics.freezeFrame.times', { count: occurrenceCount }),
    });
  }
  return items;
}

export function formatScanChanges(
  { formatMessage }: Pick<Localizer, 'formatMessage'>,
  { newFaults, goneFaults }: ScanChanges,
): string {
  return formatMessage('diagnostics.changes.summary', {
    newCount: newFaults.length,
    goneCount: goneFaults.length,
  });
}

export function describeFaultStatus({ formatMessage }: Localizer, fault: Fault): DocumentStatus {
  if (fault.clearedAt !== null) {
    return { tone: 'success', label: formatMessage('diagnostics.fault.cleared') };
  }
  return {
    tone: STATUS_TONES[fault.status],
    label: formatMessage(`diagnostics.fault.statuses.${fault.status}`),
  };
}
