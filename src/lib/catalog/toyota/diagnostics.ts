import {
  decodeCountedTextFields,
  decodeText,
  decodeVinField,
} from '../../protocol/maker/identificationFields';
import { encodeClearTroubleCodes } from '../../protocol/obd/clearTroubleCodes';
import {
  STANDARD_KWP_FAULTS,
  STANDARD_UDS_FAULTS,
  type DiagnosticProfile,
} from '../diagnostics/diagnosticProfile';

// Sources: alrighdee/BETSY, jafinch78/Toyota-Hybrid-CYD35-Diagnostic-CAN-Logger, commaai/opendbc,
// Ircama/ELM327-emulator, OBDb/Toyota.

export const TOYOTA_DIAGNOSTICS: DiagnosticProfile = {
  unreachableBus: 'kLine',
  faultProtocols: [
    STANDARD_UDS_FAULTS,
    // B0 and 80 are recorded on powertrain modules. No capture shows a chassis or body module's read.
    {
      ...STANDARD_KWP_FAULTS,
      service: 'readDtcs',
      readParameters: [[0xb0], [0x80], [0x81], [0x82], []],
      // Modules that list faults with service 13 clear them with 04, and refuse service 14.
      clearRequest: encodeClearTroubleCodes(),
    },
  ],
  identificationRecords: [
    { source: { did: 0xf181 }, fields: { partNumber: decodeCountedTextFields } },
    { source: { option: [0x88, 0x01] }, fields: { partNumber: decodeText } },
    { source: { option: [0x88, 0x81] }, fields: { partNumber: decodeText } },
    { source: { did: 0xf190 }, fields: { vin: decodeVinField } },
    {
      source: { localId: 0xc1 },
      moduleKind: 'engine',
      fields: {
        modelCode: (record) => decodeText(record.subarray(0, 7)),
        engineCode: (record) => decodeText(record.subarray(7, 13)),
      },
    },
    {
      source: { localId: 0xc2 },
      moduleKind: 'hybridControl',
      fields: { hardwareNumber: (record) => decodeText(record.subarray(0, 5)) },
    },
  ],
};
