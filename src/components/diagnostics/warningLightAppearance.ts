import type { IconName } from '@/components/ui/icons';
import type { WarningLight } from '@/lib/catalog/dtc/warningLights';
import type { WarningLightState } from '@/lib/operations/diagnostics/warningLightStates';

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
