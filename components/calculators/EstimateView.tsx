import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner, ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { Skeleton } from "@/components/Skeleton";
import { Stack } from "@/components/Stack";
import { isRefusal } from "@/lib/api/errors";
import type { Query } from "@/lib/api/useApiQuery";

interface EstimateViewProps<Data> {
  query: Query<Data>;
  hasInput: boolean;
  children: (data: Data) => ReactNode;
}

/** A calculator's result, or what stands in for it. */
export function EstimateView<Data>({ query, hasInput, children }: EstimateViewProps<Data>) {
  const { t } = useTranslation();
  if (!hasInput) return <Banner tone="textMuted" message={t("calculators.incomplete")} />;
  if (query.data !== undefined) return children(query.data);
  if (query.error) {
    const onRetry = isRefusal(query.error) ? undefined : query.refresh;
    return <ErrorBanner error={query.error} onRetry={onRetry} />;
  }
  return (
    <Card accessible role="progressbar" aria-label={t("common.loading")}>
      <Stack gap="sm">
        <Skeleton width="35%" height={12} />
        <Skeleton width="65%" height={38} />
        <Skeleton width="45%" height={12} />
      </Stack>
    </Card>
  );
}
