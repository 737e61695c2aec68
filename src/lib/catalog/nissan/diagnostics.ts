import { decodeText, decodeVinField } from '../../protocol/maker/identificationFields';
import {
  STANDARD_KWP_FAULTS,
  STANDARD_UDS_FAULTS,
  type DiagnosticProfile,
} from '../diagnostics/diagnosticProfile';
import { NISSAN_DEFAULT_SESSION, NISSAN_MANUFACTURER_SESSION } from './modules';

// Sources: NilsonStroeder/openscan-obd, tsymbal-nn/CVTz50, balrog-kun/nissan-qashqai-can-info,
// dalathegreat/Battery-Emulator, AshMartian/HappyLeaf, commaai/opendbc.

/** The second half of the part number, such as BR02A of 284B2-BR02A. */
function decodePartSuffix(record: Uint8Array): string | null {
  return decodeText(record.subarray(0, 5));
}

export const NISSAN_DIAGNOSTICS: DiagnosticProfile = {
  unreachableBus: 'kLine',
  session: { sessionType: NISSAN_MANUFACTURER_SESSION, defaultSessionType: NISSAN_DEFAULT_SESSION },
  faultProtocols: [
    {
      ...STANDARD_UDS_FAULTS,
      fallbackParameters: [[0xff], [0x3b], [0x0f], [0x0e], [0x0b], [0x0c]],
      detailSources: [],
    },
    {
      ...STANDARD_KWP_FAULTS,
      service: 'readStatusOfDtcs',
      readParameters: [[0xff, 0x00]],
      requiresSession: true,
    },
  ],
  identificationRecords: [
    { source: { did: 0xf188 }, fields: { partNumber: decodeText } },
    { source: { localId: 0x83 }, fields: { partNumber: decodePartSuffix } },
    { source: { localId: 0x80 }, moduleKind: 'engine', fields: { partNumber: decodePartSuffix } },
    { source: { localId: 0x84 }, fields: { serialNumber: decodeText } },
    { source: { localId: 0x81 }, fields: { vin: decodeVinField } },
  ],
};
