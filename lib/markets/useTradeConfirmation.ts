import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { getData } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import { useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { useApi } from "@/lib/services";
import { useHasExpired } from "@/lib/useCountdown";

import type { Quote } from "./useQuote";

export type TradeConfirmation = ReturnType<typeof useTradeConfirmation>;

/** Submits `quote` exactly once and shows its receipt. */
export function useTradeConfirmation(quote: Quote | undefined) {
  const api = useApi();
  const navigation = useNavigation();
  const primeQuery = usePrimeQuery();
  const [submittedQuoteId, setSubmittedQuoteId] = useState<string>();
  const quoteId = quote?.quoteId ?? "";
  const resultScreen = { name: "TradeReceipt", params: { tradeId: quoteId } } as const;

  const action = useMoneyAction({
    subject: { path: "/fx-trades/{id}", id: quoteId, resultScreen },
    send: (header) => getData(api.POST("/fx-trades", { params: { header }, body: { quoteId } })),
    onSuccess: (trade) => {
      primeQuery("/fx-trades/{id}", { path: { id: quoteId } }, trade);
      // Replaces only this screen, unlike `showResult`, so that a gold order form below it in the
      // stack is kept.
      navigation.dispatch(StackActions.replace(resultScreen.name, resultScreen.params));
    },
  });

  // An error applies only to the submitted quote, so a new quote hides it.
  const error = submittedQuoteId === quoteId ? action.error : undefined;
  const isExpiredOnServer = hasErrorCode(error, "quote_expired");
  const isExpired = useHasExpired(quote?.expiresAt) || isExpiredOnServer;
  const isSubmitting = action.status === "submitting" || action.status === "succeeded";

  function confirmTrade() {
    setSubmittedQuoteId(quoteId);
    void action.submit();
  }

  return {
    action,
    error: isExpiredOnServer ? undefined : error,
    isExpired: isExpired && !isSubmitting,
    isSubmitting,
    confirmTrade,
  };
}
