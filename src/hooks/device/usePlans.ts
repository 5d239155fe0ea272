import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';

export function usePlans() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['plans'], queryFn: () => billing.listPlans() });
}
