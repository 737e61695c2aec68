import assert from 'node:assert/strict';

import type { EcuResponse } from '@/lib/adapter/adapterDriver';
import { removeSpaces } from '@/lib/adapter/replyLines';
import { isPositiveResponse } from '@/lib/adapter/responseMatching';
import type { LinkErrorCode } from '@/lib/protocol/errors';
import { formatHex, formatHexNumber, parseHex } from '@/lib/protocol/hex';
import { decodeCurrentDataRecords } from '@/lib/protocol/obd/currentData';
import { decodeReadiness } from '@/lib/protocol/obd/readiness';
import { decodeSupportedPids } from '@/lib/protocol/obd/supportedPids';
import { decodeTroubleCodes } from '@/lib/protocol/obd/troubleCodes';
import { decodeReportedVin } from '@/lib/protocol/obd/vehicleInformation';
import type { ObdProtocol } from '@/lib/protocol/obdProtocol';

import { createFixedReplyScript, startScriptedDriver } from '../../test/support/scriptedDriver';
import {
  type ExpectedMessage,
  type FieldCase,
  getProtocol,
  loadFieldCases,
  normalizeReply,
} from './fieldCases';
import { SCENARIOS_BY_CASE_ID } from './fieldCaseScenarios';
import { checkCases, type ConformanceSuite } from './suite';

/** The driver's error for each `expected.result` that is a failure. */
const ERROR_CODES: Partial<Record<string, LinkErrorCode>> = {
  emptyResponse: 'adapterTimeout',
  promptTimeout: 'adapterTimeout',
  unableToConnect: 'ignitionOff',
  busInitError: 'busError',
  internalError: 'busError',
  malformedResponse: 'malformedResponse',
  mismatchedResponse: 'malformedResponse',
  incompleteMessage: 'malformedResponse',
};

async function replayRequest(fieldCase: FieldCase): Promise<EcuResponse[]> {
  const { driver, clock } = await startScriptedDriver(
    createFixedReplyScript(normalizeReply(fieldCase)),
    getProtocol(fieldCase),
  );
  const requestWithoutCount = removeSpaces(fieldCase.request).replace(/^((?:..)+).$/, '$1');
  const pciLength = fieldCase.autoFormatting === false ? 1 : 0;
  const payload = parseHex(requestWithoutCount).subarray(pciLength);
  return clock.runUntilSettled(
    fieldCase.requestHeader
      ? driver.sendFunctionalRequest(parseInt(fieldCase.requestHeader, 16), payload)
      : driver.sendObdRequest(payload),
  );
}

function checkMessage(
  { sourceId, payload }: EcuResponse,
  expected: ExpectedMessage,
  protocol: ObdProtocol,
): void {
  const data = payload.subarray(2);
  assert.equal(formatHex(payload), expected.payload);
  if (expected.ecu) assert.equal(formatHexNumber(sourceId), expected.ecu);
  if (expected.vin) assert.equal(decodeReportedVin([payload]), expected.vin);
  if (expected.dtcs) {
    assert.deepEqual(decodeTroubleCodes([payload], 'confirmed', protocol), expected.dtcs);
  }
  if (expected.supportedPids) {
    const pids = decodeSupportedPids(data, payload[1] ?? 0).map((pid) => formatHexNumber(pid));
    assert.deepEqual(pids, expected.supportedPids);
  }
  if (expected.milOn !== undefined) {
    const { isMilOn, confirmedCodeCount } = decodeReadiness(data);
    assert.deepEqual([isMilOn, confirmedCodeCount], [expected.milOn, expected.dtcCount]);
  }
  if (expected.pidData) {
    const records = Object.entries(expected.pidData).map(
      ([pid, hex]) => [parseInt(pid, 16), parseHex(hex)] as const,
    );
    const lengths = new Map(records.map(([pid, bytes]) => [pid, bytes.length]));
    assert.deepEqual(decodeCurrentDataRecords(payload, lengths), new Map(records));
  }
}

async function checkRequestCase(fieldCase: FieldCase): Promise<void> {
  const { result, messages = [], vin, service, nrc } = fieldCase.expected;
  const code = ERROR_CODES[result];
  if (code) return assert.rejects(replayRequest(fieldCase), { code });

  const responses = await replayRequest(fieldCase);
  const payloads = responses.map(({ payload }) => payload);
  if (result === 'negativeResponse') {
    assert.deepEqual(payloads, [parseHex(['7F', service, nrc].join(''))]);
  } else if (vin) {
    assert.equal(decodeReportedVin(payloads), vin);
  } else {
    assert.ok(['ok', 'noData', 'responsePending'].includes(result), `Unknown result "${result}"`);
    const positiveResponses = responses.filter(isPositiveResponse);
    assert.equal(positiveResponses.length, messages.length);
    positiveResponses.forEach((response, index) =>
      checkMessage(response, messages[index] as ExpectedMessage, getProtocol(fieldCase)),
    );
  }
}

export const fieldCaseSuite: ConformanceSuite = {
  name: 'field cases',
  runCases: (dataDirectory) =>
    checkCases(loadFieldCases(dataDirectory), (fieldCase) =>
      (SCENARIOS_BY_CASE_ID[fieldCase.id] ?? checkRequestCase)(fieldCase),
    ),
};
