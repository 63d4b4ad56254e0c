import { Hono } from "hono";

import type { Schemas } from "@/lib/api/types";
import type { BankCard, CardControls } from "@/lib/cards/useCards";

import { respondWith, respondWithNothing, respondWithPage } from "./responses";
import { buildChallenge } from "./state";

export function buildCard(overrides: Partial<BankCard> = {}): BankCard {
  return {
    id: "credit-card",
    kind: "credit",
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
    .post("/card-payments/drafts", () => respondWith<typeof payment>(payment))
    .post("/card-payments", () => {
      payment = { ...payment, status: "completed", completedAt: "2027-02-01T07:00:00Z" };
      return respondWith<typeof payment>(payment);
    })
    .get("/card-payments/:id", () => respondWith<typeof payment>(payment));
}
