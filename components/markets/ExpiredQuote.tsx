import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { MoneyButton } from "@/components/MoneyButton";

export function ExpiredQuote({
  onRefresh,
  isRefreshing,
}: {
  onRefresh: () => void;
  isRefreshing?: boolean;
}) {
  const { t } = useTranslation();
  return (
    <>
      <Banner tone="warning" icon="time-outline" message={t("markets.errors.quote_expired")} />
      <MoneyButton
        variant="secondary"
        icon="refresh"
        label={t("markets.trade.refresh")}
        isLoading={isRefreshing}
        onPress={onRefresh}
      />
    </>
  );
}
