import type { ReactNode } from 'react';
import { useMemberActivity } from '../../hooks/community/useMemberActivity';
import { SectionHeader } from '../ui';
import { ActivitySummary } from './ActivitySummary';
import { ContributionNotice } from './ContributionNotice';
import { NoPostsState } from './NoPostsState';
import { PostList } from './PostList';

/** The scrolling body of Profile: `header`, then the signed-in member's counts, badges and posts. */
export function MemberActivityList({ header }: { header: ReactNode }) {
  const { refetch } = useMemberActivity();
  return (
    <>
      <ContributionNotice />
      <PostList
        list="own"
        header={
          <>
            {header}
            <ActivitySummary />
            <SectionHeader title="Your posts" />
          </>
        }
        emptyState={<NoPostsState isCompact />}
        onRefresh={refetch}
      />
    </>
  );
}
