import { useQuery } from '@tanstack/react-query';
import { getOperator } from '../api';

export function useOperator() {
  return useQuery({
    queryKey: ['operator'],
    queryFn: ({ signal }) => getOperator({ signal }),
    staleTime: Infinity,
  });
}
