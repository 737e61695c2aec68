import { runObd } from '../../../dev/obd/runObd';
import type { SimulatorServer } from '../../simulator/tcpServer';

/** Runs the command line `args` against the adapter on the loopback `port`. */
export async function runObdCommand(port: number, args: readonly string[]) {
  const lines: object[] = [];
  const exitCode = await runObd([...args, '--tcp', `127.0.0.1:${port}`], (line) =>
    lines.push(line),
  );
  return { exitCode, lines };
}

/** Closes `server` when the command has ended. */
export function runCommandOnSimulator(server: SimulatorServer, args: readonly string[]) {
  return runObdCommand(server.port, args).finally(() => server.close());
}
