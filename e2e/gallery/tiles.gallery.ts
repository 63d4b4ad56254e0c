import logins from "@/dev/logins.json";
import type { Schemas } from "@/lib/api/types";

import { test } from "../support/gallery";
import { createCustomer } from "../support/server";

type Line = Schemas["StatementLine"];
type Movement = Pick<Line, "kind" | "counterparty" | "amount" | "category">;

const CLOSING_BALANCE = 420_000;
const LINE_INTERVAL_MILLISECONDS = 60_000;
const HEADER_HEIGHT = 480;
const ROW_HEIGHT = 66;

const KINDS: [kind: Line["kind"], counterparty: string, amount: string][] = [
  ["fast", "Mehmet Işık", "-2400.00"],
  ["fee", "Mehmet Işık", "-7.97"],
  ["tax", "Mehmet Işık", "-0.40"],
  ["eft", "Marmara Yazılım", "9425.00"],
  ["card_purchase", "Iğdır Kuruyemiş", "-184.90"],
  ["card_refund", "Lale Giyim", "649.00"],
  ["cash_withdrawal", "Moda ATM", "-4000.00"],
  ["bill_payment", "Boğaz Elektrik", "-812.40"],
  ["qr_payment", "Çınar Market", "-386.50"],
  ["cash_deposit", "Kadıköy Şubesi", "5000.00"],
  ["card_payment", "", "-8240.15"],
  ["loan_repayment", "", "-6120.00"],
  ["financing", "", "60000.00"],
  ["fx_trade", "", "-4310.00"],
  ["gold_order", "", "-6011.40"],
  ["donation", "Umut Vakfı", "-500.00"],
  ["participation_deposit", "", "-25000.00"],
  ["profit_share", "", "684.12"],
  ["participation_loss", "", "-42.10"],
  ["participation_withdrawal", "", "25000.00"],
  ["payroll", "", "-96000.00"],
  ["payroll_refund", "", "32000.00"],
  ["reversal", "Ayşe Yıldız", "70.00"],
];

const PURCHASES: Record<Schemas["SpendingCategory"], [merchant: string, amount: string]> = {
  groceries: ["Bereket Market", "-1184.90"],
  dining: ["Hünkâr Lokantası", "-640.00"],
  transport: ["Yol Akaryakıt", "-1850.00"],
  shopping: ["Lale Giyim", "-1299.00"],
  bills: ["Ege Sigorta", "-920.00"],
  health: ["Şifa Eczanesi", "-312.75"],
  travel: ["Turna Hava Yolları", "-4780.00"],
  education: ["Kalem Kitabevi", "-455.00"],
  entertainment: ["Moda Sineması", "-380.00"],
  gold: ["Çarşı Kuyumcusu", "-6011.40"],
  other: ["Usta Terzi", "-250.00"],
};

const SCENES: Record<string, Movement[]> = {
  "all-kinds": KINDS.map(([kind, counterparty, amount]) => ({
    kind,
    counterparty,
    amount,
    category: null,
  })),
  "all-categories": Object.entries(PURCHASES).map(([category, [counterparty, amount]]) => ({
    kind: "card_purchase",
    counterparty,
    amount,
    category: category as Line["category"],
  })),
};

function buildLines(movements: Movement[]) {
  return movements.map((movement, index) => {
    const laterTotal = movements
      .slice(0, index)
      .reduce((sum, { amount }) => sum + Number(amount), 0);
    return {
      ...movement,
      id: String(movements.length - index),
      date: new Date(Date.now() - index * LINE_INTERVAL_MILLISECONDS).toISOString(),
      balanceAfter: (CLOSING_BALANCE - laterTotal).toFixed(2),
      description: "",
    };
  });
}

for (const [state, movements] of Object.entries(SCENES)) {
  test(`a statement with ${state}`, async ({ app, page, capture }) => {
    const height = HEADER_HEIGHT + movements.length * ROW_HEIGHT;
    await page.setViewportSize({ ...page.viewportSize()!, height });
    await app.interceptRequests(/\/statements$/, {
      items: buildLines(movements),
      nextCursor: null,
    });
    await app.signIn(await createCustomer(CLOSING_BALANCE.toFixed(2)));
    await app.pressButton(/^Cari hesap/);
    await app.expectText(movements.at(-1)!.counterparty);
    await capture("AccountDetail", state);
  });
}

test("a debit card purchase", async ({ app, capture }) => {
  await app.signIn(logins.individual);
  await app.pressButton(/^Cari hesap/);
  await app.expectText(/^Kart harcaması/);
  await capture("AccountDetail", "purchases");

  await app
    .getButton(/Kart harcaması/)
    .first()
    .click();
  await app.expectText("Kategori");
  await capture("StatementLine", "purchase");
});
