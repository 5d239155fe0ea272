import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';

/** The OS notification permission. It is read again on resume, since system settings can change it. */
export function usePushPermission() {
  const { push } = useServices();
  return useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push.hasPermission(),
    staleTime: 0,
  });
}
