import { createCanAddress } from '../../bus/canFrame';
import { encodeText, formatDigits } from '../../bytes';
import type { EcuDefinition } from '../../ecu/ecuDefinition';
import { OBD_SERVICES } from '../../ecu/obdServices';
import { EXTENDED_SESSION, UDS_SERVICES } from '../../ecu/udsServices';
import { OBD_FUNCTIONAL_ID } from '../carDefinition';

export interface VagModule extends Omit<EcuDefinition, 'addresses' | 'services' | 'writeRules'> {
  requestId: number;
  identity: [partNumber: string, softwareVersion: string, componentName: string];
  odx: [name: string, version: string];
  vin?: string;
  /** Data identifier 0600. */
  coding?: string;
  /** Writable data identifiers other than the coding. */
  adaptations?: readonly number[];
  requiresLogin?: boolean;
}

const VAG_FUNCTIONAL_ID = 0x700;
const CODING_IDENTIFIER = 0x0600;

/** Addressing and identification as in the Golf 7 trace of uholeschak/ediabaslib. */
export function createVagModule(module: VagModule): EcuDefinition {
  const {
    requestId,
    identity,
    odx,
    vin,
    coding,
    adaptations = [],
    requiresLogin,
    ...rest
  } = module;
  const [partNumber, softwareVersion, componentName] = identity;
  const address = module.pids
    ? createCanAddress(requestId, requestId + 8, [VAG_FUNCTIONAL_ID, OBD_FUNCTIONAL_ID])
    : createCanAddress(requestId, requestId + 0x6a, [VAG_FUNCTIONAL_ID]);
  return {
    addresses: [address],
    services: module.pids ? { ...OBD_SERVICES, ...UDS_SERVICES } : UDS_SERVICES,
    maxIdentifierCount: 5,
    paddingByte: 0xaa,
    flowControl: { blockSize: 15, separationTimeMs: 5 },
    writeRules: {
      identifiers: coding ? [CODING_IDENTIFIER, ...adaptations] : adaptations,
      session: EXTENDED_SESSION,
      requiresLogin,
      requiresWorkshopCode: true,
    },
    ...rest,
    dataIdentifiers: {
      0xf187: encodeText(partNumber, 11),
      0xf189: encodeText(softwareVersion),
      0xf191: encodeText(partNumber, 11),
      0xf197: encodeText(componentName, 13),
      0xf19e: encodeText(`${odx[0]}\0`),
      0xf1a2: encodeText(odx[1]),
      0xf1a3: encodeText('H12'),
      0xf1a5: '00 06 40 16 05 4D',
      ...(!module.pids && { 0xf18c: encodeText(`00000001840${formatDigits(requestId, 3)}`) }),
      ...(vin && { 0xf190: encodeText(vin) }),
      ...(coding && { [CODING_IDENTIFIER]: coding }),
      ...module.dataIdentifiers,
    },
  };
}
