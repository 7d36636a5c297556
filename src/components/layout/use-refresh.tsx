import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useServices } from '@/services/services';
import { useColors } from '@/theme/theme';
import { useScreenInsets } from './screen-insets';

export interface RefreshableQuery {
  isStale: boolean;
  refetch(): Promise<unknown>;
}

/** Returns the pull-to-refresh control for `queries`, and reloads the stale ones when the screen regains focus. */
export function useRefreshControl(queries: RefreshableQuery[]) {
  const { RefreshControl } = useServices();
  const colors = useColors();
  const insets = useScreenInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const latestQueries = useRef(queries);
  const hasBeenFocused = useRef(false);

  useLayoutEffect(() => {
    latestQueries.current = queries;
  });

  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) {
        latestQueries.current.filter((query) => query.isStale).forEach((query) => void query.refetch());
      }
      hasBeenFocused.current = true;
    }, []),
  );

  async function refreshQueries() {
    setIsRefreshing(true);
    await Promise.all(queries.map((query) => query.refetch()));
    setIsRefreshing(false);
  }

  return queries.length === 0 ? undefined : (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      progressViewOffset={insets.top}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.solidGlass}
    />
  );
}
