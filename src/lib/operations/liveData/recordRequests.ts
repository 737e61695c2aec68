import { is29BitId } from '../../adapter/route';
import type { RecordService } from '../../catalog/liveData/parameterDefinition';
import type { ModuleLocation } from '../../db/modules';
import { groupBy } from '../../groupBy';
import {
  decodeReadDataByLocalIdentifier,
  encodeReadDataByLocalIdentifier,
} from '../../protocol/kwp/readDataByLocalIdentifier';
import { decodeMeasurement, encodeMeasurementRequest } from '../../protocol/maker/measurementBlock';
import {
  decodeCurrentData,
  decodeCurrentDataRecords,
  encodeCurrentDataRequest,
  MAX_PIDS_PER_REQUEST,
} from '../../protocol/obd/currentData';
import {
  decodeReadDataByIdentifier,
  decodeReadDataByIdentifiers,
  encodeReadDataByIdentifier,
} from '../../protocol/uds/readDataByIdentifier';
import type { LiveParameter } from './liveParameter';

/** More would not fit one CAN frame. */
const MAX_DIDS_PER_REQUEST = 3;

/** One record of one module, and the parameters that are decoded from it. */
export interface RecordRequest {
  module: ModuleLocation;
  service: RecordService;
  identifier: number;
  parameters: readonly LiveParameter[];
  /** The length that the catalog expects, or null when it allows several. */
  recordLength: number | null;
}

interface RecordCodec {
  encode: (...identifiers: [number, ...number[]]) => Uint8Array;
  decode: (response: Uint8Array, identifier: number) => Uint8Array;
  /** The bytes that precede each record in a response. */
  echoLength: number;
  batching?: {
    maxSize: number;
    decode: (response: Uint8Array, lengths: ReadonlyMap<number, number>) => Map<number, Uint8Array>;
  };
}

export const RECORD_CODECS: Readonly<Record<Exclude<RecordService, 'faultSummary'>, RecordCodec>> =
  {
    pid: {
      encode: encodeCurrentDataRequest,
      decode: decodeCurrentData,
      echoLength: 1,
      batching: { maxSize: MAX_PIDS_PER_REQUEST, decode: decodeCurrentDataRecords },
    },
    did: {
      encode: encodeReadDataByIdentifier,
      decode: decodeReadDataByIdentifier,
      echoLength: 2,
      batching: { maxSize: MAX_DIDS_PER_REQUEST, decode: decodeReadDataByIdentifiers },
    },
    localId: {
      encode: encodeReadDataByLocalIdentifier,
      decode: decodeReadDataByLocalIdentifier,
      echoLength: 1,
    },
    measurement: { encode: encodeMeasurementRequest, decode: decodeMeasurement, echoLength: 1 },
  };

/** Equal for the requests that one service of one module answers. */
export function getServiceKey({
  module,
  service,
}: Pick<RecordRequest, 'module' | 'service'>): string {
  return `${module.address} ${service}`;
}

/** A change of identifier size or to extended addressing costs several adapter commands. */
function getAddressingMode({ module: { canAddress } }: LiveParameter): string {
  if (canAddress?.extendedAddress) return 'extended';
  return is29BitId(canAddress?.requestId ?? 0) ? '29Bit' : '11Bit';
}

/** One request for each record, ordered so that the adapter is set up once for each module. */
export function listRecordRequests(parameters: readonly LiveParameter[]): RecordRequest[] {
  const parametersByAddressing = groupBy(parameters, getAddressingMode).flat();
  const parametersByModule = groupBy(parametersByAddressing, ({ module }) => module.address).flat();
  const records = groupBy(
    parametersByModule,
    (parameter) => `${getServiceKey(parameter)} ${parameter.identifier}`,
  );
  return records.map((recordParameters) => {
    const { module, service, identifier } = recordParameters[0];
    const layouts = recordParameters.flatMap((parameter) => parameter.layouts);
    const lengths = [...new Set(layouts.flatMap((layout) => layout.lengths))];
    const recordLength = lengths.length > 1 ? null : (lengths[0] ?? null);
    return { module, service, identifier, parameters: recordParameters, recordLength };
  });
}
