import type { ObdCommand, ObdCommandContext } from './obdCommand';

function printConnection({ connection, printLine }: ObdCommandContext): void {
  const { adapter, protocol, vin, batteryVoltage } = connection;
  printLine({
    adapter: { kind: adapter.kind, firmware: adapter.firmware },
    protocol,
    vin,
    batteryVoltage,
  });
}

export const connectCommand: ObdCommand = { name: 'connect', prepareRun: () => printConnection };
