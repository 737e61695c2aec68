import { connectCommand } from './connectCommand';
import type { ObdCommand } from './obdCommand';

export const OBD_COMMANDS: readonly ObdCommand[] = [connectCommand];
