import { z } from 'zod';

import { MAKE_CODES } from '../../catalog/vehicles/makes';
import { normalizeModelName } from '../../catalog/vehicles/models';
import { FIRST_SUPPORTED_YEAR, FUEL_TYPES } from '../../catalog/vehicles/vehicleProfile';
import type { VehicleDetails } from '../../db/vehicles';
import type { MessageKey } from '../../i18n/messageFormatter';
import { VIN_CHARACTERS_PATTERN, VIN_LENGTH } from '../../protocol/vin';
import { getDefaultNickname, type VehicleFormValues } from './vehicleFormValues';

const MAX_TEXT_LENGTH = 40;
const REGISTRATION_PATTERN = /^[A-ZÀ-Ž0-9]{0,10}$/;

/** The limits of the schema. They are also the placeholder values of its error messages. */
export function getVehicleLimits(
  currentYear: number,
): Record<'firstYear' | 'lastYear' | 'maxLength', number> {
  return { firstYear: FIRST_SUPPORTED_YEAR, lastYear: currentYear + 1, maxLength: MAX_TEXT_LENGTH };
}

function createErrorOption(messageKey: MessageKey): { error: MessageKey } {
  return { error: messageKey };
}

function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}

const freeTextSchema = z
  .string()
  .overwrite((text) => text.trim().replace(/\s+/g, ' '))
  .max(MAX_TEXT_LENGTH, createErrorOption('garage.errors.textTooLong'));

const identifierSchema = z.string().overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase());

const vinSchema = identifierSchema
  .refine(
    (vin) => vin === '' || vin.length === VIN_LENGTH,
    createErrorOption('garage.errors.vinLength'),
  )
  .regex(VIN_CHARACTERS_PATTERN, createErrorOption('garage.errors.vinCharacters'));

function createYearSchema(currentYear: number): z.ZodType<number, string> {
  const { firstYear, lastYear } = getVehicleLimits(currentYear);
  const rangeError = createErrorOption('garage.errors.yearRange');
  return z
    .string()
    .trim()
    .regex(/^\d{4}$/, rangeError)
    .transform(Number)
    .pipe(z.number().min(firstYear, rangeError).max(lastYear, rangeError));
}

/** Most VINs do not encode the model, and a car can be read by its make alone. */
function hasModelOrVin({ model, vin }: Pick<VehicleDetails, 'model' | 'vin'>): boolean {
  return model !== '' || Boolean(vin);
}

/** Validates and normalises the vehicle form. The message of each issue is a `MessageKey`. */
export function createVehicleSchema(
  currentYear: number,
): z.ZodType<VehicleDetails, VehicleFormValues> {
  return z
    .object({
      make: z
        .enum(MAKE_CODES)
        .nullable()
        .pipe(z.enum(MAKE_CODES, createErrorOption('garage.errors.makeRequired'))),
      model: freeTextSchema,
      year: createYearSchema(currentYear),
      nickname: freeTextSchema,
      engine: freeTextSchema
        .overwrite((text) => text.replace(/(\d),(\d)/g, '$1.$2'))
        .transform(convertEmptyToNull),
      fuel: z.enum(FUEL_TYPES).nullable(),
      registration: identifierSchema
        .regex(REGISTRATION_PATTERN, createErrorOption('garage.errors.registrationFormat'))
        .transform(convertEmptyToNull),
      vin: vinSchema.transform(convertEmptyToNull),
    })
    .refine(hasModelOrVin, {
      ...createErrorOption('garage.errors.modelRequired'),
      path: ['model'],
      // By default a refinement is skipped while another field is invalid.
      when: () => true,
    })
    .transform((details) => {
      const model = normalizeModelName(details.make, details.model);
      const nickname = details.nickname || getDefaultNickname({ ...details, model });
      return { ...details, model, nickname };
    });
}
