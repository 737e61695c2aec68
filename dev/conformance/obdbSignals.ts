import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import { readUnsigned } from '@/lib/protocol/bytes';

import { readLines } from './readLines';
import type { Recording } from './recordings';

const STANDARD_TABLE_NAME = 'sae-j1979';

/** A row of `recordings/signals/<make>.tsv` by column name. An empty cell is absent. */
export type ObdbSignal = Partial<Record<string, string>>;

/** The rows for each table name and request, such as `bmw 22400B`. */
export type SignalIndex = ReadonlyMap<string, ObdbSignal[]>;

export function loadSignals(dataDirectory: string): SignalIndex {
  const directory = join(dataDirectory, 'recordings', 'signals');
  const signalIndex = new Map<string, ObdbSignal[]>();
  for (const fileName of readdirSync(directory)) {
    const [columnNames = [], ...rows] = readLines(join(directory, fileName)).map((line) =>
      line.split('\t'),
    );
    for (const cells of rows) {
      const signal: ObdbSignal = Object.fromEntries(
        columnNames.map((name, index) => [name, cells[index] || undefined]),
      );
      const key = [basename(fileName, '.tsv'), signal.request].join(' ');
      signalIndex.set(key, [...(signalIndex.get(key) ?? []), signal]);
    }
  }
  return signalIndex;
}

/** `recorded_on` has the form `golf:2015-2019,2021;polo:2018`. */
function isRecordedOn(signal: ObdbSignal, { model, year }: Recording): boolean {
  const entry = signal.recorded_on?.split(';').find((text) => text.startsWith(`${model}:`)) ?? '';
  return entry
    .slice(model.length + 1)
    .split(',')
    .some((range) => {
      const [firstYear = NaN, lastYear = firstYear] = range.split('-').map(Number);
      return year >= firstYear && year <= lastYear;
    });
}

export function getSignal(
  signalIndex: SignalIndex,
  recording: Recording,
  signalId: string,
): ObdbSignal {
  const listSignals = (tableName: string): ObdbSignal[] =>
    (signalIndex.get(`${tableName} ${recording.request}`) ?? []).filter(
      (signal) =>
        signal.signal_id === signalId || signal.signal_id_aliases?.split(',').includes(signalId),
    );
  const makeSignal = listSignals(recording.make).find(
    (signal) =>
      signal.request_header === recording.requestHeader &&
      signal.extended_address === recording.extendedAddress &&
      [undefined, signal.response_header].includes(recording.responseHeader) &&
      isRecordedOn(signal, recording),
  );
  const signal = makeSignal ?? listSignals(STANDARD_TABLE_NAME)[0];
  if (!signal) throw new Error(`No row defines signalId ${signalId}`);
  return signal;
}

function readRawValue(signal: ObdbSignal, data: Uint8Array): number {
  const bitLength = Number(signal.bit_length);
  const endBit = Number(signal.bit_offset) + bitLength;
  const startByte = Math.floor(Number(signal.bit_offset) / 8);
  const endByte = Math.ceil(endBit / 8);
  const bytes = data.slice(startByte, endByte);
  if (signal.little_endian === '1') bytes.reverse();
  const bits = BigInt(readUnsigned(bytes, 0, endByte - startByte)) >> BigInt(endByte * 8 - endBit);
  return Number(
    signal.signed === '1' ? BigInt.asIntN(bitLength, bits) : BigInt.asUintN(bitLength, bits),
  );
}

/** Decodes `data`, the bytes of a response after its service and identifier. */
export function decodeObdbSignal(signal: ObdbSignal, data: Uint8Array): number | string | null {
  const rawValue = readRawValue(signal, data);
  if (signal.enum_values) {
    const prefix = `${rawValue}=`;
    const entries = signal.enum_values.split('|');
    return entries.find((entry) => entry.startsWith(prefix))?.slice(prefix.length) ?? null;
  }
  const value =
    (rawValue * Number(signal.multiplier)) / Number(signal.divisor) + Number(signal.offset);
  const isUnavailable =
    value <= Number(signal.null_at_or_below) || value >= Number(signal.null_at_or_above);
  return isUnavailable ? null : value;
}
