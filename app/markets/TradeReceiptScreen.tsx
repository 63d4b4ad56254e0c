import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Button } from "@/components/Button";
import { DetailList } from "@/components/DetailList";
import { LargeAmount } from "@/components/LargeAmount";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { ShareableReceipt, ShareReceiptButton } from "@/components/ShareableReceipt";
import { Row } from "@/components/Stack";
import { SaveTransactionButton } from "@/components/saved/SaveTransactionButton";
import { getAccountName } from "@/lib/accounts/names";
import { useAccounts } from "@/lib/accounts/useAccounts";
import type { Schemas } from "@/lib/api/types";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useFormat } from "@/lib/i18n/useFormat";
import { getTradeMode } from "@/lib/markets/tradeSelection";
import { useTradeNames } from "@/lib/markets/useTradeNames";

export function TradeReceiptScreen({ navigation, route }: ScreenProps<"TradeReceipt">) {
  const { t } = useTranslation();
  const query = useApiQuery("/fx-trades/{id}", { path: { id: route.params.tradeId } });
  return (
    <Screen
      queries={[query]}
      footer={<Button label={t("common.done")} onPress={navigation.goBack} />}
    >
      <QueryView query={query}>
        {(trade) =>
          trade.status === "completed" ? (
            <TradeReceipt trade={trade} />
          ) : (
            <ResultHeader
              icon="close"
              tone="textMuted"
              title={t("markets.receipt.unusedTitle")}
              message={t("markets.receipt.unusedMessage")}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function TradeReceipt({ trade }: { trade: Schemas["FxTradeResponse"] }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatPercent } = useFormat();
  const { formatQuantity, formatUnitPrice } = useTradeNames();
  const receiptRef = useRef<View>(null);
  const accounts = useAccounts().data;
  const { fromAccountId, toAccountId, fromAmount, toAmount, fromCurrency, toCurrency } = trade;
  const mode = getTradeMode({ from: fromCurrency, to: toCurrency });
  const isBuying = mode === "buy";
  const [paid, received] = [
    formatQuantity(fromAmount, fromCurrency),
    formatQuantity(toAmount, toCurrency),
  ];
  // A repeat keeps the quantity of the asset, and takes its TRY side from a fresh quote.
  const saved =
    mode === "sell"
      ? { name: t("markets.trade.sell", { quantity: paid }), amount: { fromAmount } }
      : { name: t("markets.trade.buy", { quantity: received }), amount: { toAmount } };

  function describeAccount(accountId: string) {
    const account = accounts?.find(({ id }) => id === accountId);
    return account && `${getAccountName(account, t)} ···· ${account.iban.slice(-4)}`;
  }

  return (
    <>
      <ShareableReceipt ref={receiptRef}>
        <ResultHeader title={t(`markets.receipt.headlines.${mode}`)}>
          <LargeAmount signed amount={toAmount} currency={toCurrency} />
        </ResultHeader>
        <DetailList
          details={[
            { label: t("markets.receipt.rate"), value: formatUnitPrice(trade) },
            { label: t(isBuying ? "common.amount" : "markets.receipt.sold"), value: paid },
            {
              label: t("markets.trade.tax", { percent: formatPercent(trade.taxRate) }),
              value: isBuying && formatMoney(trade.tax, fromCurrency),
            },
            { label: t("common.total"), value: isBuying && formatMoney(trade.total, fromCurrency) },
            { label: t("markets.trade.source"), value: describeAccount(fromAccountId) },
            { label: t("markets.trade.target"), value: describeAccount(toAccountId) },
            {
              label: t("common.date"),
              value: trade.completedAt && formatDate(trade.completedAt, "dateTime"),
            },
            { label: t("common.reference"), value: trade.reference },
          ]}
        />
      </ShareableReceipt>
      <Row>
        <ShareReceiptButton fill receiptRef={receiptRef} reference={trade.reference ?? trade.id} />
        <SaveTransactionButton
          fill
          defaultName={saved.name}
          transaction={{ kind: "fx", payload: { fromAccountId, toAccountId, ...saved.amount } }}
        />
      </Row>
    </>
  );
}
