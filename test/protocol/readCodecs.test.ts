import { MalformedResponseError } from '@/lib/protocol/errors';
import { parseHex } from '@/lib/protocol/hex';
import { decodeReadDataByLocalIdentifier } from '@/lib/protocol/kwp/readDataByLocalIdentifier';
import { decodeCurrentDataRecords } from '@/lib/protocol/obd/currentData';
import { decodeSupportedPids } from '@/lib/protocol/obd/supportedPids';
import { decodeReportedVin } from '@/lib/protocol/obd/vehicleInformation';
import {
  decodeReadDataByIdentifier,
  decodeReadDataByIdentifiers,
  encodeReadDataByIdentifier,
} from '@/lib/protocol/uds/readDataByIdentifier';

describe('ReadDataByIdentifier', () => {
  it('encodes several DIDs', () => {
    expect(encodeReadDataByIdentifier(0x2a07, 0x0600)).toEqual(parseHex('22 2A07 0600'));
  });

  it('splits the records of several DIDs', () => {
    const lengths = new Map([
      [0x2a07, 2],
      [0x2a0c, 1],
    ]);
    const records = decodeReadDataByIdentifiers(parseHex('62 2A07 0102 2A0C 03'), lengths);
    expect([...records]).toEqual([
      [0x2a07, parseHex('0102')],
      [0x2a0c, parseHex('03')],
    ]);
  });

  it.each(['62F19101', '61F19001', '62F1', '7F2231'])(
    'rejects %s as the response for F190',
    (hex) => {
      expect(() => decodeReadDataByIdentifier(parseHex(hex), 0xf190)).toThrow(
        MalformedResponseError,
      );
    },
  );
});

it('decodes the record of a local identifier', () => {
  expect(decodeReadDataByLocalIdentifier(parseHex('61 29 1D'), 0x29)).toEqual(parseHex('1D'));
});

describe('a response for several PIDs', () => {
  const lengths = new Map([
    [0x0c, 2],
    [0x0d, 1],
    [0x05, 1],
  ]);

  it('can omit and reorder them', () => {
    const records = decodeCurrentDataRecords(parseHex('41 0D 32 0C 0BB8'), lengths);
    expect([...records]).toEqual([
      [0x0d, parseHex('32')],
      [0x0c, parseHex('0BB8')],
    ]);
  });

  it.each(['41 0C 0B', '41 11 20', '41 0D 32 0D 33'])('is rejected when it is %s', (hex) => {
    expect(() => decodeCurrentDataRecords(parseHex(hex), lengths)).toThrow(MalformedResponseError);
  });
});

it('decodes a PID bitmap from its most significant bit', () => {
  expect(decodeSupportedPids(parseHex('80 01 00 01'), 0x20)).toEqual([0x21, 0x30, 0x40]);
});

describe('the VIN', () => {
  const messages = [
    '49020100000031',
    '4902025A5A5445',
    '49020353543231',
    '49020434303030',
    '49020530303032',
  ].map(parseHex);

  it('is joined from five K-line messages', () => {
    expect(decodeReportedVin(messages)).toBe('1ZZTEST2140000002');
  });

  it('is rejected when the messages are out of sequence', () => {
    expect(() => decodeReportedVin([...messages].reverse())).toThrow(MalformedResponseError);
  });

  it.each(['00', 'FF', '30'])('is null when every byte is %s', (byte) => {
    expect(decodeReportedVin([parseHex(`490201${byte.repeat(17)}`)])).toBeNull();
  });
});
