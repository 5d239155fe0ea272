import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

interface ListFooterProps {
  /** The result of `useInfiniteQuery`. */
  query: { isFetchingNextPage: boolean; isFetchNextPageError: boolean; fetchNextPage: () => void };
}

export function ListFooter({ query }: ListFooterProps) {
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage && (
        <ActivityIndicator accessibilityLabel="Loading more" color={colors.textMuted} />
      )}
      {query.isFetchNextPageError && !query.isFetchingNextPage && (
        <>
          <AppText color="textMuted">Couldn't load more</AppText>
          <TextButton label="Try again" onPress={query.fetchNextPage} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
