import { formatHex } from '../../protocol/hex';
import { decodeVagNodeBitmap } from '../../protocol/maker/gatewayLists';
import {
  decodeText,
  decodeVagWorkshopCode,
  decodeVinField,
} from '../../protocol/maker/identificationFields';
import type { ModuleAddress } from '../../protocol/moduleAddress';
import {
  STANDARD_KWP_FAULTS,
  STANDARD_UDS_FAULTS,
  type DiagnosticProfile,
} from '../diagnostics/diagnosticProfile';
import { createVagAddress, EMISSION_RESPONSE_OFFSET, VAG_ENGINE, VAG_GATEWAY } from './modules';

// Sources: uholeschak/ediabaslib, Sam-Sanjay-Satish/Mac-VAG-Diagnostic-Tool, bri3d/mcd-diag-rs,
// DaSonOfPoseidon/OBDCracker.

/** Nodes outside these ranges use 29-bit identifiers or have no recorded response identifier. */
const NODE_RANGES = [
  { firstNode: 0x0a, lastNode: 0x75, firstRequestId: 0x70a },
  { firstNode: 0x76, lastNode: 0x7d, firstRequestId: 0x7e0 },
];
const EMISSION_RESPONSE_IDS = { first: 0x7e8, last: 0x7ef };
/** Outside the emission range, node n answers on this identifier plus n. */
const RESPONSE_BASE_ID = 0x76a;

function getNodeAddress(node: number): ModuleAddress | null {
  const range = NODE_RANGES.find(
    ({ firstNode, lastNode }) => node >= firstNode && node <= lastNode,
  );
  return range ? createVagAddress(range.firstRequestId + node - range.firstNode) : null;
}

function getResponderAddress(responseId: number): ModuleAddress | null {
  const isEmissionRange =
    responseId >= EMISSION_RESPONSE_IDS.first && responseId <= EMISSION_RESPONSE_IDS.last;
  const address = isEmissionRange
    ? createVagAddress(responseId - EMISSION_RESPONSE_OFFSET)
    : getNodeAddress(responseId - RESPONSE_BASE_ID);
  return address?.responseId === responseId ? address : null;
}

export const VAG_DIAGNOSTICS: DiagnosticProfile = {
  unreachableBus: 'tp20',
  gatewayList: {
    address: VAG_GATEWAY,
    did: 0x04a3,
    decodeNodes: decodeVagNodeBitmap,
    getNodeAddress,
  },
  functionalAddressing: { requestId: 0x700, getResponderAddress },
  faultProtocols: [
    {
      ...STANDARD_UDS_FAULTS,
      readParameters: [[0xae]],
      fallbackParameters: [[0x2c], [0xff]],
      dtcFormat: 'decimal',
      detailSources: ['vagExtendedData'],
    },
    // The KWP2000 requests are recorded over TP2.0. No capture shows them over ISO-TP.
    {
      ...STANDARD_KWP_FAULTS,
      requestId: VAG_ENGINE.requestId,
      dtcFormat: 'vagKwpEngine',
      statusFormat: 'vagKwp',
    },
    {
      ...STANDARD_KWP_FAULTS,
      readParameters: [[0x02, 0xff, 0x00]],
      dtcFormat: 'fiveDigitDecimal',
      statusFormat: 'vagKwp',
    },
  ],
  identificationRecords: [
    { source: { did: 0xf187 }, fields: { partNumber: decodeText } },
    { source: { did: 0xf189 }, fields: { softwareVersion: decodeText } },
    { source: { did: 0xf197 }, fields: { componentName: decodeText } },
    { source: { did: 0xf191 }, fields: { hardwareNumber: decodeText } },
    { source: { did: 0xf1a3 }, fields: { hardwareVersion: decodeText } },
    { source: { did: 0xf18c }, fields: { serialNumber: decodeText } },
    { source: { did: 0xf190 }, fields: { vin: decodeVinField } },
    { source: { did: 0xf1ad }, moduleKind: 'engine', fields: { engineCode: decodeText } },
    { source: { did: 0xf17c }, fields: { productionStamp: decodeText } },
    { source: { did: 0xf1aa }, fields: { wiringDesignator: decodeText } },
    { source: { did: 0xf19e }, fields: { dataSet: decodeText } },
    { source: { did: 0xf1a2 }, fields: { dataSetVersion: decodeText } },
    { source: { did: 0xf1a5 }, fields: { workshopCode: decodeVagWorkshopCode } },
    { source: { did: 0x0600 }, fields: { coding: (record) => formatHex(record, ' ') } },
  ],
};
