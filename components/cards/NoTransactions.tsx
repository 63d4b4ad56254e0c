import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";

export function NoTransactions() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="receipt-outline"
      title={t("cards.transactions.emptyTitle")}
      message={t("cards.transactions.emptyMessage")}
    />
  );
}
