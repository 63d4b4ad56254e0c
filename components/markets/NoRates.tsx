import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";

export function NoRates({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="trending-up-outline"
      title={t("markets.rates.emptyTitle")}
      message={t("markets.rates.emptyMessage")}
      action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}
