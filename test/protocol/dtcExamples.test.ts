import { getDiagnosticProfile } from '@/lib/catalog/diagnostics/getDiagnosticProfile';
import { formatFaultKey } from '@/lib/operations/diagnostics/faultRules';
import { findFaultProtocol } from '@/lib/operations/diagnostics/moduleReader';
import { decodeSnapshot } from '@/lib/operations/diagnostics/readFreezeFrames';
import { decodeFaultRecords } from '@/lib/operations/diagnostics/readMakerFaults';
import { formatSaeCode } from '@/lib/protocol/dtcCode';
import { decodeDtcStatus } from '@/lib/protocol/dtcStatus';
import { MalformedResponseError } from '@/lib/protocol/errors';
import { formatHex, parseHex } from '@/lib/protocol/hex';
import { decodeReadDtcs } from '@/lib/protocol/kwp/readDtcs';
import { decodeReadDtcsByStatus } from '@/lib/protocol/kwp/readDtcsByStatus';
import {
  decodeReadDtcEnvironment,
  decodeReadStatusOfDtcs,
} from '@/lib/protocol/kwp/readStatusOfDtcs';
import {
  decodeBmwDieselEnvironment,
  decodeBmwExtendedData,
  decodeVagExtendedData,
} from '@/lib/protocol/maker/faultOccurrence';
import { decodeFreezeFrameCode, decodeFreezeFrameData } from '@/lib/protocol/obd/freezeFrameData';
import { decodeMonitorResults } from '@/lib/protocol/obd/monitorResults';
import { decodeReadiness } from '@/lib/protocol/obd/readiness';
import { decodeTroubleCodes } from '@/lib/protocol/obd/troubleCodes';
import {
  decodeReadDtcDetail,
  decodeReadDtcsByStatusMask,
  encodeReadDtcDetail,
} from '@/lib/protocol/uds/readDtcInformation';

const DECODERS = {
  readDtcInformation: decodeReadDtcsByStatusMask,
  readDtcs: decodeReadDtcs,
  readStatusOfDtcs: decodeReadStatusOfDtcs,
  readDtcsByStatus: decodeReadDtcsByStatus,
};

describe('fault lists', () => {
  test.each([
    ['volkswagen', 'readDtcInformation', '5902FF 003C08 09', ['15368 active']],
    [
      'volkswagen',
      'readDtcInformation',
      '5902FF 90591B08 903E1208 00001608',
      ['9459995 stored', '9453074 stored', '22 stored'],
    ],
    ['toyota', 'readDtcs', '53 01 0571', ['P0571 stored']],
    ['toyota', 'readDtcs', '53 01 C293', ['U0293 stored']],
    ['toyota', 'readDtcs', '53 01 0A0F', ['P0A0F stored']],
    ['toyota', 'readDtcs', '53 00', []],
    [
      'bmw',
      'readDtcsByStatus',
      '58 03 4A5E61 4A6E61 480A21',
      ['4A5E active', '4A6E active', '480A stored'],
    ],
    ['bmw', 'readDtcsByStatus', '58 00', []],
    ['bmw', 'readDtcInformation', '5902FF 030E0520 30C5002F', ['030E05 stored', '30C500 active']],
    [
      'nissan',
      'readStatusOfDtcs',
      '57 03 0725F1 D000A7 1722F1',
      ['P0725 stored', 'U1000 stored', 'P1722 stored'],
    ],
    ['nissan', 'readStatusOfDtcs', '57 01 D00180', ['U1001 stored']],
    ['nissan', 'readDtcInformation', '590209', []],
    [
      'ford',
      'readDtcInformation',
      '5902FF 50019768 C253002C C401862C C418862C',
      ['C1001:97 stored', 'U0253 stored', 'U0401:86 stored', 'U0418:86 stored'],
    ],
    ['ford', 'readDtcInformation', '5902FF 01101CAF', ['P0110:1C active']],
  ] as const)('%s %s response %s', (make, faultService, responseHex, expectedFaults) => {
    const protocol = findFaultProtocol(getDiagnosticProfile({ make }), { faultService });
    const faults =
      protocol && decodeFaultRecords(DECODERS[faultService](parseHex(responseHex)), protocol);
    expect(faults?.map((fault) => `${formatFaultKey(fault)} ${fault.status}`)).toEqual(
      expectedFaults,
    );
  });

  test.each([
    ['readDtcInformation', '5902FF 003C08'],
    ['readDtcInformation', '5902'],
    ['readDtcs', '53 02 0571'],
    ['readDtcs', '53 00 0571'],
    ['readDtcsByStatus', '57 00'],
  ] as const)('%s rejects the malformed response %s', (faultService, responseHex) => {
    expect(() => DECODERS[faultService](parseHex(responseHex))).toThrow(MalformedResponseError);
  });

  test.each([0x00, 0x10, 0x40, 0x50])('status %d is no fault', (statusByte) => {
    expect(decodeDtcStatus(statusByte, 'iso14229')).toBeNull();
  });

  test('a status byte without a known meaning is not interpreted', () => {
    expect(decodeDtcStatus(0xf1, 'none')).toEqual({
      status: 'stored',
      isStatusReported: false,
      isLampRequested: false,
    });
  });
});

describe('fault details', () => {
  test('the request asks for all records of one DTC', () => {
    expect(formatHex(encodeReadDtcDetail('extendedData', 0x004011))).toBe('1906004011FF');
  });

  test('VAG extended data holds the count, mileage and date', () => {
    const response = parseHex('5906 004011 08 010201 021F 009313 0000 4956B0A3 71');
    const { recordBytes } = decodeReadDtcDetail(response, 'extendedData', 0x004011);
    expect(decodeVagExtendedData(recordBytes)).toEqual({
      occurrenceCount: 1,
      mileageKm: 37_651,
      localDateTime: '2018-05-11T11:02:35',
    });
  });

  test('an unavailable VAG mileage and an invalid date are left out', () => {
    expect(decodeVagExtendedData(parseHex('010203 021F FFFFFF 0001 FFBF2E8E'))).toEqual({
      occurrenceCount: 3,
    });
  });

  test('the details of another DTC are rejected', () => {
    expect(() => decodeReadDtcDetail(parseHex('5906 004012 08'), 'extendedData', 0x004011)).toThrow(
      MalformedResponseError,
    );
  });

  test('a BMW snapshot holds the mileage', () => {
    const response = parseHex('5904 804415 28 0102 1700 0150C9 1701 05E086C7');
    const { recordBytes } = decodeReadDtcDetail(response, 'snapshot', 0x804415);
    expect(decodeSnapshot(recordBytes).mileageKm).toBe(86_217);
  });

  test('a snapshot is decoded up to its first unknown identifier', () => {
    expect(decodeSnapshot(parseHex('0103 F40D 3E 1234 DD01 01F171'))).toEqual({
      values: [{ id: 'vehicleSpeed', value: 62, unit: 'km/h' }],
    });
  });

  test('BMW extended data holds the count', () => {
    const { recordBytes } = decodeReadDtcDetail(
      parseHex('5906 801A4A 28 0100 0207'),
      'extendedData',
      0x801a4a,
    );
    expect(decodeBmwExtendedData(recordBytes)).toEqual({ occurrenceCount: 7 });
  });

  test('an E-series diesel stores the mileage in steps of 8 km', () => {
    const environmentBytes = decodeReadDtcEnvironment(
      parseHex('57 01 480A 21 0000000104 593D'),
      0x480a,
    );
    expect(decodeBmwDieselEnvironment(environmentBytes)).toEqual({ mileageKm: 182_760 });
  });
});

describe('OBD-II', () => {
  test('the top two bits of a DTC select its letter', () => {
    expect(formatSaeCode(0xd016)).toBe('U1016');
  });

  test('on CAN a count precedes the codes', () => {
    expect(decodeTroubleCodes([parseHex('43 02 0133 D016')], 'confirmed', 'can11Bit500k')).toEqual([
      'P0133',
      'U1016',
    ]);
  });

  test('on K-line each response holds three codes and zero padding', () => {
    const responses = ['43 0133 0171 0300', '43 0442 0000 0000'].map(parseHex);
    expect(decodeTroubleCodes(responses, 'confirmed', 'iso9141')).toEqual([
      'P0133',
      'P0171',
      'P0300',
      'P0442',
    ]);
  });

  test('a freeze frame names the code that caused it', () => {
    expect(decodeFreezeFrameCode(decodeFreezeFrameData(parseHex('42 02 01 0571'), 2, 1))).toBe(
      'P0571',
    );
  });

  test('readiness of a diesel uses the compression-ignition monitors', () => {
    expect(decodeReadiness(parseHex('82 09 42 40'))).toEqual({
      isMilOn: true,
      confirmedCodeCount: 2,
      monitors: [
        { id: 'misfire', isComplete: true },
        { id: 'noxTreatment', isComplete: true },
        { id: 'particulateFilter', isComplete: false },
      ],
    });
  });

  test.each([
    ['46 218020 0010 0000 0020', 'passed'],
    ['46 218020 0030 0000 0020', 'failed'],
    ['46 218020 0000 0000 0000', 'notRun'],
    ['46 3A80FE FFF0 FF00 0010', 'passed'],
  ])('monitor result %s has the verdict %s', (responseHex, expectedVerdict) => {
    expect(decodeMonitorResults(parseHex(responseHex))[0]?.verdict).toBe(expectedVerdict);
  });
});
