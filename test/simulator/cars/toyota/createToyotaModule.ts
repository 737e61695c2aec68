// Addresses, identification and DTC requests: commaai/opendbc, OBDb/Toyota and alrighdee/BETSY.
import { createCanAddress } from '../../bus/canFrame';
import type { CanAddress } from '../../bus/canFrame';
import { decodeInteger, encodeInteger, encodeText } from '../../bytes';
import type { EcuDefinition, ServiceHandler } from '../../ecu/ecuDefinition';
import { createClearHandler, KWP_SERVICES } from '../../ecu/kwpServices';
import { OBD_SERVICES } from '../../ecu/obdServices';
import { ResponseCode } from '../../ecu/responseCodes';
import { listMakerFaults, UDS_SERVICES } from '../../ecu/udsServices';
import { OBD_FUNCTIONAL_ID, OBD_ONLY_ADDRESS } from '../carDefinition';

interface ToyotaModule extends Partial<EcuDefinition> {
  name: string;
  /** A request identifier, or a one-byte sub-address behind 750. */
  address: number;
  partNumber: string;
}

interface KwpModule extends ToyotaModule {
  /** The parameters that service 13 accepts. A fault's `status` is the parameter that lists it. */
  faultLists?: readonly number[];
}

/** No capture shows `current` or `history`, the probable lists of chassis and body modules. */
export const FaultList = { powertrain: 0xb0, current: 0x81, history: 0x82 };

const isSubAddress = (address: number): boolean => address <= 0xff;

function createAddress(address: number, functionalIds: readonly number[] = []): CanAddress {
  if (!isSubAddress(address)) return createCanAddress(address, address + 8, functionalIds);
  return {
    request: { id: 0x750, addressByte: address },
    response: { id: 0x758, addressByte: address },
  };
}

function createCodeReader(faultLists: readonly number[]): ServiceHandler {
  return (parameters, ecu) => {
    const faultList = decodeInteger(parameters);
    if (!faultLists.includes(faultList)) return ResponseCode.subFunctionNotSupported;
    const faults = listMakerFaults(ecu).filter(({ status }) => status === faultList);
    return encodeInteger(faults.length, 1) + faults.map(({ code }) => code).join('');
  };
}

export function createKwpModule(module: KwpModule): EcuDefinition {
  const defaultLists = module.pids
    ? [FaultList.powertrain]
    : [FaultList.current, FaultList.history];
  const { address, partNumber, faultLists = defaultLists, ...rest } = module;
  const partNumberOption = isSubAddress(address) ? 0x81 : 0x01;
  return {
    addresses: [createAddress(address, module.pids ? [OBD_FUNCTIONAL_ID] : [])],
    identificationOptions: {
      0x8800: encodeInteger(partNumberOption, 1),
      [0x8800 + partNumberOption]: encodeText(partNumber, 16, '\0'),
    },
    ...rest,
    services: {
      ...(module.pids && OBD_SERVICES),
      ...KWP_SERVICES,
      0x04: createClearHandler(''),
      0x13: createCodeReader(faultLists),
      ...module.services,
    },
  };
}

export function createUdsModule({ address, partNumber, ...rest }: ToyotaModule): EcuDefinition {
  return {
    addresses: rest.pids ? [createAddress(address), OBD_ONLY_ADDRESS] : [createAddress(address)],
    services: { ...(rest.pids && OBD_SERVICES), ...UDS_SERVICES },
    ...rest,
    dataIdentifiers: { 0xf181: `01 ${encodeText(partNumber, 16, '\0')}`, ...rest.dataIdentifiers },
  };
}
