import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner, ErrorBanner } from "@/components/Banner";
import { AmountCardSkeleton } from "@/components/accounts/AmountCardSkeleton";
import { isClientError } from "@/lib/api/errors";
import type { Query } from "@/lib/api/useApiQuery";
import type { Estimate } from "@/lib/calculators/useEstimates";

import { Recalculating } from "./Recalculating";

interface EstimateViewProps<Data> {
  query: Query<Data> & Partial<Estimate<Data>>;
  hasInput: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a calculator's result, or else a prompt for valid input, an error or a skeleton. */
export function EstimateView<Data>({ query, hasInput, children }: EstimateViewProps<Data>) {
  const { t } = useTranslation();
  if (!hasInput) return <Banner tone="textMuted" message={t("calculators.incomplete")} />;
  if (query.data !== undefined) {
    return (
      <Recalculating isActive={query.isCurrent === false}>{children(query.data)}</Recalculating>
    );
  }
  if (query.error) {
    const onRetry = isClientError(query.error) ? undefined : query.refresh;
    return <ErrorBanner error={query.error} onRetry={onRetry} />;
  }
  return <AmountCardSkeleton />;
}
