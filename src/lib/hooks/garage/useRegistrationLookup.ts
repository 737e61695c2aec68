import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { MAKES, type MakeCode, type SupportedMakeCode } from '@/lib/catalog/vehicles/makes';
import type { FuelType } from '@/lib/catalog/vehicles/vehicleProfile';
import { useServices } from '@/lib/hooks/useServices';
import { normalizeSearchText } from '@/lib/i18n/normalizeSearchText';

export interface LookupResult {
  make: MakeCode;
  year: number;
  fuel: FuelType;
}

function findMakeCode(makeName: string): MakeCode {
  const makeCodes = Object.keys(MAKES) as SupportedMakeCode[];
  const searchText = normalizeSearchText(makeName);
  return makeCodes.find((code) => normalizeSearchText(MAKES[code].name) === searchText) ?? 'other';
}

/** Takes a UK registration. */
export function useRegistrationLookup(): UseMutationResult<LookupResult, Error, string> {
  const { apiClient } = useServices();
  return useMutation({
    async mutationFn(registration) {
      const { make, year, fuel } = await apiClient.lookUpRegistration(registration);
      return { make: findMakeCode(make), year, fuel };
    },
  });
}
