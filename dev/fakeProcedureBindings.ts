// These identifiers are invented. Only the simulator understands them, and no real car may get them.
import { BMW_BRAKES, BMW_ENGINE } from '@/lib/catalog/bmw/modules';
import {
  RESTRICTED_FILTER_CODES,
  type ProcedureBinding,
} from '@/lib/catalog/procedures/procedureBinding';
import { PROCEDURE_BINDINGS } from '@/lib/catalog/procedures/procedures';
import type { RecordLocation } from '@/lib/catalog/coding/recordDefinition';
import { VAG_BODY, VAG_BRAKES, VAG_ENGINE } from '@/lib/catalog/vag/modules';
import type { ModuleAddress } from '@/lib/protocol/moduleAddress';

const BATTERY_DID = 0xfe10;
const VAG_BODY_LOGIN_CODE = 31347;

interface SimulatedFamily {
  ranges: ProcedureBinding['ranges'];
  engine: ModuleAddress;
  brakes: ModuleAddress;
  battery: Omit<RecordLocation, 'isRestorable'>;
}

function createBindings({ ranges, engine, brakes, battery }: SimulatedFamily): ProcedureBinding[] {
  const common = { ranges, evidence: { grade: 'reported', sources: [] } } as const;
  const routine = {
    ...common,
    kind: 'routine',
    statusCodes: { running: 1, succeeded: 2 },
  } as const;
  return [
    { ...routine, procedure: 'parkingBrakeOpen', address: brakes, routineId: 0xfe01 },
    { ...routine, procedure: 'parkingBrakeClose', address: brakes, routineId: 0xfe02 },
    {
      ...routine,
      procedure: 'dpfRegeneration',
      address: engine,
      routineId: 0xfe03,
      blockingFaultCodes: RESTRICTED_FILTER_CODES,
    },
    {
      ...common,
      kind: 'batteryWrite',
      procedure: 'batteryRegistration',
      address: battery.address,
      record: { ...battery, isRestorable: false, identityGuard: {}, length: { min: 12, max: 12 } },
      byteOffsets: { capacity: 0, technology: 1, serialNumber: 2 },
      technologyCodes: { flooded: 0, efb: 1, agm: 2 },
    },
  ];
}

/** The production bindings, and simulator-only ones for the procedures that have none. */
export const DEV_PROCEDURE_BINDINGS: readonly ProcedureBinding[] = [
  ...PROCEDURE_BINDINGS,
  ...createBindings({
    ranges: [{ platform: 'vagMqb' }],
    engine: VAG_ENGINE,
    brakes: VAG_BRAKES,
    battery: {
      id: 'simulator.vagBattery',
      moduleKind: 'body',
      address: VAG_BODY,
      protocol: { kind: 'vagUds', did: BATTERY_DID, loginCode: VAG_BODY_LOGIN_CODE },
    },
  }),
  ...createBindings({
    ranges: [{ platform: 'bmwF' }, { platform: 'bmwG' }],
    engine: BMW_ENGINE,
    brakes: BMW_BRAKES,
    battery: {
      id: 'simulator.bmwBattery',
      moduleKind: 'engine',
      address: BMW_ENGINE,
      protocol: { kind: 'uds', did: BATTERY_DID },
    },
  }),
];
