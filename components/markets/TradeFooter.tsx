import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { MoneyButton } from "@/components/MoneyButton";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { getErrorField } from "@/lib/api/errors";
import { useFormat } from "@/lib/i18n/useFormat";
import { getTradeMode } from "@/lib/markets/tradeSelection";
import type { TradeConfirmation } from "@/lib/markets/useTradeConfirmation";
import type { TradeForm } from "@/lib/markets/useTradeForm";
import { useTradeNames } from "@/lib/markets/useTradeNames";

import { ExpiredQuote, QuoteCountdown } from "./QuoteCountdown";

interface TradeFooterProps {
  form: TradeForm;
  confirmation: TradeConfirmation;
}

/** The review: the tax, the total and what is traded stay in sight with the keyboard open. */
export function TradeFooter({ form: { pair, quoting }, confirmation }: TradeFooterProps) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormat();
  const { formatTradeAction } = useTradeNames();
  const { quote } = quoting;
  const { isExpired, isSubmitting } = confirmation;
  const isTradable = quote !== undefined && !quote.shortfall && !quote.exceedsLimit;
  const emptyLabel = t(quoting.isLoading ? "markets.trade.pricing" : "common.confirm");

  return (
    <>
      {!getErrorField(quoting.error) && (
        <ErrorBanner error={quoting.error} onRetry={quoting.refresh} />
      )}
      <ErrorBanner error={confirmation.error} />
      {quote && !isExpired && getTradeMode(pair) === "buy" && (
        <Stack>
          <SummaryLine
            label={t("markets.trade.tax", { percent: formatPercent(quote.taxRate) })}
            value={formatMoney(quote.tax, pair.from)}
          />
          <SummaryLine label={t("common.total")} value={formatMoney(quote.total, pair.from)} />
        </Stack>
      )}
      {isTradable &&
        (isExpired ? (
          <ExpiredQuote onRefresh={quoting.refresh} />
        ) : (
          <QuoteCountdown quotedAt={quote.at} expiresAt={quote.expiresAt} />
        ))}
      <MoneyButton
        label={quote ? formatTradeAction(quote) : emptyLabel}
        disabled={!isTradable || isExpired}
        isLoading={isSubmitting || quoting.isLoading}
        onPress={confirmation.confirmTrade}
      />
    </>
  );
}

function SummaryLine({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible>
      <Stack fill>
        <Text variant="secondary" color="textMuted">
          {label}
        </Text>
      </Stack>
      <Text variant="rowTitle" tabular>
        {value}
      </Text>
    </Row>
  );
}
