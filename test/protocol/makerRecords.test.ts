import { parseHex } from '@/lib/protocol/hex';
import { formatAsBuiltLines } from '@/lib/protocol/maker/asBuiltLines';
import { decodeBmwAddressList, decodeVagNodeBitmap } from '@/lib/protocol/maker/gatewayLists';
import {
  decodeBcdDate,
  decodeBcdNumber,
  decodeBmwIntegrationLevel,
  decodeBmwVersionEntries,
  decodeText,
  decodeVagWorkshopCode,
} from '@/lib/protocol/maker/identificationFields';

test('the bitmap of a Golf 7 gateway lists its nodes', () => {
  const record = parseHex(`01543C50 00000000 408C1000 0000C800 ${'00'.repeat(16)}`);
  expect(decodeVagNodeBitmap(record)).toEqual([
    ...parseHex('0A 0C 0E 12 13 14 15 1C 1E 46 4A 4B 4F 54 73 76 77'),
  ]);
});

test('a BMW gateway lists one address for each module', () => {
  expect(decodeBmwAddressList(parseHex('0003 01 08 0B'))).toEqual([0x01, 0x08, 0x0b]);
});

test.each([
  ['00064016054D', '01357 011 00200', decodeVagWorkshopCode],
  ['FFFFFFFFFFFF', null, decodeVagWorkshopCode],
  ['000009166864', '9166864', decodeBcdNumber],
  ['20071009', '2007-10-09', decodeBcdDate],
  ['170231', null, decodeBcdDate],
  ['53313541110B021C', 'S15A-17-11-540', decodeBmwIntegrationLevel],
  ['2D2D2D2D', null, decodeText],
])('identification record %s decodes to %s', (recordHex, expectedText, decodeField) => {
  expect(decodeField(parseHex(recordHex))).toBe(expectedText);
});

test('a BMW version table is filtered by entry class', () => {
  const record = parseHex(`0101 0002 ${'00'.repeat(13)} 0100001111010000 05000022D30B0301`);
  expect(decodeBmwVersionEntries(record, 0x05)).toBe('000022D3 11.3.1');
});

test('an As-Built line ends with the checksum of its label and data', () => {
  expect(formatAsBuiltLines(0x726, 41, parseHex('0000000000 0100000101'))[1]).toBe(
    '726-41-02 0100 0001 0173',
  );
});
