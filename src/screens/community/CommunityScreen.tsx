import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { PostSort } from '../../api';
import { ComposeButton } from '../../components/community/ComposeButton';
import { ContributionNotice } from '../../components/community/ContributionNotice';
import { NoPostsState } from '../../components/community/NoPostsState';
import { PostList } from '../../components/community/PostList';
import { LargeTitleHeader, Screen, SegmentedControl } from '../../components/ui';
import { useLastPublicationTime } from '../../hooks/community/usePublishDraft';
import { spacing } from '../../styles';

const SORT_SEGMENTS: { value: PostSort; label: string }[] = [
  { value: 'newest', label: 'Newest' },
  { value: 'active', label: 'Most active' },
];

export function CommunityScreen() {
  const [sort, setSort] = useState<PostSort>('newest');
  const [listVersion, setListVersion] = useState(0);
  const lastPublicationTime = useLastPublicationTime();

  // A remounted Newest list starts at the top, where the member's new post is.
  useEffect(() => {
    if (lastPublicationTime) {
      setSort('newest');
      setListVersion(lastPublicationTime);
    }
  }, [lastPublicationTime]);

  return (
    <Screen isTab>
      <LargeTitleHeader title="Community" />
      <SegmentedControl
        segments={SORT_SEGMENTS}
        value={sort}
        onChange={setSort}
        style={styles.sortSwitch}
      />
      <ContributionNotice />
      <PostList key={`${sort}:${listVersion}`} list={sort} emptyState={<NoPostsState />} />
      <ComposeButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sortSwitch: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
});
