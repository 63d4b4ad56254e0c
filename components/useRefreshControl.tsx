import { useState } from "react";
import { RefreshControl } from "react-native";

import type { Query } from "@/lib/api/useApiQuery";
import { useTheme } from "@/styles/theme";

/** Returns a pull-to-refresh control for `queries`, or undefined when `queries` is empty. */
export function useRefreshControl(queries: Query<unknown>[]) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (queries.length === 0) return undefined;

  async function refreshAll() {
    setIsRefreshing(true);
    await Promise.allSettled(queries.map((query) => query.refresh()));
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshAll}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}
