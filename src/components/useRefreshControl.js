import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useColors } from '../theme';

/** Returns a pull-to-refresh control that spins until `onRefresh` settles. */
export function useRefreshControl(onRefresh) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        colors={[colors.primary]}
        tintColor={colors.primary}
        progressBackgroundColor={colors.card}
      />
    )
  );
}
