import type { AdapterDriver } from '../../adapter/adapterDriver';
import type { FaultDetailSource } from '../../catalog/diagnostics/diagnosticProfile';
import { getDiagnosticProfile } from '../../catalog/diagnostics/getDiagnosticProfile';
import {
  FREEZE_FRAME_FIELDS,
  PID_MIRROR_BASE_DID,
  SNAPSHOT_DATA_LENGTHS,
  SNAPSHOT_MILEAGE_DIDS,
  SNAPSHOT_MILEAGE_LENGTH,
} from '../../catalog/obd/freezeFrameFields';
import type { Fault, FreezeFrame, FreezeFrameValue } from '../../db/faults';
import type { ScanModule } from '../../db/scans';
import { readUnsigned } from '../../protocol/bytes';
import { readOptional } from '../../protocol/errors';
import {
  decodeReadDtcEnvironment,
  encodeReadDtcEnvironment,
} from '../../protocol/kwp/readStatusOfDtcs';
import {
  decodeBmwDieselEnvironment,
  decodeBmwExtendedData,
  decodeVagExtendedData,
} from '../../protocol/maker/faultOccurrence';
import {
  decodeFreezeFrameCode,
  decodeFreezeFrameData,
  encodeFreezeFrameRequest,
  FREEZE_FRAME_CODE_PID,
} from '../../protocol/obd/freezeFrameData';
import { decodeSignal } from '../../protocol/signal';
import {
  decodeReadDtcDetail,
  decodeSnapshotRecord,
  encodeReadDtcDetail,
  type DtcDetail,
  type DtcDetailReport,
} from '../../protocol/uds/readDtcInformation';
import type { ConnectedCar } from '../connection/connectedCar';
import type { EmissionModule } from '../connection/vehicleConnection';
import { createModuleChannel, sendReadRequest, type ModuleChannel } from './moduleChannel';
import { findFaultProtocol } from './moduleReader';
import { sendEmissionRequest } from './emissionRequests';

/** Toyota hybrids leave frame 0 empty and use frame 1. */
const FRAME_NUMBERS = [0, 1];
const MILEAGE_UNAVAILABLE = 0xffffff;

type DetailReader = (channel: ModuleChannel, dtcNumber: number) => Promise<Partial<FreezeFrame>>;

export async function readDtcDetail(
  channel: ModuleChannel,
  report: DtcDetailReport,
  dtcNumber: number,
): Promise<DtcDetail> {
  const response = await sendReadRequest(channel, encodeReadDtcDetail(report, dtcNumber));
  return decodeReadDtcDetail(response, report, dtcNumber);
}

function decodeValues(
  getPidData: (pid: number) => Uint8Array | null | undefined,
): FreezeFrameValue[] {
  return FREEZE_FRAME_FIELDS.flatMap(({ id, pid, unit, signal }) => {
    const data = getPidData(pid);
    const signalValue = data && decodeSignal(signal, data);
    return signalValue ? { id, unit, value: signalValue.value } : [];
  });
}

export function decodeSnapshot(recordBytes: Uint8Array): FreezeFrame {
  const dataByDid = decodeSnapshotRecord(recordBytes, SNAPSHOT_DATA_LENGTHS);
  const mileageKm = SNAPSHOT_MILEAGE_DIDS.flatMap((did) => dataByDid.get(did) ?? [])
    .map((data) => readUnsigned(data, 0, SNAPSHOT_MILEAGE_LENGTH))
    .find((value) => value !== MILEAGE_UNAVAILABLE);
  return { mileageKm, values: decodeValues((pid) => dataByDid.get(PID_MIRROR_BASE_DID + pid)) };
}

function createUdsReader(
  report: DtcDetailReport,
  decode: (recordBytes: Uint8Array) => Partial<FreezeFrame>,
): DetailReader {
  return async (channel, dtcNumber) =>
    decode((await readDtcDetail(channel, report, dtcNumber)).recordBytes);
}

const DETAIL_READERS: Record<FaultDetailSource, DetailReader> = {
  snapshot: createUdsReader('snapshot', decodeSnapshot),
  vagExtendedData: createUdsReader('extendedData', decodeVagExtendedData),
  bmwExtendedData: createUdsReader('extendedData', decodeBmwExtendedData),
  async bmwDieselEnvironment(channel, dtcNumber) {
    const response = await sendReadRequest(channel, encodeReadDtcEnvironment(dtcNumber));
    return decodeBmwDieselEnvironment(decodeReadDtcEnvironment(response, dtcNumber));
  },
};

/** Reads the mileage, date, count and values that the manufacturer's memory holds for `fault`. */
export async function readMakerFreezeFrame(
  car: ConnectedCar,
  module: ScanModule,
  fault: Fault,
): Promise<FreezeFrame> {
  let freezeFrame: FreezeFrame = { values: [] };
  if (!module.canAddress || !fault.makerRecord) return freezeFrame;
  const { dtcNumber } = fault.makerRecord;
  const profile = getDiagnosticProfile(car.vehicle);
  const channel = createModuleChannel(car, module.canAddress);
  const isDieselEngine = module.kind === 'engine' && car.vehicle.fuel === 'diesel';
  for (const source of findFaultProtocol(profile, module)?.detailSources ?? []) {
    if (source === 'bmwDieselEnvironment' && !isDieselEngine) continue;
    const details = await readOptional(() => DETAIL_READERS[source](channel, dtcNumber));
    freezeFrame = { ...freezeFrame, ...details };
  }
  return freezeFrame;
}

/** Reads the mode 02 frames of one module. The key is the code that caused the frame. */
async function readObdFreezeFrames(
  driver: AdapterDriver,
  { sourceId, supportedPids }: EmissionModule,
): Promise<Map<string, FreezeFrameValue[]>> {
  const valuesByCode = new Map<string, FreezeFrameValue[]>();
  for (const frameNumber of FRAME_NUMBERS) {
    const readPid = async (pid: number): Promise<Uint8Array> => {
      const request = encodeFreezeFrameRequest(pid, frameNumber);
      const [response] = await sendEmissionRequest(driver, sourceId, request);
      return decodeFreezeFrameData(response, pid, frameNumber);
    };
    const code = await readOptional(async () =>
      decodeFreezeFrameCode(await readPid(FREEZE_FRAME_CODE_PID)),
    );
    if (code === null || valuesByCode.has(code)) continue;

    const dataByPid = new Map<number, Uint8Array | null>();
    for (const { pid, fullScalePid } of FREEZE_FRAME_FIELDS) {
      // Such a module can use its own scale, which the frame does not hold.
      if (fullScalePid !== undefined && supportedPids.includes(fullScalePid)) continue;
      if (supportedPids.includes(pid)) dataByPid.set(pid, await readOptional(() => readPid(pid)));
    }
    valuesByCode.set(
      code,
      decodeValues((pid) => dataByPid.get(pid)),
    );
  }
  return valuesByCode;
}

function isEmptyFrame({ values, mileageKm, occurrenceCount, localDateTime }: FreezeFrame): boolean {
  return values.length === 0 && (mileageKm ?? occurrenceCount ?? localDateTime) === undefined;
}

/** Resolves to `module` with a freeze frame on each present fault for which the car has one. */
export async function readFreezeFrames(car: ConnectedCar, module: ScanModule): Promise<ScanModule> {
  const isMissingFrame = (fault: Fault): boolean => !fault.freezeFrame && fault.clearedAt === null;
  const { driver, emissionModules } = car.connection;
  const emissionModule = emissionModules.find(
    ({ sourceId }) => sourceId === module.emissionSourceId,
  );
  const valuesByCode =
    emissionModule && module.faults.some(isMissingFrame)
      ? await readObdFreezeFrames(driver, emissionModule)
      : undefined;

  const faults: Fault[] = [];
  for (const fault of module.faults) {
    if (!isMissingFrame(fault)) {
      faults.push(fault);
      continue;
    }
    const makerFrame = await readMakerFreezeFrame(car, module, fault);
    const frame = { ...makerFrame, values: valuesByCode?.get(fault.code) ?? makerFrame.values };
    faults.push({ ...fault, freezeFrame: isEmptyFrame(frame) ? null : frame });
  }
  return { ...module, faults };
}
