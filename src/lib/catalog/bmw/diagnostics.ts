import { formatHex } from '../../protocol/hex';
import { decodeBmwAddressList } from '../../protocol/maker/gatewayLists';
import {
  decodeBcdDate,
  decodeBcdNumber,
  decodeBmwIntegrationLevel,
  decodeBmwVersionEntries,
  decodeText,
  decodeVinField,
} from '../../protocol/maker/identificationFields';
import { encodeClearDiagnosticInformation } from '../../protocol/uds/clearDiagnosticInformation';
import { STANDARD_UDS_FAULTS, type DiagnosticProfile } from '../diagnostics/diagnosticProfile';
import { BMW_GATEWAY, createBmwAddress } from './modules';

// Sources: uholeschak/ediabaslib, HadiCherkaoui/klartext, rabiiie/BMW-OBD, kmalinich/dieslg8.

const ENTRY_CLASSES = { hardware: 0x01, coding: 0x05, software: 0x08 } as const;

export const BMW_DIAGNOSTICS: DiagnosticProfile = {
  unreachableBus: 'kLine',
  gatewayList: {
    address: BMW_GATEWAY,
    did: 0x3f07,
    decodeNodes: decodeBmwAddressList,
    getNodeAddress: createBmwAddress,
  },
  faultProtocols: [
    // F and G series
    {
      ...STANDARD_UDS_FAULTS,
      readParameters: [[0x0c]],
      fallbackParameters: [[0xff]],
      dtcFormat: 'threeByteHex',
      detailSources: ['snapshot', 'bmwExtendedData'],
    },
    // E series
    {
      service: 'readDtcsByStatus',
      readParameters: [[0x02, 0xff, 0xff]],
      dtcFormat: 'twoByteHex',
      statusFormat: 'presenceBits',
      clearRequest: encodeClearDiagnosticInformation([0xff, 0xff]),
      detailSources: ['bmwDieselEnvironment'],
    },
  ],
  identificationRecords: [
    {
      source: { did: 0xf101 },
      fields: {
        hardwareNumber: (record) => decodeBmwVersionEntries(record, ENTRY_CLASSES.hardware),
        softwareVersion: (record) => decodeBmwVersionEntries(record, ENTRY_CLASSES.software),
        coding: (record) => decodeBmwVersionEntries(record, ENTRY_CLASSES.coding),
      },
    },
    {
      source: { option: [0x80] },
      fields: {
        partNumber: (record) => decodeBcdNumber(record.subarray(0, 6)),
        productionDate: (record) => decodeBcdDate(record.subarray(12, 16)),
      },
    },
    { source: { did: 0xf18b }, fields: { productionDate: decodeBcdDate } },
    { source: { did: 0xf18c }, fields: { serialNumber: decodeText } },
    { source: { did: 0xf150 }, fields: { dataSet: formatHex } },
    { source: { did: 0xf190 }, fields: { vin: decodeVinField } },
    { source: { did: 0x1010 }, moduleKind: 'body', fields: { vin: decodeVinField } },
    {
      source: { did: 0x100b },
      moduleKind: 'gateway',
      fields: { integrationLevel: decodeBmwIntegrationLevel },
    },
  ],
};
