import fc from 'fast-check';

import { getDiagnosticProfile } from '@/lib/catalog/diagnostics/getDiagnosticProfile';
import { decodeSnapshot } from '@/lib/operations/diagnostics/readFreezeFrames';
import { concatBytes } from '@/lib/protocol/bytes';
import { decodeOptional } from '@/lib/protocol/errors';
import { parseHex } from '@/lib/protocol/hex';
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
import { decodeBmwAddressList, decodeVagNodeBitmap } from '@/lib/protocol/maker/gatewayLists';
import { decodeFreezeFrameCode } from '@/lib/protocol/obd/freezeFrameData';
import { decodeMonitorResults } from '@/lib/protocol/obd/monitorResults';
import { decodeReadiness } from '@/lib/protocol/obd/readiness';
import { decodeTroubleCodes } from '@/lib/protocol/obd/troubleCodes';
import {
  decodeReadDtcDetail,
  decodeReadDtcsByStatusMask,
} from '@/lib/protocol/uds/readDtcInformation';

import { PROPERTY_PARAMETERS } from '../support/propertyParameters';

type DecoderCase = [name: string, prefixHex: string, decode: (bytes: Uint8Array) => unknown];

const RESPONSE_DECODERS: DecoderCase[] = [
  ['mode 02', '', decodeFreezeFrameCode],
  ['mode 03 on CAN', '43', (bytes) => decodeTroubleCodes([bytes], 'confirmed', 'can11Bit500k')],
  ['mode 03 on K-line', '43', (bytes) => decodeTroubleCodes([bytes], 'confirmed', 'iso9141')],
  ['mode 06', '46', decodeMonitorResults],
  ['readiness', '', decodeReadiness],
  ['service 13', '53', decodeReadDtcs],
  ['service 17', '57', decodeReadStatusOfDtcs],
  ['service 18', '58', decodeReadDtcsByStatus],
  ['service 19 02', '5902', decodeReadDtcsByStatusMask],
  ['service 19 04', '5904000001', (bytes) => decodeReadDtcDetail(bytes, 'snapshot', 1)],
  ['snapshot', '0103F40C', decodeSnapshot],
  ['VAG extended data', '01020102', decodeVagExtendedData],
  ['VAG gateway list', '', decodeVagNodeBitmap],
  ['BMW extended data', '', decodeBmwExtendedData],
  [
    'BMW environment',
    '57010001',
    (bytes) => decodeBmwDieselEnvironment(decodeReadDtcEnvironment(bytes, 1)),
  ],
  ['BMW gateway list', '00', decodeBmwAddressList],
];

const FIELD_DECODERS = (['audi', 'toyota', 'bmw', 'nissan', 'ford'] as const).flatMap((make) =>
  getDiagnosticProfile({ make })
    .identificationRecords.flatMap(({ fields }) => Object.entries(fields))
    .map(([fieldId, decode]): DecoderCase => [`${make} ${fieldId}`, '', decode]),
);

test.each([...RESPONSE_DECODERS, ...FIELD_DECODERS])(
  '%s returns or throws MalformedResponseError for any bytes',
  (_name, prefixHex, decode) => {
    const property = fc.property(
      fc.constantFrom('', prefixHex),
      fc.uint8Array({ maxLength: 40, size: 'max' }),
      (startHex, data) => {
        const bytes = concatBytes(parseHex(startHex), data);
        expect(() => decodeOptional(() => decode(bytes))).not.toThrow();
      },
    );
    fc.assert(property, PROPERTY_PARAMETERS);
  },
);
