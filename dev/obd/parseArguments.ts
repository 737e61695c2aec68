import { parseArgs } from 'node:util';

import { MAKE_CODES, type MakeCode } from '@/lib/catalog/vehicles/makes';
import type { VehicleProfile } from '@/lib/catalog/vehicles/vehicleProfile';
import { normalizeSearchText } from '@/lib/i18n/normalizeSearchText';

import { OBD_COMMANDS } from './commands';
import { InvalidArgumentsError, type ObdCommand, type OptionValues } from './obdCommand';
import type { TcpAddress } from './tcpTransport';

const COMMON_OPTION_NAMES = ['tcp', 'make', 'model', 'year'];
const MAKE_ABBREVIATIONS = new Map<string, MakeCode>([['vw', 'volkswagen']]);
const MAX_PORT = 65_535;

export interface ObdArguments {
  command: ObdCommand;
  options: OptionValues;
  address: TcpAddress;
  vehicle: Pick<VehicleProfile, 'make'> & Partial<Pick<VehicleProfile, 'model' | 'year'>>;
}

function splitArguments(args: string[]): { positionals: string[]; values: OptionValues } {
  const names = [
    ...COMMON_OPTION_NAMES,
    ...OBD_COMMANDS.flatMap(({ optionNames }) => optionNames ?? []),
  ];
  const options = Object.fromEntries(names.map((name) => [name, { type: 'string' } as const]));
  try {
    return parseArgs({ args, options, allowPositionals: true });
  } catch (cause) {
    throw new InvalidArgumentsError((cause as Error).message, { cause });
  }
}

function getCommand(name: string): ObdCommand {
  const command = OBD_COMMANDS.find((candidate) => candidate.name === name);
  if (command) return command;
  const names = OBD_COMMANDS.map((candidate) => candidate.name).join(', ');
  throw new InvalidArgumentsError(`Command "${name}" is not one of: ${names}`);
}

function parseAddress(text = ''): TcpAddress {
  const [, host, portDigits] = /^\[?(.+?)\]?:(\d+)$/.exec(text.trim()) ?? [];
  const port = Number(portDigits);
  if (host && port >= 1 && port <= MAX_PORT) return { host, port };
  throw new InvalidArgumentsError(`--tcp "${text}" is not HOST:PORT`);
}

function parseMake(text = 'other'): MakeCode {
  const name = normalizeSearchText(text);
  const make = MAKE_ABBREVIATIONS.get(name) ?? MAKE_CODES.find((code) => code === name);
  if (make) return make;
  throw new InvalidArgumentsError(`--make "${text}" is not one of: ${MAKE_CODES.join(', ')}`);
}

function parseYear(text: string | undefined): number | undefined {
  if (text === undefined) return undefined;
  if (/^(19|20)\d\d$/.test(text.trim())) return Number(text);
  throw new InvalidArgumentsError(`--year "${text}" is not a four-digit year`);
}

/** Throws `InvalidArgumentsError`, which names the offending argument. */
export function parseArguments(args: string[]): ObdArguments {
  const { positionals, values: options } = splitArguments(args);
  const command = getCommand(positionals.join(' '));
  const allowedNames = [...COMMON_OPTION_NAMES, ...(command.optionNames ?? [])];
  const unknownName = Object.keys(options).find((name) => !allowedNames.includes(name));
  if (unknownName) {
    throw new InvalidArgumentsError(`Command "${command.name}" has no option --${unknownName}`);
  }
  const vehicle = {
    make: parseMake(options.make),
    model: options.model,
    year: parseYear(options.year),
  };
  return { command, options, address: parseAddress(options.tcp), vehicle };
}
