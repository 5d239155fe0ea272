import { usePreferencesStore } from '../store/preferencesStore';
import { useBlockedMembers } from './community/useBlockedMembers';

/** Counts blocked sources, topics and members. */
export function useBlockCount(): number {
  const blockedMemberCount = useBlockedMembers().data?.length ?? 0;
  const contentBlockCount = usePreferencesStore(
    state => state.blockedSources.length + state.blockedTopics.length,
  );
  return contentBlockCount + blockedMemberCount;
}
