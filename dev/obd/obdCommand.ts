import type { VehicleProfile } from '@/lib/catalog/vehicles/vehicleProfile';
import type { VehicleConnection } from '@/lib/operations/connection/vehicleConnection';

export type OptionValues = Readonly<Partial<Record<string, string>>>;

export interface ObdCommandContext {
  connection: VehicleConnection;
  /** The make is `other`, which means generic OBD-II, without `--make`. */
  profile: VehicleProfile;
  /** Prints `line` as one line of JSON. */
  printLine: (line: object) => void;
}

export interface ObdCommand {
  name: string;
  /** The command's own options, each with a value, such as `ids` for `--ids`. */
  optionNames?: readonly string[];
  /** Checks `options` before anything is connected, and returns the function that does the work. */
  prepareRun(options: OptionValues): (context: ObdCommandContext) => Promise<void> | void;
}

export class InvalidArgumentsError extends Error {
  readonly code = 'invalidArguments';
}
