import { connectCommand } from './connectCommand';
import type { ObdCommand } from './obdCommand';
import { scanCommand } from './scanCommand';

export const OBD_COMMANDS: readonly ObdCommand[] = [connectCommand, scanCommand];
