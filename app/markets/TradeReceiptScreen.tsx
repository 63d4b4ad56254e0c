import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { LargeAmount } from "@/components/LargeAmount";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { ResultSkeleton } from "@/components/ResultSkeleton";
import { Screen } from "@/components/Screen";
import { ShareableReceipt, ShareReceiptButton } from "@/components/ShareableReceipt";
import { TradeDetails } from "@/components/markets/TradeDetails";
import { UnfinishedTrade } from "@/components/markets/UnfinishedTrade";
import { SaveTransactionButton } from "@/components/saved/SaveTransactionButton";
import { STATUS_APPEARANCES } from "@/components/transfers/appearances";
import type { Schemas } from "@/lib/api/types";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { getTradeMode } from "@/lib/markets/tradeSelection";
import { useTradeFormat } from "@/lib/markets/useTradeFormat";
import { useCompactLayout } from "@/lib/useCompactLayout";

export function TradeReceiptScreen({ navigation, route }: ScreenProps<"TradeReceipt">) {
  const { t } = useTranslation();
  const receiptRef = useRef<View>(null);
  const query = useApiQuery("/fx-trades/{id}", { path: { id: route.params.tradeId } });
  const isCompact = useCompactLayout();

  const actions = query.data?.reference && (
    <ButtonRow>
      <ShareReceiptButton fill receiptRef={receiptRef} reference={query.data.reference} />
      <SaveTradeButton trade={query.data} />
    </ButtonRow>
  );
  const footer = (
    <>
      {!isCompact && actions}
      <Button label={t("common.done")} onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query} skeleton={<ResultSkeleton />}>
        {(trade) =>
          trade.status === "completed" ? (
            <ShareableReceipt ref={receiptRef}>
              <TradeHeader trade={trade} />
              <TradeDetails trade={trade} />
            </ShareableReceipt>
          ) : (
            <UnfinishedTrade trade={trade} />
          )
        }
      </QueryView>
      {/* In the compact layout, these actions would make the footer cover the receipt. */}
      {isCompact && actions}
    </Screen>
  );
}

function TradeHeader({ trade }: { trade: Schemas["FxTradeResponse"] }) {
  const { t } = useTranslation();
  if (trade.correctedAt) {
    return (
      <>
        <ResultHeader title={t("markets.receipt.reversedTitle")} {...STATUS_APPEARANCES.reversed}>
          <LargeAmount amount={trade.toAmount} currency={trade.toCurrency} />
        </ResultHeader>
        <Banner tone="warning" message={t("markets.receipt.reversedMessage")} />
      </>
    );
  }
  const mode = getTradeMode({ from: trade.fromCurrency, to: trade.toCurrency });
  return (
    <ResultHeader title={t(`markets.receipt.headlines.${mode}`)}>
      <LargeAmount signed amount={trade.toAmount} currency={trade.toCurrency} />
    </ResultHeader>
  );
}

/**
 * Saves the trade with `toAmount`, or with `fromAmount` for a sale to TRY. Running the saved trade
 * gets the other amount from a new quote.
 */
function SaveTradeButton({ trade }: { trade: Schemas["FxTradeResponse"] }) {
  const { formatTradeAction } = useTradeFormat();
  const { fromAccountId, toAccountId, fromAmount, toAmount } = trade;
  const amount = trade.toCurrency === "TRY" ? { fromAmount } : { toAmount };
  return (
    <SaveTransactionButton
      fill
      defaultName={formatTradeAction(trade)}
      transaction={{ kind: "fx", payload: { fromAccountId, toAccountId, ...amount } }}
    />
  );
}
