import { useState } from "react";

import { useFormat } from "@/lib/i18n/useFormat";
import { parseAmount } from "@/utils/amountInput";
import { type Currency, Decimal } from "@/utils/money";

import type { TradeLeg, TradePair, TradePreset } from "./tradeSelection";
import { useQuote } from "./useQuote";
import type { TradeAccounts } from "./useTradeAccounts";

export type PresetAmount = Pick<TradePreset, TradeLeg>;

/**
 * The typed amount. It is tied to `currency` instead of the source or target side, so that "2 g" is
 * kept when the user switches from buy to sell.
 */
interface TradeInput {
  currency: Currency;
  text: string;
  isUsingAll?: boolean;
}

/** Returns the field of the quote request that `input` sets, if it applies to `pair`. */
function getInputField(
  { currency, isUsingAll }: TradeInput,
  pair: TradePair,
): TradeLeg | "useAll" | undefined {
  if (currency === pair.from) return isUsingAll ? "useAll" : "fromAmount";
  return currency === pair.to && !isUsingAll ? "toAmount" : undefined;
}

/** Holds the entered amount and fetches the server's quote for it. */
export function useTradeAmount({ pair, source, target }: TradeAccounts, preset: PresetAmount) {
  const { language, formatNumber } = useFormat();
  const [presetInput] = useState((): TradeInput => {
    const amount = preset.toAmount ?? preset.fromAmount;
    return {
      currency: preset.toAmount ? pair.to : pair.from,
      text: amount ? formatNumber(amount) : "",
    };
  });
  const [input, setInput] = useState(presetInput);

  const field = getInputField(input, pair);
  const amount = parseAmount(input.text, language);
  const isUsingAll = field === "useAll";
  const hasAmount = isUsingAll || (amount !== null && !new Decimal(amount).isZero());
  const quoting = useQuote(
    source && target && field && hasAmount
      ? { fromAccountId: source.id, toAccountId: target.id, [field]: isUsingAll || amount }
      : null,
  );

  return {
    field,
    text: input.text,
    amount,
    isDirty: field !== undefined && input !== presetInput && input.text !== "",
    setInput,
    quoting,
  };
}
