import type { IconName } from '@/components/ui/icons';
import type { ProcedureCode } from '@/lib/catalog/procedures/procedureFlows';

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
