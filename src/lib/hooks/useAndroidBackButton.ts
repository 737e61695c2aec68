import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Consumes presses of the Android back button while the caller is mounted. */
export function useAndroidBackButton(onBackPress: () => void): void {
  const handleBackPress = useEffectEvent(onBackPress);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
