import { decodeText, decodeVinField } from '../../protocol/maker/identificationFields';
import type { ModuleAddress } from '../../protocol/moduleAddress';
import {
  STANDARD_KWP_FAULTS,
  STANDARD_UDS_FAULTS,
  type DiagnosticProfile,
} from '../diagnostics/diagnosticProfile';

// Sources: commaai/openpilot (pull request 31569), commaai/opendbc, OBDb/Ford-F-150,
// wilcox101-maker/Open-Source-OBDII-Scan-Tool. The KWP2000 requests are those of ISO 14230-3.

/** A response identifier is the request identifier with this bit set. */
const RESPONSE_BIT = 0x08;

function getResponderAddress(responseId: number): ModuleAddress | null {
  return responseId > 0x700 && responseId & RESPONSE_BIT
    ? { requestId: responseId - RESPONSE_BIT, responseId }
    : null;
}

export const FORD_DIAGNOSTICS: DiagnosticProfile = {
  unreachableBus: 'secondCanBus',
  functionalAddressing: { requestId: 0x7df, getResponderAddress },
  faultProtocols: [STANDARD_UDS_FAULTS, STANDARD_KWP_FAULTS],
  identificationRecords: [
    { source: { did: 0xf113 }, fields: { partNumber: decodeText } },
    { source: { did: 0xf188 }, fields: { softwareVersion: decodeText } },
    { source: { did: 0xf111 }, fields: { hardwareNumber: decodeText } },
    { source: { did: 0xf110 }, fields: { dataSet: decodeText } },
    { source: { did: 0xf190 }, fields: { vin: decodeVinField } },
  ],
  advancedDiagnostics: { misfireTotalDid: 0x0345, firstAsBuiltDid: 0xde00 },
};
