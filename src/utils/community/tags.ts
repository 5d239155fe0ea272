import type { Tag, Topic } from '../../api';
import { formatCount } from '../text';

/** Lists a cluster's own topics, with any member counts, followed by the members' other tags. */
export function mergeTags(clusterTopics: Topic[], memberTags: Tag[]): Tag[] {
  const topicTags = clusterTopics.map(topic => ({ topic, memberCount: 0, isOwn: false }));
  return [...new Map([...topicTags, ...memberTags].map(tag => [tag.topic.id, tag])).values()];
}

export function describeTag({ memberCount, isOwn }: Tag): string {
  if (!isOwn) {
    return `Tagged by ${formatCount(memberCount, 'member')}`;
  }
  return memberCount === 1
    ? 'Tagged by you'
    : `Tagged by you and ${formatCount(memberCount - 1, 'other')}`;
}
