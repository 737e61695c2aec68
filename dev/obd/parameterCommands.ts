import { getDiagnosticProfile } from '@/lib/catalog/diagnostics/getDiagnosticProfile';
import type { VehicleProfile } from '@/lib/catalog/vehicles/vehicleProfile';
import type { LiveParameter } from '@/lib/operations/liveData/liveParameter';
import {
  MAX_POLLED_PARAMETER_COUNT,
  pollParameters,
} from '@/lib/operations/liveData/pollParameters';
import { readParameters } from '@/lib/operations/liveData/readParameters';
import { RECORD_CODECS } from '@/lib/operations/liveData/recordRequests';
import { resolveParameters } from '@/lib/operations/liveData/resolveParameters';
import { formatHex } from '@/lib/protocol/hex';
import { encodeReadDtcsByStatusMask } from '@/lib/protocol/uds/readDtcInformation';
import { parseDecimal } from '@/lib/i18n/parseDecimal';

import { InvalidArgumentsError, type ObdCommand, type ObdCommandContext } from './obdCommand';

const MAX_DURATION_SECONDS = 24 * 60 * 60;

/** For a fault summary it is the UDS request, which is the first that the module is sent. */
function encodeRequest(
  { service, identifier }: LiveParameter,
  profile: VehicleProfile,
): Uint8Array {
  if (service !== 'faultSummary') return RECORD_CODECS[service].encode(identifier);
  const [protocol] = getDiagnosticProfile(profile).faultProtocols;
  return encodeReadDtcsByStatusMask(protocol?.readParameters[0] ?? []);
}

async function printParameters({
  connection,
  profile,
  printLine,
}: ObdCommandContext): Promise<void> {
  const car = { connection, vehicle: profile };
  const parameters = await resolveParameters(car);
  for (const reading of await readParameters(car, parameters, { isExhaustive: true })) {
    const { id, group, unit, value, quantity, module } = reading;
    const requestHex = formatHex(encodeRequest(reading, profile));
    printLine({ id, group, unit, requestHex, value, quantity, address: module.address });
  }
}

/** Returns the identifiers in lower case. */
function parseIds(text = ''): string[] {
  const ids = [...new Set(text.toLowerCase().split(/[\s,]+/))].filter((id) => id !== '');
  if (ids.length >= 1 && ids.length <= MAX_POLLED_PARAMETER_COUNT) return ids;
  throw new InvalidArgumentsError(
    `--ids has ${ids.length} identifiers; expected 1 to ${MAX_POLLED_PARAMETER_COUNT}`,
  );
}

function parseDurationMs(text = ''): number {
  const seconds = parseDecimal(text) ?? 0;
  if (seconds > 0 && seconds <= MAX_DURATION_SECONDS) return seconds * 1000;
  throw new InvalidArgumentsError(
    `--duration "${text}" is not a number of seconds above 0 and up to ${MAX_DURATION_SECONDS}`,
  );
}

async function printSamples(
  { connection, profile, printLine }: ObdCommandContext,
  ids: readonly string[],
  durationMs: number,
): Promise<void> {
  const car = { connection, vehicle: profile };
  const parameters = await resolveParameters(car, ({ id }) => ids.includes(id.toLowerCase()));
  const unknownId = ids.find((id) =>
    parameters.every((parameter) => parameter.id.toLowerCase() !== id),
  );
  if (unknownId) {
    throw new InvalidArgumentsError(
      `--ids "${unknownId}" is not a parameter of this car; see read-parameters`,
    );
  }

  const { clock } = connection;
  const epochOffsetMs = clock.getTimeMs() - clock.getMonotonicTimeMs();
  const controller = new AbortController();
  const cancelTimer = clock.startTimer(durationMs, () => controller.abort());
  await pollParameters(car, parameters, {
    signal: controller.signal,
    onSample(paramId, { value, timeMs }) {
      if (value !== null) {
        printLine({ paramId, value, timestampMs: Math.round(epochOffsetMs + timeMs) });
      }
    },
  }).finally(cancelTimer);
}

export const readParametersCommand: ObdCommand = {
  name: 'read-parameters',
  prepareRun: () => printParameters,
};

export const pollParametersCommand: ObdCommand = {
  name: 'poll-parameters',
  optionNames: ['ids', 'duration'],
  prepareRun(options) {
    const ids = parseIds(options.ids);
    const durationMs = parseDurationMs(options.duration);
    return (context) => printSamples(context, ids, durationMs);
  },
};
