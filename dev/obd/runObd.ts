import { TrafficLog } from '@/lib/adapter/trafficLog';
import { systemClock } from '@/lib/device/clock';
import { connectVehicle } from '@/lib/operations/connection/connectVehicle';

import { createProfile } from './createProfile';
import type { ObdCommandContext } from './obdCommand';
import { parseArguments } from './parseArguments';
import { TcpTransport } from './tcpTransport';

type LinePrinter = ObdCommandContext['printLine'];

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
