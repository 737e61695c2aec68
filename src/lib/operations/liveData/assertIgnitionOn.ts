import { LinkError } from '../../protocol/errors';
import type { ObdConnection } from '../connection/readPids';
import { detectIgnition } from '../connection/readVehicleState';

/** Tells a car that is switched off from one that lacks a parameter. */
export async function assertIgnitionOn(connection: ObdConnection): Promise<void> {
  if (!(await detectIgnition(connection)))
    throw new LinkError('ignitionOff', 'No module answers a read request');
}
