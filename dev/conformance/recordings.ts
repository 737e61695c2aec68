import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import type { AdapterDriver } from '@/lib/adapter/adapterDriver';
import { is29BitId } from '@/lib/adapter/route';
import { parseHex } from '@/lib/protocol/hex';
import type { ModuleAddress } from '@/lib/protocol/moduleAddress';

import { createFixedReplyScript, startScriptedDriver } from '../../test/support/scriptedDriver';
import { readLines } from './readLines';

const FUNCTIONAL_HEADERS = ['7DF', '18DB33F1'];
const BMW_REQUEST_HEADER = '6F1';
const BMW_TESTER_ADDRESS = 0xf1;
const TOYOTA_GATEWAY_RESPONSE_HEADER = '758';

/** One line of `recordings/<make>-<model>.jsonl`. */
export interface Recording {
  /** File name and line number. */
  id: string;
  make: string;
  model: string;
  year: number;
  requestHeader: string;
  responseHeader?: string;
  extendedAddress?: string;
  request: string;
  responseLines: string[];
  expected: {
    signalId: string;
    value: number | string | null;
    unit: string;
    implausible?: boolean;
  }[];
}

export function loadRecordings(dataDirectory: string): Recording[] {
  const directory = join(dataDirectory, 'recordings');
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.jsonl'));
  return fileNames.flatMap((fileName) => {
    const [make = '', ...modelWords] = basename(fileName, '.jsonl').split('-');
    return readLines(join(directory, fileName)).map((line, index) => ({
      ...(JSON.parse(line) as Recording),
      id: `${fileName}:${index + 1}`,
      make,
      model: modelWords.join('-'),
    }));
  });
}

/** Returns null when the recording does not name one physically addressed module. */
function getModuleAddress({
  requestHeader,
  responseHeader,
  extendedAddress,
}: Recording): ModuleAddress | null {
  const requestId = parseInt(requestHeader, 16);
  if (!extendedAddress) {
    return responseHeader ? { requestId, responseId: parseInt(responseHeader, 16) } : null;
  }

  const requestByte = parseInt(extendedAddress, 16);
  const responseByte = requestHeader === BMW_REQUEST_HEADER ? BMW_TESTER_ADDRESS : requestByte;
  const responseId = parseInt(responseHeader ?? TOYOTA_GATEWAY_RESPONSE_HEADER, 16);
  return { requestId, responseId, extendedAddress: { requestByte, responseByte } };
}

/** Mode 01 is always labelled functional, but a response on 17FE00xx answers a request to 17FC00xx. */
function findVagAddress({ responseLines }: Recording): ModuleAddress | null {
  const node = /^17FE00(..)/.exec(responseLines[0] ?? '')?.[1];
  return node
    ? { requestId: parseInt(`17FC00${node}`, 16), responseId: parseInt(`17FE00${node}`, 16) }
    : null;
}

async function sendRecordedRequest(
  driver: AdapterDriver,
  recording: Recording,
): Promise<Uint8Array> {
  const { request, requestHeader, responseHeader } = recording;
  const payload = parseHex(request);
  const isObdRequest = request.startsWith('01') || FUNCTIONAL_HEADERS.includes(requestHeader);
  const address = isObdRequest ? findVagAddress(recording) : getModuleAddress(recording);
  if (address) return driver.sendRequest(address, payload);

  const responses = isObdRequest
    ? await driver.sendObdRequest(payload)
    : await driver.sendFunctionalRequest(parseInt(requestHeader, 16), payload);
  const response = responses.find(
    ({ sourceId }) => !responseHeader || sourceId === parseInt(responseHeader, 16),
  );
  if (!response) throw new Error(`The driver returned no response to request ${request}`);
  return response.payload;
}

/** Resolves to the payload that the real driver extracts from the recorded lines. */
export async function replayRecording(recording: Recording): Promise<Uint8Array> {
  const reply = `${recording.responseLines.join('\r')}\r\r>`;
  const { driver, clock } = await startScriptedDriver(
    createFixedReplyScript(reply),
    is29BitId(parseInt(recording.requestHeader, 16)) ? 'can29Bit500k' : 'can11Bit500k',
  );
  return clock.runUntilSettled(sendRecordedRequest(driver, recording));
}
