import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";

export function NoLiraAccount() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="wallet-outline"
      title={t("cards.noLiraAccount")}
      message={t("common.accessDenied.message")}
    />
  );
}
