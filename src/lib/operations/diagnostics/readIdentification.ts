import type { RequestOptions } from '../../adapter/adapterDriver';
import {
  IDENTIFICATION_FIELD_IDS,
  type IdentificationFieldId,
  type IdentificationRecord,
} from '../../catalog/diagnostics/diagnosticProfile';
import { getDiagnosticProfile } from '../../catalog/diagnostics/getDiagnosticProfile';
import type { ModuleIdentification, ModuleLocation } from '../../db/modules';
import { decodeAscii } from '../../protocol/bytes';
import { decodeOptional, readOptional } from '../../protocol/errors';
import {
  decodeReadEcuIdentification,
  encodeReadEcuIdentification,
} from '../../protocol/kwp/readEcuIdentification';
import { decodeText, decodeTextFields } from '../../protocol/maker/identificationFields';
import {
  decodeVehicleInformation,
  encodeVehicleInformationRequest,
  INFO_TYPES,
} from '../../protocol/obd/vehicleInformation';
import { parseReportedVin } from '../../protocol/vin';
import type { ConnectedCar } from '../connection/connectedCar';
import { sendEmissionRequest } from './emissionRequests';
import {
  createModuleChannel,
  readDid,
  readLocalId,
  sendReadRequest,
  type ModuleChannel,
} from './moduleChannel';

const OBD_FIELDS = [
  {
    fieldId: 'vin',
    infoType: INFO_TYPES.vin,
    decode: (data: Uint8Array) => parseReportedVin(decodeAscii(data)),
  },
  { fieldId: 'calibrationId', infoType: INFO_TYPES.calibrationId, decode: decodeTextFields },
  { fieldId: 'componentName', infoType: INFO_TYPES.ecuName, decode: decodeText },
] as const;

async function readRecord(
  channel: ModuleChannel,
  source: IdentificationRecord['source'],
): Promise<Uint8Array> {
  if ('did' in source) return readDid(channel, source.did);
  if ('localId' in source) return readLocalId(channel, source.localId);
  const response = await sendReadRequest(channel, encodeReadEcuIdentification(source.option));
  return decodeReadEcuIdentification(response, source.option);
}

async function readMakerFields(
  car: ConnectedCar,
  { canAddress, kind }: ModuleLocation,
  fieldIds: readonly IdentificationFieldId[],
  requestOptions?: RequestOptions,
): Promise<ModuleIdentification> {
  const identification: ModuleIdentification = {};
  if (!canAddress) return identification;
  const { identificationRecords } = getDiagnosticProfile(car.vehicle);
  const channel = { ...createModuleChannel(car, canAddress), requestOptions };
  for (const { source, fields, moduleKind = kind } of identificationRecords) {
    const missingFieldIds = fieldIds.filter(
      (fieldId) => fields[fieldId] && !identification[fieldId],
    );
    if (moduleKind !== kind || missingFieldIds.length === 0) continue;
    const record = await readOptional(() => readRecord(channel, source));
    for (const fieldId of missingFieldIds) {
      const text = record && decodeOptional(() => fields[fieldId]?.(record));
      if (text) identification[fieldId] = text;
    }
  }
  return identification;
}

/** Reads those of `fieldIds` that the module reports. An invalid or partial VIN is left out. */
export async function readIdentification(
  car: ConnectedCar,
  location: ModuleLocation,
  fieldIds: readonly IdentificationFieldId[] = IDENTIFICATION_FIELD_IDS,
  requestOptions?: RequestOptions,
): Promise<ModuleIdentification> {
  const identification = await readMakerFields(car, location, fieldIds, requestOptions);
  const { emissionSourceId } = location;
  if (emissionSourceId === null) return identification;
  for (const { fieldId, infoType, decode } of OBD_FIELDS) {
    if (!fieldIds.includes(fieldId) || identification[fieldId]) continue;
    const text = await readOptional(async () => {
      const request = encodeVehicleInformationRequest(infoType);
      const responses = await sendEmissionRequest(car.connection.driver, emissionSourceId, request);
      return decode(decodeVehicleInformation(responses, infoType));
    });
    if (text) identification[fieldId] = text;
  }
  return identification;
}
