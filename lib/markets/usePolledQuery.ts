import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { getServerTime } from "@/lib/api/serverClock";
import type { GetParameters, GetPath } from "@/lib/api/types";
import { useApiQuery } from "@/lib/api/useApiQuery";

const REFRESH_MILLISECONDS = 30_000;

/** Runs a query that refreshes every 30 seconds while its screen is focused and online. */
export function usePolledQuery<Path extends GetPath>(
  path: Path,
  params: GetParameters<Path> | null,
) {
  const isFocused = useIsFocused();
  const query = useApiQuery(path, params, {
    refreshInterval: isFocused ? REFRESH_MILLISECONDS : 0,
  });

  // A tab stays mounted, so coming back to it would otherwise show old data for a whole interval.
  const refreshIfOutdated = useEffectEvent(() => {
    if (query.updatedAt && getServerTime() - query.updatedAt > REFRESH_MILLISECONDS)
      void query.refresh();
  });
  useEffect(() => {
    if (isFocused) refreshIfOutdated();
  }, [isFocused]);

  return query;
}
