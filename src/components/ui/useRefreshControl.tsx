import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../styles';

/** Returns a list's `refreshControl`. Background refetches don't show its spinner. */
export function useRefreshControl(refetch: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    // An offline query is paused, and its promise stays pending until the device reconnects.
    setIsRefreshing(onlineManager.isOnline());
    try {
      await refetch();
    } finally {
      setIsRefreshing(false);
    }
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
