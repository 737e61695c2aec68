import fc from 'fast-check';

import { getFrameCapacity } from '@/lib/adapter/isoTp/frameLayout';
import { countFrames, segmentPayload } from '@/lib/adapter/isoTp/segmentation';
import { calculateChecksum } from '@/lib/adapter/preCanMessages';
import { splitReplyLines } from '@/lib/adapter/replyLines';
import { parseReply } from '@/lib/adapter/replyParser';
import { createObdRoute, createPhysicalRoute, formatCanId } from '@/lib/adapter/route';
import { concatBytes } from '@/lib/protocol/bytes';
import { formatHex, parseHex } from '@/lib/protocol/hex';
import type { ModuleAddress } from '@/lib/protocol/moduleAddress';

import { PROPERTY_PARAMETERS } from '../support/propertyParameters';
import { BMW_CLUSTER, ENGINE } from './driverFixtures';

const REQUEST = parseHex('221234');

const addresses = fc.constantFrom<ModuleAddress>(ENGINE, BMW_CLUSTER, {
  requestId: 0x18da15f1,
  responseId: 0x18daf115,
});
const responses = fc
  .uint8Array({ maxLength: 250, size: 'max' })
  .map((data) => concatBytes(parseHex('621234'), data));

function formatFrames(address: ModuleAddress, payload: Uint8Array) {
  const prefix = address.extendedAddress ? [address.extendedAddress.responseByte] : [];
  return segmentPayload(payload, getFrameCapacity(address)).map(
    (frame) =>
      formatCanId(address.responseId) + formatHex(concatBytes(prefix, frame)).padEnd(16, 'A'),
  );
}

function parsePayloads(address: ModuleAddress, lines: string[]) {
  const route = createPhysicalRoute('can11Bit500k', address);
  return parseReply(splitReplyLines(lines.join('\r')), route, REQUEST).responses.map(
    ({ payload }) => formatHex(payload),
  );
}

it('countFrames equals the number of frames that segmentPayload produces', () => {
  fc.assert(
    fc.property(responses, fc.constantFrom(7, 8), (payload, frameCapacity) => {
      expect(segmentPayload(payload, frameCapacity)).toHaveLength(
        countFrames(payload.length, frameCapacity),
      );
    }),
    PROPERTY_PARAMETERS,
  );
});

it('a segmented payload is reassembled despite unrelated lines between its frames', () => {
  const unrelatedLines = fc.array(
    fc.constantFrom(
      '',
      'NO DATA',
      'ERR91',
      '7E91009621234010203',
      '7E92104',
      '7E0300000',
      '6F160300000',
    ),
  );
  fc.assert(
    fc.property(addresses, responses, unrelatedLines, (address, payload, noise) => {
      const lines = formatFrames(address, payload).flatMap((line, index) => [
        noise[index] ?? '',
        line,
      ]);
      expect(parsePayloads(address, lines)).toEqual([formatHex(payload)]);
    }),
    PROPERTY_PARAMETERS,
  );
});

it('a lost, repeated or truncated frame never yields a wrong payload', () => {
  const corruptions = fc.record({
    lineIndex: fc.nat(),
    keptLength: fc.nat(24),
    copyCount: fc.nat(2),
  });
  fc.assert(
    fc.property(
      addresses,
      responses,
      corruptions,
      (address, payload, { lineIndex, keptLength, copyCount }) => {
        const lines = formatFrames(address, payload).flatMap((line, index, { length }) =>
          index === lineIndex % length
            ? Array<string>(copyCount).fill(line.slice(0, keptLength))
            : line,
        );
        expect([[], [formatHex(payload)]]).toContainEqual(parsePayloads(address, lines));
      },
    ),
    PROPERTY_PARAMETERS,
  );
});

it('arbitrary text yields no exception and only responses to the request', () => {
  const tokens = fc.oneof(
    fc.constantFrom(
      '\r7E8',
      '\r486B10',
      '\r83F110',
      '04621234',
      '1009621234',
      '037F22',
      '21',
      '00',
      ' ',
    ),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  const protocols = fc.constantFrom(
    'can11Bit500k',
    'can29Bit500k',
    'iso9141',
    'kwp2000FastInit',
    'j1850Pwm',
  );
  fc.assert(
    fc.property(fc.array(tokens, { maxLength: 40, size: 'max' }), protocols, (parts, protocol) => {
      const reply = parseReply(splitReplyLines(parts.join('')), createObdRoute(protocol), REQUEST);
      const payloads = reply.responses.map(({ payload }) => formatHex(payload));
      expect(payloads.filter((hex) => !/^(621234|7F22..)/.test(hex))).toEqual([]);
    }),
    PROPERTY_PARAMETERS,
  );
});

it('a K-line or J1850 message with one changed byte is rejected', () => {
  const protocols = fc.constantFrom('iso9141', 'j1850Vpw');
  const changes = fc.record({ byteIndex: fc.nat(), bitMask: fc.integer({ min: 1, max: 255 }) });
  fc.assert(
    fc.property(
      protocols,
      fc.uint8Array({ maxLength: 4 }),
      changes,
      (protocol, data, { byteIndex, bitMask }) => {
        const content = concatBytes(parseHex('486B10621234'), data);
        const message = concatBytes(content, [calculateChecksum(content, protocol)]).map(
          (byte, index, { length }) => (index === byteIndex % length ? byte ^ bitMask : byte),
        );
        expect(
          parseReply([formatHex(message)], createObdRoute(protocol), REQUEST).responses,
        ).toEqual([]);
      },
    ),
    PROPERTY_PARAMETERS,
  );
});
