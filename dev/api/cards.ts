import { Hono } from "hono";

import type { Schemas } from "@/lib/api/types";
import type { BankCard, CardControls } from "@/lib/cards/useCards";

import { respondWith, respondWithNothing, respondWithPage } from "./responses";
import { buildChallenge } from "./state";

export function buildBilling(
  overrides: Partial<Schemas["CardBillingResponse"]> = {},
): Schemas["CardBillingResponse"] {
  return {
    iban: "TR330006100519786457841326",
    cutOffDay: 25,
    nextCutOffDate: "2027-02-25",
    creditBalance: "0.00",
    latestStatement: null,
    automaticPayment: null,
    ...overrides,
  };
}

export const CARD_STATEMENT: Schemas["CardStatementDetailResponse"] = {
  id: "card-statement",
  cardId: "credit-card",
  status: "unpaid",
  periodStartDate: "2026-12-26",
  cutOffDate: "2027-01-25",
  dueDate: "2027-02-04",
  openingDebt: "0.00",
  charges: "250.00",
  credits: "0.00",
  closingDebt: "250.00",
  totalDue: "250.00",
  minimumPayment: "50.00",
  paidAmount: "0.00",
  remainingDue: "250.00",
  remainingMinimum: "50.00",
  overdueAmount: "0.00",
  holderName: "Elif Yıldız",
  address: "Moda Caddesi 12, Kadıköy, İstanbul",
  lastFourDigits: "9034",
  limit: "50000.00",
  nextCutOffDate: "2027-02-25",
  nextDueDate: "2027-03-08",
  lines: [
    {
      transactionId: "card-purchase",
      kind: "purchase",
      date: "2027-01-12",
      purchaseDate: null,
      amount: "250.00",
      merchantName: "Café Central",
      category: "dining",
      installmentIndex: null,
      installmentCount: 1,
      originalAmount: "4.500",
      originalCurrency: "EUR",
    },
  ],
};

export function buildCard(overrides: Partial<BankCard> = {}): BankCard {
  return {
    id: "credit-card",
    kind: "credit",
    status: "active",
    restriction: null,
    accountId: null,
    holderName: "Elif Yıldız",
    maskedPan: "•••• •••• •••• 9034",
    lastFourDigits: "9034",
    expiryMonth: 9,
    expiryYear: 2035,
    limit: "50000.00",
    available: "49100.00",
    debt: "900.00",
    dueDebt: "300.00",
    onlineOn: true,
    abroadOn: false,
    contactlessOn: true,
    frozen: false,
    rewardPoints: "1284.75",
    billing: buildBilling(),
    virtual: null,
    order: null,
    canPay: true,
    canManage: true,
    ...overrides,
  };
}

export function createCardsRoutes() {
  let card = buildCard();
  let payment: Schemas["DebtPaymentResponse"] = {
    id: "card-payment",
    reference: "270201-4HQ8ZK2M7C",
    cardId: card.id,
    fromAccountId: "try-account",
    amount: "300.00",
    status: "draft",
    completedAt: null,
  };
  return new Hono()
    .get("/cards", () => respondWithPage<BankCard>([card]))
    .patch("/cards/:id", async ({ req }) => {
      card = { ...card, ...(await req.json<CardControls>()) };
      return respondWith<BankCard>(card);
    })
    .get("/cards/:id/spending", () =>
      respondWithPage<Schemas["MonthlySpendingResponse"]>([
        {
          month: "2027-02-01",
          total: "900.00",
          categories: [{ category: "shopping", amount: "900.00", transactionCount: 1 }],
        },
        { month: "2027-01-01", total: "0.00", categories: [] },
      ]),
    )
    .get("/cards/:id/transactions", () => respondWithPage<Schemas["CardTransactionResponse"]>([]))
    .get("/cards/:id/installments", () => respondWithPage<Schemas["CardInstallmentResponse"]>([]))
    .post("/cards/:id/pin/challenge", () =>
      respondWith<Schemas["ChallengeResponse"]>(buildChallenge()),
    )
    .post("/cards/:id/pin", respondWithNothing)
    .get("/cards/:id/statements", () =>
      respondWithPage<Schemas["CardStatementResponse"]>([CARD_STATEMENT]),
    )
    .get("/card-statements/:id", () => respondWith<typeof CARD_STATEMENT>(CARD_STATEMENT))
    .get("/card-applications", () => respondWithPage<Schemas["CardApplicationResponse"]>([]))
    .get("/card-orders", () => respondWithPage<Schemas["CardOrderResponse"]>([]))
    .put("/cards/:id/automatic-payment", respondWithNothing)
    .post("/cards/:id/activate", respondWithNothing)
    .post("/cards/:id/number/challenge", () =>
      respondWith<Schemas["ChallengeResponse"]>(buildChallenge()),
    )
    .post("/cards/:id/number", () =>
      respondWith<Schemas["CardSecretsResponse"]>({
        cardNumber: "9792000000000003",
        securityCode: "042",
        displaySeconds: 30,
      }),
    )
    .post("/card-payments/drafts", () => respondWith<typeof payment>(payment))
    .post("/card-payments", () => {
      payment = { ...payment, status: "completed", completedAt: "2027-02-01T07:00:00Z" };
      return respondWith<typeof payment>(payment);
    })
    .get("/card-payments/:id", () => respondWith<typeof payment>(payment));
}
