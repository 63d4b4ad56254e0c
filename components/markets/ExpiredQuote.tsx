import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { MoneyButton } from "@/components/MoneyButton";

interface ExpiredQuoteProps {
  onRefresh: () => void;
  isRefreshing?: boolean;
  /** False for a gold order paid in grams, whose draft expires although it has no price. */
  hasPrice?: boolean;
}

export function ExpiredQuote({ onRefresh, isRefreshing, hasPrice = true }: ExpiredQuoteProps) {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone="warning"
        icon="time-outline"
        message={t(hasPrice ? "markets.errors.quote_expired" : "gold.review.expired")}
      />
      <MoneyButton
        variant="secondary"
        icon="refresh"
        label={t(hasPrice ? "markets.trade.refresh" : "gold.review.refresh")}
        isLoading={isRefreshing}
        onPress={onRefresh}
      />
    </>
  );
}
