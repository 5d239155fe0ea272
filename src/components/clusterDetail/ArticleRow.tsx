import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, View } from 'react-native';
import type { Article } from '../../api';
import { colors, spacing } from '../../styles';
import { Monogram } from '../artwork';
import { AppText, Icon, RelativeTime, StatusChip } from '../ui';
import { ArticleLink } from './ArticleLink';

interface ArticleRowProps {
  article: Article;
  isFirstReport: boolean;
}

export function ArticleRow({ article, isFirstReport }: ArticleRowProps) {
  const { source } = article;
  return (
    <ArticleLink testID="article-row" article={article} style={styles.row}>
      <Monogram id={source.id} name={source.name} size={34} />
      <View style={styles.content}>
        <View style={styles.byline}>
          <AppText variant="caption" weight="semiBold">
            {source.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            <RelativeTime time={article.publishedAt} />
          </AppText>
          {isFirstReport && <StatusChip label="First to report" tone="warning" icon={Zap} />}
        </View>
        <AppText variant="bodySmall" color="textBody">
          {article.title}
        </AppText>
      </View>
      <Icon icon={ArrowUpRight} size={18} color="placeholder" />
    </ArticleLink>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  content: { flex: 1, gap: 2 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
