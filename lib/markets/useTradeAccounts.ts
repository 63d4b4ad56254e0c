import { useState } from "react";

import type { Account } from "@/lib/api/types";

import {
  listSourceAccounts,
  listTargetAccounts,
  getSelectedAccount,
  resolvePresetPair,
  type TradePair,
  type TradePreset,
} from "./tradeSelection";

export type TradeAccounts = ReturnType<typeof useTradeAccounts>;

/** Holds the trade's currency pair and the eligible and selected accounts for each side. */
export function useTradeAccounts(preset: TradePreset, accounts: Account[]) {
  const [selection, setSelection] = useState(() =>
    selectAccounts(accounts, resolvePresetPair(preset, accounts), {
      sourceId: preset.fromAccountId,
      targetId: preset.toAccountId,
    }),
  );
  const { pair, sourceId, targetId } = selection;
  const sources = listSourceAccounts(accounts, pair.from);
  const targets = listTargetAccounts(accounts, pair.to);
  return {
    pair,
    changePair: (nextPair: TradePair) =>
      setSelection(selectAccounts(accounts, nextPair, selection)),
    sources,
    source: getSelectedAccount(sources, sourceId),
    setSourceId: (id: string) => setSelection({ ...selection, sourceId: id }),
    targets,
    target: getSelectedAccount(targets, targetId),
    setTargetId: (id: string) => setSelection({ ...selection, targetId: id }),
  };
}

/** Resolves default accounts to ids, so that a balance change cannot switch the selection. */
function selectAccounts(
  accounts: Account[],
  pair: TradePair,
  chosen: { sourceId?: string; targetId?: string },
) {
  return {
    pair,
    sourceId: getSelectedAccount(listSourceAccounts(accounts, pair.from), chosen.sourceId)?.id,
    targetId: getSelectedAccount(listTargetAccounts(accounts, pair.to), chosen.targetId)?.id,
  };
}
