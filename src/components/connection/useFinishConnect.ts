import { router, useLocalSearchParams, useNavigation } from 'expo-router';

import { usePreferences } from '@/lib/hooks/usePreferences';
import { navigateBack } from '@/lib/navigateBack';

export function useIsForUsedCarCheck(): boolean {
  return useLocalSearchParams<{ purpose?: string }>().purpose === 'usedCarCheck';
}

/**
 * Returns a function that activates the connected vehicle and closes the Connect modal. It then
 * starts the used-car check if the modal was opened for it.
 */
export function useFinishConnect(): (vehicleId: string) => void {
  const navigation = useNavigation();
  const isForUsedCarCheck = useIsForUsedCarCheck();
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  return (vehicleId) => {
    updatePreferences({ activeVehicleId: vehicleId });
    // After a double tap or a slow save the modal is already closed, and its opener must stay.
    if (!navigation.isFocused()) return;
    if (isForUsedCarCheck) router.dismissTo('/used-car-check?start=true');
    else navigateBack();
  };
}
