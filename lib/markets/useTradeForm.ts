import { useCallback, useState } from "react";

import type { Account } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { parseAmount } from "@/utils/amountInput";
import { Decimal } from "@/utils/money";

import {
  hasUnknownAccount,
  listSourceAccounts,
  listTargetAccounts,
  pickAccount,
  resolvePresetPair,
  type TradeLeg,
  type TradePair,
  type TradePreset,
} from "./tradeSelection";
import { useQuote } from "./useQuote";

/** The leg that the user set. The quote fills in the other, or both for `useAll`. */
interface TradeInput {
  field: TradeLeg | "useAll";
  text: string;
}

const EMPTY_INPUT: TradeInput = { field: "fromAmount", text: "" };

export type TradeForm = ReturnType<typeof useTradeForm>;

/** The pair, accounts and amount of a trade, and the server's quote for them. */
export function useTradeForm(preset: TradePreset, accounts: Account[]) {
  const { language, formatNumber } = useFormat();
  const [selection, setSelection] = useState(() =>
    selectAccounts(accounts, resolvePresetPair(preset, accounts), {
      sourceId: preset.fromAccountId,
      targetId: preset.toAccountId,
    }),
  );
  const { pair, sourceId, targetId } = selection;
  const [input, setInput] = useState((): TradeInput => {
    const amount = preset.toAmount ?? preset.fromAmount;
    if (!amount || hasUnknownAccount(preset, accounts)) return EMPTY_INPUT;
    return { field: preset.toAmount ? "toAmount" : "fromAmount", text: formatNumber(amount) };
  });

  const sources = listSourceAccounts(accounts, pair.from);
  const targets = listTargetAccounts(accounts, pair.to);
  const source = pickAccount(sources, sourceId);
  const target = pickAccount(targets, targetId);

  const amount = parseAmount(input.text, language);
  const isUsingAll = input.field === "useAll";
  const hasAmount = isUsingAll || (amount !== null && !new Decimal(amount).isZero());
  const quoting = useQuote(
    source && target && hasAmount
      ? { fromAccountId: source.id, toAccountId: target.id, [input.field]: isUsingAll || amount }
      : null,
  );

  const changePair = useCallback(
    (nextPair: TradePair) => {
      if (nextPair.from === selection.pair.from && nextPair.to === selection.pair.to) return;
      setSelection(selectAccounts(accounts, nextPair, selection));
      setInput(EMPTY_INPUT);
    },
    [accounts, selection],
  );

  return {
    pair,
    changePair,
    sources,
    source,
    setSourceId: (id: string) => setSelection({ ...selection, sourceId: id }),
    targets,
    target,
    setTargetId: (id: string) => setSelection({ ...selection, targetId: id }),
    input,
    setInput,
    amount,
    quoting,
  };
}

/** The defaults are stored, so that a change of balance cannot swap an account under a quote. */
function selectAccounts(
  accounts: Account[],
  pair: TradePair,
  chosen: { sourceId?: string; targetId?: string },
) {
  return {
    pair,
    sourceId: pickAccount(listSourceAccounts(accounts, pair.from), chosen.sourceId)?.id,
    targetId: pickAccount(listTargetAccounts(accounts, pair.to), chosen.targetId)?.id,
  };
}
