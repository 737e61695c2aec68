import assert from 'node:assert/strict';

import { formatHex, parseHex } from '@/lib/protocol/hex';

import { createReplyScript, startScriptedDriver } from '../../test/support/scriptedDriver';
import { ENGINE_ADDRESS, type FieldCase, normalizeReply } from './fieldCases';

const ENGINE_SPEED = { request: '010C', reply: '7E804410C0BB8\r\r>', response: '410C0BB8' };
const SEGMENTED_WRITE = {
  request: '3B63181F60642000640F00',
  firstFrame: '100B3B63181F6064',
  lastFrame: '212000640F000000',
};

async function checkVersionBanner({ rawResponse, expected }: FieldCase): Promise<void> {
  const { firmware } = await startScriptedDriver(createReplyScript({ ATZ: rawResponse }));
  assert.equal(firmware, expected.version);
}

async function checkFirstCommandRepeated({ rawResponse }: FieldCase): Promise<void> {
  const { firmware } = await startScriptedDriver(
    createReplyScript({ ATZ: [rawResponse, 'ELM327 v2.2\r\r>'] }),
  );
  assert.equal(firmware, 'ELM327 v2.2');
}

async function checkUnsolicitedReset({ rawResponse }: FieldCase): Promise<void> {
  const { driver, clock, transport } = await startScriptedDriver(
    createReplyScript({ ATRV: '12.4V\r\r>' }),
  );
  transport.emitText(rawResponse);
  assert.equal(await clock.runUntilSettled(driver.readSupplyVoltage()), 12.4);
  assert.ok(transport.commandLog.includes('ATH1'), 'The settings were not restored');
}

async function checkNoProtocolFound({ rawResponse }: FieldCase): Promise<void> {
  const { driver, clock } = await startScriptedDriver(createReplyScript({ ATDPN: rawResponse }));
  assert.equal(await clock.runUntilSettled(driver.searchProtocol()), null);
}

async function checkResponseCountFallback({ request, rawResponse }: FieldCase): Promise<void> {
  const script = createReplyScript({
    [request]: rawResponse,
    [ENGINE_SPEED.request]: ENGINE_SPEED.reply,
  });
  const { driver, clock, transport } = await startScriptedDriver(script);
  const readEngineSpeed = (): Promise<Uint8Array> =>
    clock.runUntilSettled(
      driver.sendRequest(ENGINE_ADDRESS, parseHex(ENGINE_SPEED.request), {
        expectedResponseLength: 4,
      }),
    );
  await readEngineSpeed();
  assert.equal(formatHex(await readEngineSpeed()), ENGINE_SPEED.response);
  assert.deepEqual(transport.listDataCommands(), [
    request,
    ENGINE_SPEED.request,
    ENGINE_SPEED.request,
  ]);
}

/** The driver never sends `ATAMC`, so the case is restated for a query that it does send. */
async function checkQueryAnsweredWithOk(fieldCase: FieldCase): Promise<void> {
  const script = createReplyScript({ ATRV: normalizeReply(fieldCase) });
  const { driver, clock } = await startScriptedDriver(script);
  assert.equal(await clock.runUntilSettled(driver.readSupplyVoltage()), null);
}

async function checkGenuinenessFailure(replies: Record<string, string>): Promise<void> {
  const script = createReplyScript({ ...replies, [ENGINE_SPEED.request]: ENGINE_SPEED.reply });
  const { driver, clock } = await startScriptedDriver(script);
  const probe = { address: null, payload: parseHex(ENGINE_SPEED.request) };
  assert.equal(await clock.runUntilSettled(driver.testGenuineness(probe)), 'unknown');
  const write = driver.sendRequest(ENGINE_ADDRESS, parseHex(SEGMENTED_WRITE.request));
  await assert.rejects(clock.runUntilSettled(write), { code: 'adapterUnsupported' });
}

async function checkSegmentedWrite(fieldCase: FieldCase): Promise<void> {
  const { request, firstFrame, lastFrame } = SEGMENTED_WRITE;
  const script = createReplyScript({
    [firstFrame]: '7E8300105\r\r>',
    [fieldCase.request.padEnd(firstFrame.length, '0')]: normalizeReply(fieldCase),
  });
  const { driver, clock, transport } = await startScriptedDriver(script);
  const write = driver.sendRequest(ENGINE_ADDRESS, parseHex(request));
  await assert.rejects(clock.runUntilSettled(write), { code: 'noResponse' });
  assert.deepEqual(transport.listDataCommands(), [firstFrame, lastFrame]);
}

/** The cases whose reply belongs to an AT command or to one step of a longer exchange. */
export const SCENARIOS_BY_CASE_ID: Partial<
  Record<string, (fieldCase: FieldCase) => Promise<void>>
> = {
  'reset-non-utf8-byte': checkVersionBanner,
  'reset-leading-nul-bytes': checkVersionBanner,
  'stopped-on-first-command': checkFirstCommandRepeated,
  'unsolicited-banner-two-prompts': checkUnsolicitedReset,
  'protocol-number-a0': checkNoProtocolFound,
  'response-count-suffix-rejected': checkResponseCountFallback,
  'ok-to-unimplemented-command': checkQueryAnsweredWithOk,
  'auto-formatting-off-rejected': ({ rawResponse }) =>
    checkGenuinenessFailure({ ATCAF0: rawResponse }),
  'auto-formatting-off-ignored': (fieldCase) =>
    checkGenuinenessFailure({
      '02010C0000000000': normalizeReply({ ...fieldCase, autoFormatting: true }),
    }),
  'segmented-write-flow-control': checkSegmentedWrite,
  'segmented-write-timeout': checkSegmentedWrite,
};
