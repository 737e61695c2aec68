// The wording is our own. Meanings follow the SAE J2012 titles in Wal33D/dtc-database (MIT).
import type { FaultTextTable } from '../faultText';
import { B0_BODY_TEXTS } from './b0Body';
import { C0_CHASSIS_TEXTS } from './c0Chassis';
import { P0_CONTROL_TEXTS } from './p0Control';
import { P0_EMISSIONS_TEXTS } from './p0Emissions';
import { P0_FUEL_AND_AIR_TEXTS } from './p0FuelAndAir';
import { P0_HYBRID_TEXTS } from './p0Hybrid';
import { P0_IGNITION_TEXTS } from './p0Ignition';
import { P0_TRANSMISSION_TEXTS } from './p0Transmission';
import { P2_EMISSIONS_AND_CONTROL_TEXTS } from './p2EmissionsAndControl';
import { P2_FUEL_AND_IGNITION_TEXTS } from './p2FuelAndIgnition';
import { P2_TRANSMISSION_TEXTS } from './p2Transmission';
import { U0_COMMUNICATION_TEXTS } from './u0Communication';
import { U0_DATA_TEXTS } from './u0Data';
import { U0_SENSORS_TEXTS } from './u0Sensors';
import { U3_MODULE_TEXTS } from './u3Module';

/** Codes that mean the same on every make. */
export const GENERIC_FAULT_TEXTS: FaultTextTable = {
  ...P0_FUEL_AND_AIR_TEXTS,
  ...P0_IGNITION_TEXTS,
  ...P0_EMISSIONS_TEXTS,
  ...P0_CONTROL_TEXTS,
  ...P0_TRANSMISSION_TEXTS,
  ...P0_HYBRID_TEXTS,
  ...P2_FUEL_AND_IGNITION_TEXTS,
  ...P2_EMISSIONS_AND_CONTROL_TEXTS,
  ...P2_TRANSMISSION_TEXTS,
  ...C0_CHASSIS_TEXTS,
  ...B0_BODY_TEXTS,
  ...U0_COMMUNICATION_TEXTS,
  ...U0_DATA_TEXTS,
  ...U0_SENSORS_TEXTS,
  ...U3_MODULE_TEXTS,
};
