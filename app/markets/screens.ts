import type { ScreenDefinition } from "@/app/navigation/definitions";
import type { TradePreset } from "@/lib/markets/tradeSelection";
import type { Currency } from "@/utils/money";

export type MarketsRoutes = {
  Rates: undefined;
  RateDetail: { currency: Currency };
  Trade: TradePreset | undefined;
  TradeReceipt: { tradeId: string };
};

export const marketsScreens: ScreenDefinition[] = [
  {
    name: "MarketsTab",
    access: "tab",
    getComponent: () => require("./MarketsScreen").MarketsScreen,
  },
  {
    name: "Rates",
    access: "public",
    title: "markets.rates.title",
    hasLargeTitle: true,
    getComponent: () => require("./RatesScreen").RatesScreen,
  },
  {
    name: "RateDetail",
    access: "public",
    title: "markets.detail.title",
    getComponent: () => require("./RateDetailScreen").RateDetailScreen,
  },
  {
    name: "Trade",
    access: "signedIn",
    title: "markets.trade.title",
    getComponent: () => require("./TradeScreen").TradeScreen,
  },
  {
    name: "TradeReceipt",
    access: "signedIn",
    title: "markets.receipt.title",
    getComponent: () => require("./TradeReceiptScreen").TradeReceiptScreen,
  },
];
