import { useQuery } from '@tanstack/react-query';
import { getMemberActivity } from '../../api';
import { communityKeys } from './queryKeys';

export function useMemberActivity() {
  return useQuery({
    queryKey: communityKeys.activity,
    queryFn: ({ signal }) => getMemberActivity({ signal }),
  });
}
