import { useState } from 'react';
import { View } from 'react-native';
import type { Article } from '../../api';
import type { VisibleCluster } from '../../utils/blocks';
import { formatCount } from '../../utils/text';
import { Divider, SectionHeader, TextButton } from '../ui';
import { ArticleRow } from './ArticleRow';

const INITIAL_SOURCE_COUNT = 5;

/** Returns each source's articles, best first, starting with the source that reported first. */
function groupArticlesBySource({ articles, cluster }: VisibleCluster): Article[][] {
  const sourceIds = new Set([cluster.firstSourceId, ...articles.map(({ source }) => source.id)]);
  return [...sourceIds]
    .map(sourceId => articles.filter(({ source }) => source.id === sourceId))
    .filter(group => group.length > 0);
}

export function SourceList({ visibleCluster }: { visibleCluster: VisibleCluster }) {
  const { cluster, articles, sourceCount } = visibleCluster;
  const [isExpanded, setIsExpanded] = useState(false);
  const groups = groupArticlesBySource(visibleCluster);
  const listedArticles = isExpanded
    ? groups.flat()
    : groups.slice(0, INITIAL_SOURCE_COUNT).map(group => group[0]);
  const expandLabel =
    sourceCount > INITIAL_SOURCE_COUNT
      ? `Show all ${sourceCount} sources`
      : `Show all ${articles.length} articles`;

  return (
    <View>
      <SectionHeader title={formatCount(sourceCount, 'source')} />
      {listedArticles.map((article, index) => (
        <ArticleRow
          key={article.id}
          article={article}
          isFirstReport={
            index === 0 && sourceCount > 1 && article.source.id === cluster.firstSourceId
          }
        />
      ))}
      {listedArticles.length < articles.length && (
        <>
          <TextButton label={expandLabel} weight="semiBold" onPress={() => setIsExpanded(true)} />
          <Divider />
        </>
      )}
    </View>
  );
}
