import type { IconName } from '@/components/ui/icons';
import type { Tone } from '@/constants/theme';
import type { ProcedureCode } from '@/lib/catalog/procedureFlows';
import type { RunState } from '@/lib/db/procedureRuns';

export const PROCEDURE_ICONS: Readonly<Record<ProcedureCode, IconName>> = {
  inspectionReset: 'serviceInterval',
  oilServiceReset: 'oil',
  cbsReset: 'serviceInterval',
  maintenanceReset: 'serviceInterval',
  parkingBrakeOpen: 'parkingBrake',
  parkingBrakeClose: 'parkingBrake',
  dpfRegeneration: 'particulateFilter',
  dpfRegenerationDrive: 'particulateFilter',
  batteryRegistration: 'battery',
  batteryMonitorReset: 'battery',
  tireSensorReading: 'tyre',
  tireSensorRegistration: 'wheel',
  brakeInspection: 'abs',
};

export const RUN_STATE_APPEARANCE: Readonly<Record<RunState, { icon: IconName; tone: Tone }>> = {
  checking: { icon: 'timer', tone: 'accent' },
  running: { icon: 'timer', tone: 'accent' },
  succeeded: { icon: 'check', tone: 'success' },
  failed: { icon: 'error', tone: 'danger' },
  aborted: { icon: 'stop', tone: 'neutral' },
};
