import { useServices } from '@/lib/hooks/useServices';

export function useCurrentYear(): number {
  return new Date(useServices().clock.getTimeMs()).getFullYear();
}
