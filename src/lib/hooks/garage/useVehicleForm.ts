import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import type { VehicleProfile } from '@/lib/catalog/vehicles/vehicleProfile';
import type { VehicleDetails } from '@/lib/db/vehicles';
import { useCurrentYear } from '@/lib/hooks/useCurrentYear';
import {
  EMPTY_FORM_VALUES,
  type VehicleFormValues,
} from '@/lib/operations/garage/vehicleFormValues';
import { createVehicleSchema } from '@/lib/operations/garage/vehicleSchema';

interface VehicleFormState {
  form: UseFormReturn<VehicleFormValues, unknown, VehicleDetails>;
  /** The car that the form describes. Null until its make, model and year are valid. */
  profile: VehicleProfile | null;
}

export function useVehicleForm(defaultValues: VehicleFormValues): VehicleFormState {
  const currentYear = useCurrentYear();
  const schema = useMemo(() => createVehicleSchema(currentYear), [currentYear]);
  const form = useForm({ defaultValues, resolver: zodResolver(schema), mode: 'onTouched' });
  const [make, model, year, fuel, vin] = useWatch({
    control: form.control,
    name: ['make', 'model', 'year', 'fuel', 'vin'],
  });
  const valuesWithoutVin = { ...EMPTY_FORM_VALUES, make, model, year, fuel };
  const profile =
    schema.safeParse({ ...valuesWithoutVin, vin }).data ?? schema.safeParse(valuesWithoutVin).data;
  return { form, profile: profile ?? null };
}
