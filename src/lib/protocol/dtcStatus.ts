export const FAULT_STATUSES = ['active', 'stored', 'pending'] as const;
export type FaultStatus = (typeof FAULT_STATUSES)[number];

/** `none` is a service without a status byte, or with one whose meaning has no source. */
export type DtcStatusFormat = 'iso14229' | 'presenceBits' | 'vagKwp' | 'none';

export interface DtcStatus {
  status: FaultStatus;
  /** False when `status` is `stored` only because the module gave no usable status. */
  isStatusReported: boolean;
  isLampRequested: boolean;
}

/** The status bits of ISO 14229-1, annex D. */
export const STATUS_BITS = {
  testFailed: 0x01,
  failedThisCycle: 0x02,
  pending: 0x04,
  confirmed: 0x08,
  notCompletedSinceClear: 0x10,
  failedSinceClear: 0x20,
  notCompletedThisCycle: 0x40,
  lampRequested: 0x80,
} as const;

type StatusFlag = keyof typeof STATUS_BITS;

/** The masks of a KWP2000 status byte. All `present` bits are set while the fault is present. */
const KWP_STATUS_MASKS = {
  presenceBits: { present: 0x60, lampRequested: 0x00 },
  vagKwp: { present: 0x40, lampRequested: 0x80 },
};

export function listStatusFlags(statusByte: number): StatusFlag[] {
  return (Object.keys(STATUS_BITS) as StatusFlag[]).filter(
    (flag) => statusByte & STATUS_BITS[flag],
  );
}

function selectFaultStatus(flags: readonly StatusFlag[]): FaultStatus | null {
  if (flags.includes('testFailed')) return 'active';
  if (flags.includes('confirmed')) return 'stored';
  if (flags.includes('pending') || flags.includes('failedThisCycle')) return 'pending';
  if (flags.includes('failedSinceClear') || flags.includes('lampRequested')) return 'stored';
  return null;
}

/** Returns null for an entry that is no fault, such as one whose test has not completed. */
export function decodeDtcStatus(
  statusByte: number | null,
  format: DtcStatusFormat,
): DtcStatus | null {
  if (statusByte === null || format === 'none') {
    return { status: 'stored', isStatusReported: false, isLampRequested: false };
  }
  if (format !== 'iso14229') {
    const masks = KWP_STATUS_MASKS[format];
    const isPresent = (statusByte & masks.present) === masks.present;
    return {
      status: isPresent ? 'active' : 'stored',
      isStatusReported: true,
      isLampRequested: (statusByte & masks.lampRequested) !== 0,
    };
  }
  const flags = listStatusFlags(statusByte);
  const status = selectFaultStatus(flags);
  if (!status) return null;
  return { status, isStatusReported: true, isLampRequested: flags.includes('lampRequested') };
}
