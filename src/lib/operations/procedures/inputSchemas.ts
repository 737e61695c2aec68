import { z } from 'zod';

import { BATTERY_TECHNOLOGIES } from '../../catalog/procedures/procedureBinding';
import type { MessageKey } from '../../i18n/messageFormatter';
import { parseDecimal } from '../../i18n/parseDecimal';
import { EMPTY_SENSOR_IDS, SENSOR_ID_DIGIT_COUNT } from '../../protocol/maker/toyotaSensorIds';

/** The `service.inputErrors` messages interpolate these values. */
export const INPUT_LIMITS = {
  minCapacityAh: 20,
  maxCapacityAh: 150,
  maxSerialLength: 10,
  sensorIdLength: SENSOR_ID_DIGIT_COUNT,
} as const;

const ERROR_KEYS = {
  capacity: 'service.inputErrors.capacity',
  technology: 'service.inputErrors.technology',
  serialNumber: 'service.inputErrors.serialNumber',
  sensorId: 'service.inputErrors.sensorId',
  duplicateSensorId: 'service.inputErrors.duplicateSensorId',
} as const satisfies Record<string, MessageKey>;

const CAPACITY_UNIT_PATTERN = /a\s*h\s*$/i;
const SERIAL_NUMBER_PATTERN = new RegExp(`^[0-9A-Z]{1,${INPUT_LIMITS.maxSerialLength}}$`);
const SENSOR_ID_PATTERN = new RegExp(`^0?[0-9A-F]{${SENSOR_ID_DIGIT_COUNT}}$`);

/** Removes the separators that labels print and people type. */
function normalizeCode(text: string): string {
  return text.replace(/[\s:.\-–]/g, '').toUpperCase();
}

const capacitySchema = z
  .string()
  .transform((text) => parseDecimal(text.replace(CAPACITY_UNIT_PATTERN, '')))
  .pipe(
    z
      .int(ERROR_KEYS.capacity)
      .min(INPUT_LIMITS.minCapacityAh, ERROR_KEYS.capacity)
      .max(INPUT_LIMITS.maxCapacityAh, ERROR_KEYS.capacity),
  );

const serialNumberSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(SERIAL_NUMBER_PATTERN, ERROR_KEYS.serialNumber);

/** Sensor tools also show an ID with the prefix 0x, or padded to eight digits. */
const sensorIdSchema = z
  .string()
  .overwrite((text) => normalizeCode(text).replace(/^0X/, ''))
  .regex(SENSOR_ID_PATTERN, ERROR_KEYS.sensorId)
  .overwrite((digits) => digits.slice(-SENSOR_ID_DIGIT_COUNT))
  .refine((sensorId) => !EMPTY_SENSOR_IDS.includes(sensorId), ERROR_KEYS.sensorId);

export const batteryInputSchema = z.object({
  battery: z.object({
    capacityAh: capacitySchema,
    technology: z.enum(BATTERY_TECHNOLOGIES, ERROR_KEYS.technology),
    serialNumber: serialNumberSchema,
  }),
});

export const sensorIdsInputSchema = z.object({
  sensorIds: z
    .array(sensorIdSchema)
    .nonempty()
    .superRefine((sensorIds, context) => {
      sensorIds.forEach((sensorId, index) => {
        if (sensorIds.indexOf(sensorId) === index) return;
        context.addIssue({ code: 'custom', path: [index], message: ERROR_KEYS.duplicateSensorId });
      });
    }),
});
