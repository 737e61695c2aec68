import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/lib/hooks/useServices';

export function useMailAppAvailability(): UseQueryResult<boolean> {
  const { mail } = useServices();
  return useQuery({ queryKey: ['mailApp'], queryFn: () => mail.isMailAppAvailable() });
}
