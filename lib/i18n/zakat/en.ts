import type { tr } from "./tr";

export const en: typeof tr = {
  estimate: "Estimated zakat",
  aboveNisab: "Meets the nisab",
  belowNisab: "Below the nisab",
  metYearAgo:
    "A lunar year ago ({{date}}), your {{assets}} at Kervan also met that day's nisab of {{nisab}}.",
  notMetYearAgo:
    "A lunar year ago ({{date}}), your {{assets}} at Kervan was below that day's nisab of {{nisab}}. Unless you had other assets, a full year may not have passed.",
  noHistory:
    "We have no rates from a lunar year ago, so we could not check the one-year condition.",
  breakdown: "How it is calculated",
  outsideAssets: "Assets outside Kervan",
  cardDebt: "Card debt",
  financingDebt: "Installments due in a year",
  netAssets: "Net assets",
  nisab: "Nisab · {{grams}} of gold",
  share: "Zakat · {{rate}}",
  disclaimer:
    "This is an estimate at today's buying rates. You may want to ask a scholar about your own situation.",
  outsideTitle: "Outside Kervan",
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
