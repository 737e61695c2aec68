import { getDiagnosticProfile } from '../../catalog/diagnostics/getDiagnosticProfile';
import type { ModuleLocation } from '../../db/modules';
import { NoResponseError } from '../../protocol/errors';
import type { ConnectedCar } from '../connection/connectedCar';
import { createModuleChannel } from '../diagnostics/moduleChannel';
import { readMakerFaults } from '../diagnostics/readMakerFaults';

const MAX_FAULT_COUNT = 0xff;
const LAMP_OFF = 0;
const LAMP_ON = 1;

/**
 * Resolves to the record of the `faultSummary` service. The lamp byte is absent when there are
 * faults but none requests the lamp, because many modules never set that status bit.
 */
export async function readFaultSummary(
  car: ConnectedCar,
  { address, canAddress }: ModuleLocation,
): Promise<Uint8Array> {
  const { faultProtocols } = getDiagnosticProfile(car.vehicle);
  const report =
    canAddress &&
    (await readMakerFaults(createModuleChannel(car, canAddress), faultProtocols, {
      isExhaustive: false,
    }));
  if (!report || report.readFailure) {
    throw new NoResponseError(`Module ${address} sent no fault list`);
  }

  const faultCount = Math.min(report.faults.length, MAX_FAULT_COUNT);
  if (report.faults.some(({ isLampRequested }) => isLampRequested)) {
    return Uint8Array.of(faultCount, LAMP_ON);
  }
  return faultCount === 0 ? Uint8Array.of(faultCount, LAMP_OFF) : Uint8Array.of(faultCount);
}
