// Sessions, identification and DTC services: NilsonStroeder/openscan-obd,
// balrog-kun/nissan-qashqai-can-info and AshMartian/HappyLeaf. Part numbers are synthetic.
import { createCanAddress } from '../../bus/canFrame';
import { encodeText } from '../../bytes';
import type { EcuDefinition, ServiceHandler, ServiceTable } from '../../ecu/ecuDefinition';
import {
  createClearHandler,
  createFaultReader,
  KWP_DEFAULT_SESSION,
  KWP_SERVICES,
} from '../../ecu/kwpServices';
import { OBD_SERVICES } from '../../ecu/obdServices';
import { UDS_SERVICES } from '../../ecu/udsServices';
import { create29BitAddress, OBD_FUNCTIONAL_ID } from '../carDefinition';

interface NissanModule extends Partial<EcuDefinition> {
  name: string;
  /** The request identifier or, for a 29-bit module, its one-byte address. */
  address: number;
  /** The default is the request identifier plus 20, or plus 8 for an emission ECU. */
  responseId?: number;
  partNumber: string;
}

const MAKER_SESSION = 0xc0;
const NOT_SUPPORTED_IN_SESSION = 0x80;
const IDENTIFICATION_TAIL = '45 44 03 17 00 05 03 68 01 11 00 00 00 00 00 00 00 00 80';

export function requireMakerSession(handler: ServiceHandler): ServiceHandler {
  return (parameters, ecu) =>
    ecu.session.id === MAKER_SESSION ? handler(parameters, ecu) : NOT_SUPPORTED_IN_SESSION;
}

function create11BitModule(module: NissanModule, faultServices: ServiceTable): EcuDefinition {
  const { address, responseId = address + (module.pids ? 8 : 0x20), partNumber, ...rest } = module;
  return {
    addresses: [createCanAddress(address, responseId, module.pids ? [OBD_FUNCTIONAL_ID] : [])],
    sessions: [KWP_DEFAULT_SESSION, MAKER_SESSION],
    paddingByte: 0xff,
    ...rest,
    services: {
      ...(module.pids && OBD_SERVICES),
      0x10: KWP_SERVICES[0x10],
      0x21: requireMakerSession(KWP_SERVICES[0x21]),
      0x22: UDS_SERVICES[0x22],
      0x3e: KWP_SERVICES[0x3e],
      ...faultServices,
      ...module.services,
    },
    localIdentifiers: {
      0x83: encodeText(partNumber.slice(-5)) + IDENTIFICATION_TAIL,
      ...module.localIdentifiers,
    },
  };
}

export function createService17Module(module: NissanModule): EcuDefinition {
  return create11BitModule(module, {
    0x14: requireMakerSession(createClearHandler('FF00')),
    0x17: requireMakerSession(createFaultReader('FF00')),
  });
}

export function createService19Module(module: NissanModule): EcuDefinition {
  return create11BitModule(module, { 0x14: UDS_SERVICES[0x14], 0x19: UDS_SERVICES[0x19] });
}

export function create29BitModule({ address, partNumber, ...rest }: NissanModule): EcuDefinition {
  return {
    ...rest,
    addresses: [create29BitAddress(address)],
    services: { ...(rest.pids && OBD_SERVICES), ...UDS_SERVICES },
    dataIdentifiers: { 0xf188: encodeText(partNumber), ...rest.dataIdentifiers },
  };
}
