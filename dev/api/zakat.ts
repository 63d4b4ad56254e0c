import { Hono } from "hono";

import type { Zakat } from "@/lib/zakat/useZakat";

import { respondWith } from "./responses";

export function createZakatRoutes() {
  return new Hono().get("/zakat", () =>
    respondWith<Zakat>({
      holdings: [{ currency: "TRY", balance: "600000.00", value: "600000.00" }],
      outsideAssets: "0.00",
      cardDebt: "0.00",
      financingDebt: "0.00",
      outsideDebts: "0.00",
      netAssets: "600000.00",
      nisabGoldGrams: "80.18",
      nisab: "481080.00",
      meetsNisab: true,
      yearAgo: null,
      rate: "0.025",
      amount: "15000.00",
      ratesAt: "2027-02-01T07:00:00Z",
    }),
  );
}
