import { useNavigation } from 'expo-router';

import { usePreferences } from '@/lib/hooks/usePreferences';
import { navigateBack } from '@/lib/navigateBack';

/** Returns a function that activates the connected vehicle and closes the Connect modal. */
export function useFinishConnect(): (vehicleId: string) => void {
  const navigation = useNavigation();
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  return (vehicleId) => {
    updatePreferences({ activeVehicleId: vehicleId });
    // After a double tap or a slow save the modal is already closed, and its opener must stay.
    if (navigation.isFocused()) navigateBack();
  };
}
