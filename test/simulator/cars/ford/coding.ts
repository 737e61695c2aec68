// As-Built blocks. Those with known settings are the factory values of the 2017 F-150 in
// wilcox101-maker/Open-Source-OBDII-Scan-Tool. All-zero filler blocks and SYNC values are synthetic.
import type { RecordTable } from '../../ecu/ecuDefinition';

export const BODY_AS_BUILT: RecordTable = {
  ...Object.fromEntries(Array.from({ length: 41 }, (_, index) => [0xde00 + index, '0000000000'])),
  0xde0e: '0101010101 0000000000',
  0xde0f: '0101010101 0101010101',
  0xde10: '0000000000 0000000000',
  0xde11: '0101010101 0101010101',
  0xde1a: '0100000100 0000000001',
  0xde28: '0102000101 0100000101',
};

export const CLUSTER_AS_BUILT: RecordTable = {
  0xde00: '2C0B106460 201720',
  0xde01: '0DC03C351C 000001',
  0xde02: '0000000000',
  0xde03: '0000000000',
  0xde04: '0000000000',
  0xde05: '0000000000',
  0xde06: '040100A060 000000',
};

export const STEERING_COLUMN_AS_BUILT: RecordTable = { 0xde00: '00200600' };

export const SYNC_3_AS_BUILT: RecordTable = {
  0xde00: '0000000006 0000000000',
  0xde01: '0000000000 0000',
};
