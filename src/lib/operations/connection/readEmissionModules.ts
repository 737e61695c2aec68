import type { AdapterDriver, EcuResponse } from '../../adapter/adapterDriver';
import { getEmissionModuleAddress } from '../../adapter/route';
import type { ModulePids } from '../../db/connectionCache';
import { decodeOptional, readOptional } from '../../protocol/errors';
import { decodeCurrentData, encodeCurrentDataRequest } from '../../protocol/obd/currentData';
import {
  decodeSupportedPids,
  isBitmapPid,
  LAST_BITMAP_PID,
  PIDS_PER_BITMAP,
} from '../../protocol/obd/supportedPids';
import { isCanProtocol, type ObdProtocol } from '../../protocol/obdProtocol';
import type { EmissionModule } from './vehicleConnection';

const BITMAP_ATTEMPT_COUNT = 2;

/** Leaves out modules that refused the request or sent a short bitmap. */
export function decodeBitmapResponses(
  responses: readonly EcuResponse[],
  bitmapPid: number,
): ModulePids[] {
  return responses.flatMap(({ sourceId, payload }) => {
    const supportedPids = decodeOptional(() =>
      decodeSupportedPids(decodeCurrentData(payload, bitmapPid), bitmapPid),
    );
    return supportedPids ? { sourceId, supportedPids } : [];
  });
}

/** The last PID of a bitmap announces the next bitmap. */
function getUnreadBitmapPid({ supportedPids }: ModulePids): number | null {
  const lastPid = Math.max(...supportedPids);
  return isBitmapPid(lastPid) ? lastPid : null;
}

export function isPidSupported(modules: readonly ModulePids[], pid: number): boolean {
  return modules.some(({ supportedPids }) => supportedPids.includes(pid));
}

/** The first module that supports `pid`, or else one whose bitmap for `pid` was not read. */
export function findPidSource(
  modules: readonly EmissionModule[],
  pid: number,
): EmissionModule | undefined {
  return (
    modules.find(({ supportedPids }) => supportedPids.includes(pid)) ??
    modules.find((module) => pid > (getUnreadBitmapPid(module) ?? Infinity))
  );
}

/** An empty bitmap ends the list, so the announcements that led to it are removed. */
function appendPids(supportedPids: readonly number[], addedPids: readonly number[]): number[] {
  if (addedPids.length > 0) return [...new Set([...supportedPids, ...addedPids])];
  const lastDataPid = Math.max(...supportedPids.filter((pid) => !isBitmapPid(pid)));
  return supportedPids.filter((pid) => pid <= lastDataPid);
}

async function appendBitmap(
  driver: AdapterDriver,
  modules: readonly ModulePids[],
  bitmapPid: number,
): Promise<ModulePids[]> {
  const responses = await readOptional(() =>
    driver.sendObdRequest(encodeCurrentDataRequest(bitmapPid)),
  );
  const bitmaps = decodeBitmapResponses(responses ?? [], bitmapPid);
  return modules.map(({ sourceId, supportedPids }) => {
    const addedPids = bitmaps.find((bitmap) => bitmap.sourceId === sourceId)?.supportedPids;
    return {
      sourceId,
      supportedPids: addedPids ? appendPids(supportedPids, addedPids) : supportedPids,
    };
  });
}

/**
 * Reads the bitmaps that `knownModules` announce but do not hold yet, so a complete cached list
 * costs no request. The engine has the lowest address and comes first.
 */
export async function readEmissionModules(
  driver: AdapterDriver,
  protocol: ObdProtocol,
  knownModules: readonly ModulePids[],
): Promise<EmissionModule[]> {
  let modules = knownModules;
  for (let pid = PIDS_PER_BITMAP; pid <= LAST_BITMAP_PID; pid += PIDS_PER_BITMAP) {
    for (let attempt = 0; attempt < BITMAP_ATTEMPT_COUNT; attempt += 1) {
      if (!modules.map(getUnreadBitmapPid).includes(pid)) break;
      modules = await appendBitmap(driver, modules, pid);
    }
  }
  return modules
    .map(({ sourceId, supportedPids }) => {
      const address = isCanProtocol(protocol) ? getEmissionModuleAddress(sourceId) : null;
      return { sourceId, address, supportedPids };
    })
    .sort((left, right) => left.sourceId - right.sourceId);
}
