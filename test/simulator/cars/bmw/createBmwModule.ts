// Addressing and layouts: the E90 and G31 logs of uholeschak/ediabaslib.
import type { CanAddress } from '../../bus/canFrame';
import { encodeInteger, encodeText, formatBytes } from '../../bytes';
import type { EcuDefinition, ServiceHandler } from '../../ecu/ecuDefinition';
import {
  createClearHandler,
  createFaultReader,
  createRecordReader,
  KWP_SERVICES,
} from '../../ecu/kwpServices';
import { OBD_SERVICES } from '../../ecu/obdServices';
import { encodeMakerFault, listMakerFaults, UDS_SERVICES } from '../../ecu/udsServices';
import { OBD_ONLY_ADDRESS } from '../carDefinition';

export interface BmwModule extends Partial<EcuDefinition> {
  name: string;
  address: number;
}

const TESTER_ID = 0x6f1;
const TESTER_ADDRESS = 0xf1;
const KWP_FUNCTIONAL_ADDRESS = 0xef;
const UDS_FUNCTIONAL_ADDRESS = 0xdf;

/** A 17-byte header, then synthetic hardware and software entries and the recorded coding entry. */
const SOFTWARE_VERSIONS = [
  '0101 0003 171109 00000000000000000000',
  '01 00001A2B 010200',
  '08 00002C4D 0A0105',
  '05 000022D3 0B0301',
].join('');

function createAddresses({ address, pids }: BmwModule, functionalAddress: number): CanAddress[] {
  const makerAddress = {
    request: { id: TESTER_ID, addressByte: address },
    response: { id: 0x600 + address, addressByte: TESTER_ADDRESS },
    functionalRequests: [{ id: TESTER_ID, addressByte: functionalAddress }],
  };
  return pids ? [makerAddress, OBD_ONLY_ADDRESS] : [makerAddress];
}

const readFaultDetails: ServiceHandler = (parameters, ecu) => {
  const fault = listMakerFaults(ecu).find(({ code }) => code === formatBytes(parameters));
  return fault ? `01 ${encodeMakerFault(fault)} ${fault.extendedData ?? ''}` : '00';
};

export function createKwpModule(module: BmwModule): EcuDefinition {
  return {
    addresses: createAddresses(module, KWP_FUNCTIONAL_ADDRESS),
    acceptsShortFrames: true,
    paddingByte: 0xff,
    ...module,
    services: {
      ...(module.pids && OBD_SERVICES),
      ...KWP_SERVICES,
      0x14: createClearHandler('FFFF'),
      0x17: readFaultDetails,
      0x18: createFaultReader('02FFFF'),
      0x22: createRecordReader((ecu) => ecu.dataIdentifiers),
      ...module.services,
    },
    identificationOptions: {
      0x80: `00 00 09 16 68 64 0F 08 08 D0 52 50 20 07 10 09 63 ${'00'.repeat(12)}`,
      ...module.identificationOptions,
    },
  };
}

export function createUdsModule(module: BmwModule): EcuDefinition {
  return {
    addresses: createAddresses(module, UDS_FUNCTIONAL_ADDRESS),
    services: { ...(module.pids && OBD_SERVICES), ...UDS_SERVICES },
    acceptsShortFrames: true,
    paddingByte: 0xff,
    ...module,
    dataIdentifiers: {
      0xf101: SOFTWARE_VERSIONS,
      0xf150: `0F 20 ${encodeInteger(module.address, 1)}`,
      0xf18b: '17 10 24',
      0xf18c: encodeText(`17297004${encodeInteger(module.address, 1)}`),
      ...module.dataIdentifiers,
    },
  };
}
