import { useTranslation } from "react-i18next";

import type { Query } from "@/lib/api/useApiQuery";
import { useFormat } from "@/lib/i18n/useFormat";
import { useIsOffline } from "@/lib/network";

import { Banner } from "./Banner";

/** Shows the age of the data of `queries` while the app is offline or after a failed refresh. */
export function FreshnessBanner({ queries }: { queries: Query<unknown>[] }) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormat();
  const isOffline = useIsOffline();
  const loadedQueries = queries.filter((query) => query.data !== undefined);
  const failedQueries = loadedQueries.filter((query) => query.error);
  if (!isOffline && failedQueries.length === 0) return null;

  const times = (isOffline ? loadedQueries : failedQueries).flatMap(
    (query) => query.updatedAt ?? [],
  );
  const lines: string[] = [t(isOffline ? "common.offline" : "common.refreshFailed")];
  if (times.length > 0) {
    lines.push(t("common.lastUpdated", { time: formatRecentTime(Math.min(...times)) }));
  }
  const retry = {
    label: t("common.retry"),
    onPress: () => failedQueries.forEach((query) => void query.refresh()),
  };
  return (
    <Banner
      tone="warning"
      icon={isOffline ? "cloud-offline-outline" : "time-outline"}
      message={lines.join("\n")}
      action={isOffline ? undefined : retry}
    />
  );
}
