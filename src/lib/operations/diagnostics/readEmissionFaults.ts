import type { EcuResponse } from '../../adapter/adapterDriver';
import type { Fault } from '../../db/faults';
import type { FaultStatus } from '../../protocol/dtcStatus';
import { decodeOptional, readOptional } from '../../protocol/errors';
import { decodeCurrentData, encodeCurrentDataRequest } from '../../protocol/obd/currentData';
import { decodeReadiness, READINESS_PID, type Readiness } from '../../protocol/obd/readiness';
import {
  decodeTroubleCodes,
  encodeTroubleCodesRequest,
  type TroubleCodeList,
} from '../../protocol/obd/troubleCodes';
import { isCanProtocol, type ObdProtocol } from '../../protocol/obdProtocol';
import type { VehicleConnection } from '../connection/vehicleConnection';
import { createFault } from './createFault';
import { selectPositivePayloads } from './emissionRequests';

const CODE_LISTS: readonly TroubleCodeList[] = ['confirmed', 'pending', 'permanent'];

export interface EmissionReport {
  readiness: Readiness | null;
  /** Null when the codes of the module were not read. */
  faults: Fault[] | null;
}

type CodeResponses = Record<TroubleCodeList, EcuResponse[]>;

/** A confirmed code that is also pending has failed again in the current or the last drive. */
function selectStatus(obdLists: readonly TroubleCodeList[]): FaultStatus {
  if (!obdLists.includes('pending')) return 'stored';
  return obdLists.includes('confirmed') ? 'active' : 'pending';
}

function decodeFaults(responses: CodeResponses, sourceId: number, protocol: ObdProtocol): Fault[] {
  const listsByCode = new Map<string, TroubleCodeList[]>();
  for (const list of CODE_LISTS) {
    const payloads = selectPositivePayloads(responses[list], sourceId);
    for (const code of new Set(decodeTroubleCodes(payloads, list, protocol))) {
      listsByCode.set(code, [...(listsByCode.get(code) ?? []), list]);
    }
  }
  return [...listsByCode].map(([code, obdLists]) =>
    createFault({
      code,
      numbering: 'sae',
      failureType: null,
      status: selectStatus(obdLists),
      isStatusReported: true,
      isLampRequested: false,
      obdLists,
    }),
  );
}

function sendToEmissionModules(
  { driver, emissionModules }: VehicleConnection,
  request: Uint8Array,
): Promise<EcuResponse[]> {
  const expectedSourceIds = emissionModules.map(({ sourceId }) => sourceId);
  return driver.sendObdRequest(request, { expectedSourceIds });
}

/** On CAN every module must answer modes 03 and 07, so a missing response is requested again. */
async function requestCodeList(
  connection: VehicleConnection,
  list: TroubleCodeList,
): Promise<EcuResponse[]> {
  const request = encodeTroubleCodesRequest(list);
  const responses = await sendToEmissionModules(connection, request);
  const isMissing = ({ sourceId }: { sourceId: number }): boolean =>
    responses.every((response) => response.sourceId !== sourceId);
  const isMandatory = list !== 'permanent' && isCanProtocol(connection.protocol);
  if (!isMandatory || !connection.emissionModules.some(isMissing)) return responses;
  return [...responses, ...(await sendToEmissionModules(connection, request)).filter(isMissing)];
}

async function requestCodeLists(connection: VehicleConnection): Promise<CodeResponses> {
  return {
    confirmed: await requestCodeList(connection, 'confirmed'),
    pending: await requestCodeList(connection, 'pending'),
    permanent: await requestCodeList(connection, 'permanent'),
  };
}

/** Reads the lamp state and monitors of each emission module. The key is its `sourceId`. */
export async function readReadiness(
  connection: VehicleConnection,
): Promise<Map<number, Readiness>> {
  const responses = await readOptional(() =>
    sendToEmissionModules(connection, encodeCurrentDataRequest(READINESS_PID)),
  );
  const readinessBySourceId = new Map<number, Readiness>();
  for (const { sourceId, payload } of responses ?? []) {
    const readiness = decodeOptional(() =>
      decodeReadiness(decodeCurrentData(payload, READINESS_PID)),
    );
    if (readiness) readinessBySourceId.set(sourceId, readiness);
  }
  return readinessBySourceId;
}

/** Reads the codes and readiness of all emission modules at once. The key is their `sourceId`. */
export async function readEmissionFaults(
  connection: VehicleConnection,
): Promise<Map<number, EmissionReport>> {
  const codeResponses = await readOptional(() => requestCodeLists(connection));
  const readinessBySourceId = await readReadiness(connection);

  function createReport(sourceId: number): EmissionReport {
    const readiness = readinessBySourceId.get(sourceId) ?? null;
    if (!codeResponses) return { readiness, faults: null };

    // Some K-line and J1850 modules do not answer mode 03 when they have no code.
    const isRead =
      selectPositivePayloads(codeResponses.confirmed, sourceId).length > 0 ||
      readiness?.confirmedCodeCount === 0;
    const faults = decodeOptional(() => decodeFaults(codeResponses, sourceId, connection.protocol));
    return { readiness, faults: isRead ? faults : null };
  }

  return new Map(
    connection.emissionModules.map(({ sourceId }) => [sourceId, createReport(sourceId)]),
  );
}
