import type { faultGuidance } from '../../i18n/en/faultGuidance';
import type { WarningLight } from './warningLights';

/** In ascending order. */
export const URGENCIES = ['routine', 'soon', 'urgent', 'stop'] as const;
export type Urgency = (typeof URGENCIES)[number];

export interface GuidanceRule {
  system: keyof typeof faultGuidance.systems;
  urgency: Urgency;
  nextStep: keyof typeof faultGuidance.nextSteps;
  light: WarningLight | null;
}

export const GUIDANCE_RULES = {
  engine: { system: 'engine', urgency: 'soon', nextStep: 'watchEngineLight', light: 'engine' },
  unknownEngineFault: {
    system: 'engine',
    urgency: 'soon',
    nextStep: 'unknownEngineFault',
    light: 'engine',
  },
  engineTiming: { system: 'engine', urgency: 'urgent', nextStep: 'engineTiming', light: 'engine' },
  engineControl: { system: 'engine', urgency: 'urgent', nextStep: 'powerLoss', light: 'engine' },
  engineStrain: { system: 'engine', urgency: 'urgent', nextStep: 'engineStrain', light: 'engine' },
  fuelAndAir: {
    system: 'fuelAndAir',
    urgency: 'soon',
    nextStep: 'watchEngineLight',
    light: 'engine',
  },
  fuelAndThrottle: {
    system: 'fuelAndAir',
    urgency: 'urgent',
    nextStep: 'powerLoss',
    light: 'engine',
  },
  injector: { system: 'fuelAndAir', urgency: 'urgent', nextStep: 'misfire', light: 'engine' },
  fuelLeak: { system: 'fuelAndAir', urgency: 'stop', nextStep: 'fuelLeak', light: 'engine' },
  waterInFuel: {
    system: 'fuelAndAir',
    urgency: 'urgent',
    nextStep: 'waterInFuel',
    light: 'engine',
  },
  ignition: { system: 'ignition', urgency: 'soon', nextStep: 'watchEngineLight', light: 'engine' },
  misfire: { system: 'ignition', urgency: 'urgent', nextStep: 'misfire', light: 'engine' },
  glowPlugs: { system: 'engine', urgency: 'soon', nextStep: 'watchEngineLight', light: 'glowPlug' },
  turbo: { system: 'turbo', urgency: 'soon', nextStep: 'watchEngineLight', light: 'engine' },
  overboost: { system: 'turbo', urgency: 'urgent', nextStep: 'engineStrain', light: 'engine' },
  emissions: {
    system: 'emissions',
    urgency: 'soon',
    nextStep: 'watchEngineLight',
    light: 'engine',
  },
  fuelVapor: { system: 'emissions', urgency: 'soon', nextStep: 'fuelVapor', light: 'engine' },
  particulateFilter: {
    system: 'emissions',
    urgency: 'soon',
    nextStep: 'particulateFilter',
    light: 'dpf',
  },
  particulateFilterBlocked: {
    system: 'emissions',
    urgency: 'urgent',
    nextStep: 'particulateFilterBlocked',
    light: 'dpf',
  },
  exhaustOverheating: {
    system: 'emissions',
    urgency: 'stop',
    nextStep: 'exhaustOverheating',
    light: 'engine',
  },
  adBlue: { system: 'emissions', urgency: 'soon', nextStep: 'adBlue', light: 'adBlue' },
  oilPressure: { system: 'lubrication', urgency: 'stop', nextStep: 'oilPressure', light: 'oil' },
  oilOverheating: { system: 'lubrication', urgency: 'stop', nextStep: 'overheating', light: 'oil' },
  oilSupply: { system: 'lubrication', urgency: 'urgent', nextStep: 'oilSupply', light: 'oil' },
  oilMonitoring: {
    system: 'lubrication',
    urgency: 'soon',
    nextStep: 'oilMonitoring',
    light: 'oil',
  },
  overheating: { system: 'cooling', urgency: 'stop', nextStep: 'overheating', light: 'coolant' },
  cooling: { system: 'cooling', urgency: 'urgent', nextStep: 'cooling', light: 'coolant' },
  engineTemperature: {
    system: 'cooling',
    urgency: 'soon',
    nextStep: 'engineTemperature',
    light: 'engine',
  },
  charging: { system: 'electrical', urgency: 'urgent', nextStep: 'charging', light: 'battery' },
  supplyVoltage: {
    system: 'electrical',
    urgency: 'soon',
    nextStep: 'supplyVoltage',
    light: 'battery',
  },
  starting: { system: 'electrical', urgency: 'soon', nextStep: 'starting', light: null },
  transmission: {
    system: 'transmission',
    urgency: 'soon',
    nextStep: 'transmission',
    light: 'gearbox',
  },
  transmissionDamage: {
    system: 'transmission',
    urgency: 'urgent',
    nextStep: 'transmissionDamage',
    light: 'gearbox',
  },
  transmissionOverheating: {
    system: 'transmission',
    urgency: 'stop',
    nextStep: 'transmissionOverheating',
    light: 'gearbox',
  },
  fourWheelDrive: {
    system: 'fourWheelDrive',
    urgency: 'soon',
    nextStep: 'fourWheelDrive',
    light: null,
  },
  hybrid: { system: 'hybrid', urgency: 'urgent', nextStep: 'hybrid', light: 'hybrid' },
  highVoltage: { system: 'hybrid', urgency: 'stop', nextStep: 'highVoltage', light: 'hybrid' },
  abs: { system: 'brakes', urgency: 'urgent', nextStep: 'abs', light: 'abs' },
  brakes: { system: 'brakes', urgency: 'urgent', nextStep: 'brakes', light: 'brake' },
  brakeFailure: { system: 'brakes', urgency: 'stop', nextStep: 'brakeFailure', light: 'brake' },
  brakeLights: { system: 'brakes', urgency: 'urgent', nextStep: 'brakeLights', light: null },
  parkingBrake: { system: 'brakes', urgency: 'urgent', nextStep: 'parkingBrake', light: 'brake' },
  stability: { system: 'stability', urgency: 'urgent', nextStep: 'stability', light: 'stability' },
  steering: { system: 'steering', urgency: 'urgent', nextStep: 'steering', light: 'steering' },
  airbag: { system: 'restraints', urgency: 'urgent', nextStep: 'airbag', light: 'airbag' },
  tyrePressure: {
    system: 'tires',
    urgency: 'urgent',
    nextStep: 'tyrePressure',
    light: 'tyrePressure',
  },
  suspension: { system: 'suspension', urgency: 'soon', nextStep: 'suspension', light: null },
  chassis: { system: 'chassis', urgency: 'urgent', nextStep: 'chassis', light: null },
  climate: { system: 'climate', urgency: 'routine', nextStep: 'climate', light: null },
  cruiseControl: {
    system: 'driverAssistance',
    urgency: 'routine',
    nextStep: 'cruiseControl',
    light: null,
  },
  driverAssistance: {
    system: 'driverAssistance',
    urgency: 'soon',
    nextStep: 'driverAssistance',
    light: null,
  },
  lighting: { system: 'lighting', urgency: 'soon', nextStep: 'lighting', light: null },
  body: { system: 'body', urgency: 'routine', nextStep: 'body', light: null },
  infotainment: {
    system: 'infotainment',
    urgency: 'routine',
    nextStep: 'infotainment',
    light: null,
  },
  network: { system: 'network', urgency: 'soon', nextStep: 'network', light: null },
  drivetrainNetwork: {
    system: 'network',
    urgency: 'urgent',
    nextStep: 'powerLoss',
    light: 'engine',
  },
  informational: { system: 'engine', urgency: 'routine', nextStep: 'informational', light: null },
  other: { system: 'other', urgency: 'soon', nextStep: 'other', light: null },
} as const satisfies Record<string, GuidanceRule>;

/** A group of faults that share one guidance rule. */
export type FaultCategory = keyof typeof GUIDANCE_RULES;

export const FAULT_CATEGORIES = Object.keys(GUIDANCE_RULES) as FaultCategory[];
