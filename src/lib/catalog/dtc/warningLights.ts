/** Dashboard lights in display order. The name of each is the message `faultGuidance.lights.<id>`. */
export const WARNING_LIGHTS = [
  'engine',
  'abs',
  'airbag',
  'battery',
  'tyrePressure',
  'brake',
  'stability',
  'steering',
  'oil',
  'coolant',
  'gearbox',
  'hybrid',
  'dpf',
  'adBlue',
  'glowPlug',
] as const;

export type WarningLight = (typeof WARNING_LIGHTS)[number];
