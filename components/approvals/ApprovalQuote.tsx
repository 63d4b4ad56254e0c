import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { CountdownBar } from "@/components/CountdownBar";
import { Skeleton } from "@/components/Skeleton";
import { Stack } from "@/components/Stack";
import { SummaryLine } from "@/components/SummaryLine";
import { Text } from "@/components/Text";
import { ExpiredQuote } from "@/components/markets/ExpiredQuote";
import type { useApprovalQuote } from "@/lib/approvals/useApprovalQuote";
import { useTradeFormat } from "@/lib/markets/useTradeFormat";
import { useHasExpired } from "@/lib/useCountdown";

/** Shows the quote that the last approver of a trade confirms. */
export function ApprovalQuote({ quote, quoting }: ReturnType<typeof useApprovalQuote>) {
  const { t } = useTranslation();
  const { formatQuantity, formatUnitPrice } = useTradeFormat();
  const isExpired = useHasExpired(quote?.expiresAt);

  if (quoting.error) return <ErrorBanner error={quoting.error} onRetry={quoting.run} />;
  if (!quote) {
    return (
      <Card accessible role="progressbar" aria-label={t("markets.trade.pricing")}>
        <Skeleton width="60%" height={22} />
        <Skeleton />
        <Skeleton />
      </Card>
    );
  }
  if (isExpired) return <ExpiredQuote onRefresh={quoting.run} isRefreshing={quoting.isRunning} />;
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="rowTitle" tabular>
          {formatUnitPrice(quote)}
        </Text>
        <SummaryLine
          label={t("approvals.trade.paid")}
          value={formatQuantity(quote.total, quote.fromCurrency)}
        />
        <SummaryLine
          label={t("approvals.trade.received")}
          value={formatQuantity(quote.toAmount, quote.toCurrency)}
        />
      </Stack>
      <CountdownBar
        label={t("markets.trade.priceHeld")}
        startedAt={quote.at}
        expiresAt={quote.expiresAt}
      />
    </Card>
  );
}
