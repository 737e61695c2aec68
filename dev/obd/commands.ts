import { checkUsedCarCommand } from './checkUsedCarCommand';
import { connectCommand } from './connectCommand';
import type { ObdCommand } from './obdCommand';
import { scanCommand } from './scanCommand';
import { pollParametersCommand, readParametersCommand } from './parameterCommands';

export const OBD_COMMANDS: readonly ObdCommand[] = [
  connectCommand,
  scanCommand,
  readParametersCommand,
  pollParametersCommand,
  checkUsedCarCommand,
];
