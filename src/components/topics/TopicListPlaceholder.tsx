import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { describeError } from '../../api';
import type { useTopicList } from '../../hooks/useTopicList';
import { NoSearchResults } from '../search/NoSearchResults';
import { EmptyState, ErrorState } from '../ui';

interface TopicListPlaceholderProps {
  query: ReturnType<typeof useTopicList>;
  searchText: string;
  skeleton: ReactElement;
}

/** The loading, error or empty state of a topic list that has no rows. */
export function TopicListPlaceholder({ query, searchText, skeleton }: TopicListPlaceholderProps) {
  if (query.isFetching) {
    return skeleton;
  }
  if (query.isError) {
    return (
      <ErrorState
        title="Couldn't load topics"
        message={describeError(query.error).message}
        onRetry={query.refetch}
      />
    );
  }
  if (searchText) {
    return <NoSearchResults searchText={searchText} />;
  }
  return (
    <EmptyState
      icon={Shield}
      title="Nothing here yet"
      hint="Topics appear as soon as they are in the news."
    />
  );
}
