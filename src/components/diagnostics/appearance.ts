import type { IconName } from '@/components/ui/icons';
import type { WarningLight } from '@/lib/catalog/dtc/warningLights';
import type { ModuleKind } from '@/lib/catalog/moduleKinds';
import type { WarningLightState } from '@/lib/operations/diagnostics/warningLightStates';

const MODULE_ICONS: Partial<Record<ModuleKind, IconName>> = {
  engine: 'engineOutline',
  transmission: 'transmission',
  gearSelector: 'transmission',
  hybridControl: 'hybridBattery',
  highVoltageBattery: 'hybridBattery',
  brakes: 'abs',
  brakeBooster: 'brake',
  parkingBrake: 'parkingBrake',
  airbag: 'airbag',
  occupantSensor: 'seat',
  steering: 'steering',
  steeringAngle: 'steering',
  steeringColumn: 'steering',
  instruments: 'instruments',
  body: 'body',
  gateway: 'gateway',
  tirePressure: 'tyre',
  allWheelDrive: 'allWheelDrive',
  fuelPump: 'fuel',
  suspension: 'suspension',
  powerDistribution: 'battery',
  climate: 'climate',
  rearClimate: 'climate',
  headlights: 'lights',
  lighting: 'lights',
  driverAssistance: 'cruiseControl',
  radar: 'radar',
  blindSpot: 'radar',
  frontCamera: 'snapshot',
  rearCamera: 'snapshot',
  parkingAid: 'parkingAid',
  keylessAccess: 'key',
  immobilizer: 'key',
  driverDoor: 'door',
  passengerDoor: 'door',
  rearLeftDoor: 'door',
  rearRightDoor: 'door',
  seat: 'seat',
  trailer: 'trailer',
  infotainment: 'infotainment',
  radio: 'infotainment',
  amplifier: 'sound',
};

export function getModuleIcon(kind: ModuleKind): IconName {
  return MODULE_ICONS[kind] ?? 'module';
}

export const LIGHT_ICONS: Record<WarningLight, IconName> = {
  engine: 'engine',
  abs: 'abs',
  airbag: 'airbag',
  battery: 'battery',
  tyrePressure: 'tyre',
  brake: 'brake',
  stability: 'stabilityControl',
  steering: 'steering',
  oil: 'oil',
  coolant: 'coolant',
  gearbox: 'transmission',
  hybrid: 'hybridBattery',
  dpf: 'particulateFilter',
  adBlue: 'fuel',
  glowPlug: 'glowPlug',
};

export const LIGHT_TONES = { on: 'danger', related: 'warning', unrelated: 'neutral' } as const;

export function getLightAppearance({
  isReportedOn,
  faults,
}: WarningLightState): keyof typeof LIGHT_TONES {
  if (isReportedOn) return 'on';
  return faults.length > 0 ? 'related' : 'unrelated';
}
