import { Hono } from "hono";

import type { Schemas } from "@/lib/api/types";
import type { Quote } from "@/lib/markets/useQuote";
import type { RateAlert } from "@/lib/markets/useRateAlerts";
import type { QuotedCurrency, Rate, RatePoint } from "@/lib/markets/useRates";

import { respondWith, respondWithNothing, respondWithPage } from "./responses";

type Trade = Schemas["FxTradeResponse"];

const QUOTE_MILLISECONDS = 30_000;
const PRICES: Record<QuotedCurrency, Pick<Rate, "buy" | "sell" | "mid">> = {
  USD: { buy: "48.125000", sell: "48.614000", mid: "48.369500" },
  EUR: { buy: "55.842000", sell: "56.409000", mid: "56.125500" },
  XAU: { buy: "5963.140000", sell: "6011.400000", mid: "5987.270000" },
  XAG: { buy: "78.310000", sell: "79.890000", mid: "79.100000" },
};

function buildValidity(time: number) {
  return {
    at: new Date(time).toISOString(),
    expiresAt: new Date(time + QUOTE_MILLISECONDS).toISOString(),
  };
}

export function buildRates(overrides: Partial<Rate> = {}): Rate[] {
  return (Object.keys(PRICES) as QuotedCurrency[]).map((currency) => ({
    ...PRICES[currency],
    ...buildValidity(Date.now()),
    pair: `${currency}/TRY`,
    currency,
    quoteId: currency,
    change: "0.008400",
    isStale: false,
    ...overrides,
  }));
}

/** Builds a quote for buying 2 g of gold, issued at `time`. */
export function buildQuote(overrides: Partial<Quote> = {}, time = Date.now()): Quote {
  return {
    ...PRICES.XAU,
    ...buildValidity(time),
    pair: "XAU/TRY",
    quoteId: "quote",
    fromAccountId: "try-account",
    toAccountId: "xau-account",
    fromCurrency: "TRY",
    toCurrency: "XAU",
    baseCurrency: "XAU",
    counterCurrency: "TRY",
    price: PRICES.XAU.sell,
    fromAmount: "12022.80",
    toAmount: "2.00",
    tax: "24.05",
    taxRate: "0.002000",
    total: "12046.85",
    shortfall: null,
    exceedsLimit: false,
    ...overrides,
  };
}

export function createMarketsRoutes() {
  let quoteCount = 0;
  let alerts: RateAlert[] = [];
  const tradedIds = new Set<string>();

  function buildTrade(id: string): Trade {
    const quote = {
      ...buildQuote({ quoteId: id }),
      rejectReason: null,
      canCancel: false,
      correctedAt: null,
    };
    return tradedIds.has(id)
      ? { ...quote, id, status: "completed", reference: "270201-4H8N2WQ7KD", completedAt: quote.at }
      : { ...quote, id, status: "quoted", reference: null, completedAt: null };
  }

  return new Hono()
    .get("/rates", () => respondWithPage<Rate>(buildRates()))
    .get("/rates/:currency/history", ({ req }) => {
      const prices = PRICES[req.param("currency") as QuotedCurrency];
      return respondWithPage<RatePoint>([
        {
          ...prices,
          mid: prices.buy,
          low: prices.buy,
          high: prices.buy,
          at: "2027-02-01T06:45:00Z",
        },
        { ...prices, low: prices.mid, high: prices.sell, at: "2027-02-01T07:00:00Z" },
      ]);
    })
    .post("/quotes", () => respondWith<Quote>(buildQuote({ quoteId: `quote-${++quoteCount}` })))
    .post("/fx-trades", async ({ req }) => {
      const { quoteId } = await req.json<Schemas["FxTradeRequest"]>();
      tradedIds.add(quoteId);
      return respondWith<Trade>(buildTrade(quoteId));
    })
    .get("/fx-trades/:id", ({ req }) => respondWith<Trade>(buildTrade(req.param("id"))))
    .get("/rate-alerts", () => respondWithPage<RateAlert>(alerts))
    .post("/rate-alerts", async ({ req }) => {
      const body = await req.json<Schemas["RateAlertRequest"]>();
      const alert = { ...body, id: `alert-${alerts.length}`, createdAt: "2027-02-01T07:00:00Z" };
      alerts = [alert, ...alerts];
      return respondWith<RateAlert>(alert);
    })
    .delete("/rate-alerts/:id", ({ req }) => {
      alerts = alerts.filter(({ id }) => id !== req.param("id"));
      return respondWithNothing();
    });
}
