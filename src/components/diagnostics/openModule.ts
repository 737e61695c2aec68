import { router } from 'expo-router';

export function openModule(scanId: string, address: string): void {
  router.navigate({
    pathname: '/diagnose/module',
    params: { scanId, address },
  });
}
