import { TrafficLog } from '@/lib/adapter/trafficLog';
import { decodeVin } from '@/lib/catalog/decodeVin';
import { normalizeModelName } from '@/lib/catalog/models';
import type { VehicleProfile } from '@/lib/catalog/vehicleProfile';
import { systemClock } from '@/lib/device/clock';
import { connectVehicle } from '@/lib/operations/connection/connectVehicle';

import type { ObdCommandContext } from './obdCommand';
import { type ObdArguments, parseArguments } from './parseArguments';
import { TcpTransport } from './tcpTransport';

type LinePrinter = ObdCommandContext['printLine'];

/** A model or year that the arguments leave out is taken from the VIN. */
function createProfile(
  { make, model, year }: ObdArguments['vehicle'],
  vin: string | null,
): VehicleProfile {
  const currentYear = new Date().getFullYear();
  const decodedVin = vin ? decodeVin(vin, currentYear) : null;
  return {
    make,
    model: normalizeModelName(make, model ?? decodedVin?.model ?? ''),
    year: year ?? decodedVin?.year ?? currentYear,
    fuel: null,
  };
}

async function runCommand(args: string[], printLine: LinePrinter): Promise<void> {
  const { command, options, address, vehicle } = parseArguments(args);
  const runPreparedCommand = command.prepareRun(options);
  const adapterId = `${address.host}:${address.port}`;
  const connection = await connectVehicle(
    { transport: new TcpTransport(address), clock: systemClock },
    {
      // Like Bluetooth Classic, TCP is a plain byte stream. The kind is not printed or stored.
      adapter: { id: adapterId, name: adapterId, transport: 'classic' },
      trafficLog: new TrafficLog(systemClock),
    },
  );
  try {
    await runPreparedCommand({
      connection,
      profile: createProfile(vehicle, connection.vin),
      printLine,
    });
  } finally {
    await connection.disconnect();
  }
}

/** Runs the command line `args` and resolves to the exit code. */
export async function runObd(args: string[], printLine: LinePrinter): Promise<number> {
  try {
    await runCommand(args, printLine);
    return 0;
  } catch (error) {
    const { code = 'internalError', message } = error as Error & { code?: string };
    printLine({ error: { code, message } });
    return 1;
  }
}
