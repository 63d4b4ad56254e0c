import { useTranslation } from "react-i18next";

import { ExpiredQuote, QuoteCountdown } from "./QuoteCountdown";

import { ErrorBanner } from "@/components/Banner";
import { MoneyButton } from "@/components/MoneyButton";
import { getErrorField } from "@/lib/api/errors";
import { getTradeMode } from "@/lib/markets/tradeSelection";
import type { TradeConfirmation } from "@/lib/markets/useTradeConfirmation";
import type { TradeForm } from "@/lib/markets/useTradeForm";
import { useTradeNames } from "@/lib/markets/useTradeNames";


interface TradeFooterProps {
  form: TradeForm;
  confirmation: TradeConfirmation;
}

/** The button names what will be traded, so it doubles as the review. */
export function TradeFooter({ form: { pair, quoting }, confirmation }: TradeFooterProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useTradeNames();
  const { quote } = quoting;
  const { isExpired, isSubmitting } = confirmation;
  const isTradable = quote !== undefined && !quote.shortfall && !quote.exceedsLimit;

  function getLabel(): string {
    if (!quote) return t(quoting.isLoading ? "markets.trade.pricing" : "common.confirm");
    return getTradeMode(pair) === "sell"
      ? t("markets.trade.sell", { quantity: formatQuantity(quote.fromAmount, pair.from) })
      : t("markets.trade.buy", { quantity: formatQuantity(quote.toAmount, pair.to) });
  }

  return (
    <>
      {!getErrorField(quoting.error) && (
        <ErrorBanner error={quoting.error} onRetry={quoting.refresh} />
      )}
      <ErrorBanner error={confirmation.error} />
      {isTradable &&
        (isExpired ? (
          <ExpiredQuote onRefresh={quoting.refresh} />
        ) : (
          <QuoteCountdown quotedAt={quote.at} expiresAt={quote.expiresAt} />
        ))}
      <MoneyButton
        label={getLabel()}
        disabled={!isTradable || isExpired}
        isLoading={isSubmitting || quoting.isLoading}
        onPress={confirmation.confirmTrade}
      />
    </>
  );
}
