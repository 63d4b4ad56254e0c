import type { ScreenDefinition } from "@/app/navigation/definitions";
import type { Currency } from "@/utils/money";

export type MarketsRoutes = {
  Rates: undefined;
  RateDetail: { currency: Currency };
  Trade:
    | { fromAccountId?: string; toAccountId?: string; fromAmount?: string; toAmount?: string }
    | undefined;
  TradeReceipt: { tradeId: string };
};

export const marketsScreens: ScreenDefinition[] = [];
