import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '@/hooks/use-theme';

/** Spins only for a pull, not for a background refetch. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const colors = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.secondaryText}
      colors={[colors.accentFill]}
    />
  );
}
