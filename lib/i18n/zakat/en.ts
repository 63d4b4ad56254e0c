import type { tr } from "./tr";

export const en: typeof tr = {
  estimate: "Estimated zakat",
  aboveNisab: "Meets the nisab",
  belowNisab: "Below the nisab",
  belowNisabHint:
    "Your net assets are below the nisab. Add any assets you hold outside Kervan below.",
  metYearAgo:
    "A lunar year ago ({{date}}), you held {{assets}} at Kervan, which also met the nisab of {{nisab}}.",
  notMetYearAgo:
    "A lunar year ago ({{date}}), you held {{assets}} at Kervan, below the nisab of {{nisab}}. Unless you had other assets then, a full year may not have passed.",
  noHistory:
    "We have no rates from a lunar year ago, so we could not check the one-year condition.",
  breakdown: "How it is calculated",
  outsideAssets: "Assets outside Kervan",
  cardDebt: "Card debt",
  financingDebt: "Installments due within a year",
  netAssets: "Net assets",
  nisab: "Nisab · {{grams}} gold",
  share: "Zakat · {{rate}}",
  disclaimer:
    "This is an estimate at the bank's buying rates of {{time}}. You may want to ask a scholar about your own situation.",
  outsideTitle: "Other assets and debts",
  fields: {
    outsideMoney: "Cash and other banks",
    outsideGoldGrams: "Gold",
    outsideTradeAssets: "Trade goods and receivables",
    outsideDebts: "Other debts",
  },
  send: "Send my zakat",
  transferDescription: "Zakat",
  errors: {},
};
