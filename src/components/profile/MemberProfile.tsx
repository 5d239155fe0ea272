import type { Profile } from '../../api';
import { useMemberActivity } from '../../hooks/community/useMemberActivity';
import { ContributionNotice } from '../community/ContributionNotice';
import { NoPostsState } from '../community/NoPostsState';
import { PostList } from '../community/PostList';
import { SectionHeader } from '../ui';
import { ActivitySummary } from './ActivitySummary';
import { ProfileIdentity } from './ProfileIdentity';
import { UnsentCommentList } from './UnsentCommentList';

export function MemberProfile({ profile }: { profile: Profile }) {
  const { refetch } = useMemberActivity();
  return (
    <>
      <ContributionNotice />
      <PostList
        list="own"
        header={
          <>
            <ProfileIdentity profile={profile} />
            <ActivitySummary />
            <UnsentCommentList />
            <SectionHeader title="Your posts" />
          </>
        }
        emptyState={<NoPostsState isCompact />}
        onRefresh={refetch}
      />
    </>
  );
}
