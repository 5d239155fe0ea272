import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../styles';

/** Returns a list's `refreshControl`. Background refetches don't show its spinner. */
export function useRefreshControl(refetch: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList() {
    setIsRefreshing(true);
    return refetch().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshList}
      tintColor={colors.textMuted}
      colors={[colors.text]}
      progressBackgroundColor={colors.control}
    />
  );
}
