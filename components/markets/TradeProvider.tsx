import { createContext, type PropsWithChildren, useContext } from "react";

import { DiscardGuard } from "@/components/DiscardGuard";
import { Stack } from "@/components/Stack";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import type { TradeAccounts } from "@/lib/markets/useTradeAccounts";
import { type PresetAmount, useTradeAmount } from "@/lib/markets/useTradeAmount";
import { type TradeConfirmation, useTradeConfirmation } from "@/lib/markets/useTradeConfirmation";
import { isOutcomeUnknown } from "@/lib/moneyActions/useMoneyAction";

type Trade = ReturnType<typeof useTradeAmount> & { confirmation: TradeConfirmation };

const TradeContext = createContext<Trade | null>(null);

interface TradeProviderProps extends PropsWithChildren {
  accounts: TradeAccounts;
  preset: PresetAmount;
}

/** Holds the amount and its quote, so that a keystroke re-renders only `useTrade` consumers. */
export function TradeProvider({ accounts, preset, children }: TradeProviderProps) {
  const tradeAmount = useTradeAmount(accounts, preset);
  const confirmation = useTradeConfirmation(tradeAmount.quoting.quote);
  const { action, isSubmitting } = confirmation;

  if (isOutcomeUnknown(action)) return <UnknownOutcome action={action} />;
  return (
    <TradeContext value={{ ...tradeAmount, confirmation }}>
      <Stack fill style={{ pointerEvents: isSubmitting ? "none" : "auto" }}>
        {children}
      </Stack>
      <DiscardGuard hasInput={tradeAmount.isDirty && !isSubmitting} />
    </TradeContext>
  );
}

export function useTrade(): Trade {
  const trade = useContext(TradeContext);
  if (!trade) throw new Error("useTrade was called outside a TradeProvider");
  return trade;
}
