import { z } from 'zod';

/** A UK registration of any era has two to seven characters, with a letter and a digit. */
export const ukRegistrationSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase())
  .regex(/^[A-Z\d]{2,7}$/)
  .regex(/[A-Z]/)
  .regex(/\d/);

/** Query of `GET /vehicles/lookup`. */
export const lookupQuerySchema = z.object({ reg: ukRegistrationSchema });

/** Response of `GET /vehicles/lookup`. `make` is in upper case, such as `VOLKSWAGEN`. */
export const registeredVehicleSchema = z.object({
  make: z.string().min(1),
  year: z.int(),
  fuel: z.enum(['petrol', 'diesel', 'hybrid', 'electric']),
});
export type RegisteredVehicle = z.infer<typeof registeredVehicleSchema>;
