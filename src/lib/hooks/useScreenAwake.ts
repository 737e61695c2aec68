import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** A device can refuse the lock, as in battery saver mode. The caller does not depend on it. */
const ignoreError = (): undefined => undefined;

/** Keeps the display from sleeping while `isEnabled` and the caller is mounted. */
export function useScreenAwake(isEnabled: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!isEnabled) return undefined;
    activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => void deactivateKeepAwake(tag).catch(ignoreError);
  }, [isEnabled, tag]);
}
