import { readUnsigned } from '../bytes';
import { formatSaeCode } from '../dtcCode';
import { isCanProtocol, type ObdProtocol } from '../obdProtocol';
import { extractResponseData } from '../positiveResponse';
import { splitCountedRecords, splitRecords } from '../splitRecords';

const SERVICE_IDS = { confirmed: 0x03, pending: 0x07, permanent: 0x0a } as const;
const DTC_LENGTH = 2;

export type TroubleCodeList = keyof typeof SERVICE_IDS;

export function encodeTroubleCodesRequest(list: TroubleCodeList): Uint8Array {
  return Uint8Array.of(SERVICE_IDS[list]);
}

/**
 * Lists the SAE codes in the `responses` of one module. On CAN a count precedes the codes. On
 * K-line and J1850 each response holds three codes, padded with 0000.
 */
export function decodeTroubleCodes(
  responses: readonly Uint8Array[],
  list: TroubleCodeList,
  protocol: ObdProtocol,
): string[] {
  const splitData = isCanProtocol(protocol) ? splitCountedRecords : splitRecords;
  return responses
    .flatMap((response) => splitData(extractResponseData(response, SERVICE_IDS[list]), DTC_LENGTH))
    .map((record) => readUnsigned(record, 0, DTC_LENGTH))
    .filter((dtcNumber) => dtcNumber !== 0)
    .map(formatSaeCode);
}
