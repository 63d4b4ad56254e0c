import { useTranslation } from "react-i18next";

import { Banner, ErrorBanner } from "@/components/Banner";
import { CountdownBar } from "@/components/CountdownBar";
import { MoneyButton } from "@/components/MoneyButton";
import { Stack } from "@/components/Stack";
import { SummaryLine } from "@/components/SummaryLine";
import { getErrorField } from "@/lib/api/errors";
import { useFormat } from "@/lib/i18n/useFormat";
import { useTradeFormat } from "@/lib/markets/useTradeFormat";

import { ExpiredQuote } from "./ExpiredQuote";
import { useTrade } from "./TradeProvider";

/** Shows the tax, the total and the confirm button, which stay visible above the keyboard. */
export function TradeFooter() {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormat();
  const { formatTradeAction } = useTradeFormat();
  const { quoting, confirmation } = useTrade();
  const { quote } = quoting;
  const { isExpired, isSubmitting } = confirmation;
  const isTradable = quote !== undefined && !quote.shortfall;
  const emptyLabel = t(quoting.isLoading ? "markets.trade.pricing" : "common.confirm");
  const actionLabel = quote ? formatTradeAction(quote) : emptyLabel;

  return (
    <>
      {!getErrorField(quoting.error) && (
        <ErrorBanner error={quoting.error} onRetry={quoting.refresh} />
      )}
      <ErrorBanner error={confirmation.error} />
      {quote && !isExpired && quote.fromCurrency === "TRY" && (
        <Stack>
          <SummaryLine
            label={t("markets.trade.tax", { percent: formatPercent(quote.taxRate) })}
            value={formatMoney(quote.tax, "TRY")}
          />
          <SummaryLine label={t("common.total")} value={formatMoney(quote.total, "TRY")} />
        </Stack>
      )}
      {isTradable &&
        (isExpired ? (
          <ExpiredQuote onRefresh={quoting.refresh} />
        ) : quote.exceedsLimit ? (
          <Banner icon="hourglass-outline" message={t("approvals.trade.willWait")} />
        ) : (
          <CountdownBar
            label={t("markets.trade.priceHeld")}
            startedAt={quote.at}
            expiresAt={quote.expiresAt}
          />
        ))}
      <MoneyButton
        label={quote?.exceedsLimit ? t("approvals.trade.submit") : actionLabel}
        disabled={!isTradable || isExpired}
        isLoading={isSubmitting || quoting.isLoading}
        onPress={confirmation.confirmTrade}
      />
    </>
  );
}
