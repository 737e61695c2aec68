import { readOptional } from '../../protocol/errors';
import { decodeCurrentData, encodeCurrentDataRequest } from '../../protocol/obd/currentData';
import { findPidSource } from './readEmissionModules';
import type { VehicleConnection } from './vehicleConnection';

export type ObdConnection = Pick<VehicleConnection, 'driver' | 'emissionModules'>;

async function readPid(
  { driver, emissionModules }: ObdConnection,
  pid: number,
): Promise<Uint8Array | null> {
  const source = findPidSource(emissionModules, pid);
  if (!source) return null;
  const responses = await driver.sendObdRequest(encodeCurrentDataRequest(pid));
  const response = responses.find(({ sourceId }) => sourceId === source.sourceId);
  return response ? decodeCurrentData(response.payload, pid) : null;
}

/**
 * Reads each mode 01 PID once, from the first module that supports it, and returns the data bytes
 * by PID. A PID that is unsupported, refused or unanswered is absent.
 */
export async function readPids(
  connection: ObdConnection,
  pids: readonly number[],
): Promise<Map<number, Uint8Array>> {
  const dataByPid = new Map<number, Uint8Array>();
  for (const pid of pids) {
    const data = await readOptional(() => readPid(connection, pid));
    if (data) dataByPid.set(pid, data);
  }
  return dataByPid;
}
