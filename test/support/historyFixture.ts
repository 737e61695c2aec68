import type { ProcedureCode } from '@/lib/catalog/procedures/procedureFlows';
import { listHistoryPage, type HistoryKind } from '@/lib/db/historyEntries';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';
import { readScanDetails } from '@/lib/operations/diagnostics/readScanDetails';
import { scanModules } from '@/lib/operations/diagnostics/scanModules';
import { readQuantities } from '@/lib/operations/liveData/readParameters';
import { appendSample, EMPTY_SERIES } from '@/lib/operations/liveData/sampleSeries';
import { saveSnapshot } from '@/lib/operations/liveData/saveSnapshot';
import { RunControl } from '@/lib/operations/procedures/runControl';
import { runProcedure } from '@/lib/operations/procedures/runProcedure';
import { checkUsedCar } from '@/lib/operations/usedCarReport/checkUsedCar';

import { DEV_PROCEDURE_BINDINGS } from '../../dev/fakeProcedureBindings';
import { prepareCoding, type CodingFixture } from './codingFixture';

const FIRST_ADDED_DTC = 4000;
const CONFIRMED_DTC_STATUS = 0x08;

/** Stores `faultCount` more faults in the engine, numbered from `FIRST_ADDED_DTC`. */
export function addEngineFaults({ car }: CodingFixture, faultCount: number) {
  for (let index = 0; index < faultCount; index++) {
    const code = (FIRST_ADDED_DTC + index).toString(16).padStart(6, '0');
    car.getEcu('engine').faults.push({ maker: { code, status: CONFIRMED_DTC_STATUS } });
  }
}

export async function recordScan({
  clock,
  context,
  vehicle,
  request: { connection },
}: CodingFixture) {
  const scan = await clock.runUntilSettled(scanModules(context, { connection, vehicle }));
  await clock.runUntilSettled(readScanDetails(context, { connection, vehicle }, scan));
}

export async function recordSnapshot({
  clock,
  context,
  request,
}: Pick<CodingFixture, 'clock' | 'context'> & { request: ConnectedVehicle }) {
  const readings = await clock.runUntilSettled(
    readQuantities(request, ['coolantTemperature', 'engineSpeed', 'batteryCharge', 'odometer']),
  );
  const timeMs = clock.getMonotonicTimeMs();
  const seriesById = Object.fromEntries(
    readings.map(({ id, value }) => [id, appendSample(EMPTY_SERIES, { timeMs, value })]),
  );
  return saveSnapshot(context, request.vehicle.id, readings, seriesById);
}

export function recordProcedure(
  { clock, context, request }: CodingFixture,
  procedure: ProcedureCode,
) {
  const control = new RunControl(clock);
  return clock.runUntilSettled(
    runProcedure(context, {
      ...request,
      procedure,
      control,
      bindings: DEV_PROCEDURE_BINDINGS,
      entitlement: { pro: true },
      confirmations: ['wheelsChocked'],
      input: {},
      onProgress: ({ stepId }) => control.confirmStep(stepId),
    }),
  );
}

export async function getLatestEntry(
  { database, vehicle }: Pick<CodingFixture, 'database' | 'vehicle'>,
  kind: HistoryKind,
) {
  const { entries } = await listHistoryPage(database, { vehicleId: vehicle.id, kind }, null);
  if (!entries[0]) throw new Error(`Vehicle ${vehicle.id} has no entry of kind ${kind}`);
  return entries[0];
}

const RECORDERS: Record<HistoryKind, (fixture: CodingFixture) => Promise<unknown>> = {
  usedCarCheck: ({ clock, context, vehicle, request: { connection } }) =>
    clock.runUntilSettled(checkUsedCar(context, { connection, vehicle })),
  procedure: (fixture) => recordProcedure(fixture, 'inspectionReset'),
  snapshot: recordSnapshot,
  write: (fixture) => fixture.runWrite('vagMqb.cluster.lapTimer', 'on'),
  scan: recordScan,
};

export const HISTORY_KINDS = Object.keys(RECORDERS) as HistoryKind[];

const RECORDING_INTERVAL_MS = 7 * 60_000;

/** A connected Golf on which the real operations have recorded an entry of every kind. */
export async function recordHistory(options?: Parameters<typeof prepareCoding>[0]) {
  const fixture = await prepareCoding(options);
  for (const kind of HISTORY_KINDS) {
    await fixture.clock.advanceTime(RECORDING_INTERVAL_MS);
    await RECORDERS[kind](fixture);
  }
  return fixture;
}
