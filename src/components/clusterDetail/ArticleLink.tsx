import { useNavigation } from '@react-navigation/native';
import type { Article } from '../../api';
import { Touchable, type TouchableProps } from '../ui';

/** Opens `article` in the in-app browser. */
export function ArticleLink({ article, ...touchableProps }: TouchableProps & { article: Article }) {
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityRole="link"
      feedback="highlight"
      onPress={() =>
        navigation.navigate('ArticleBrowser', { url: article.url, title: article.title })
      }
      {...touchableProps}
    />
  );
}
