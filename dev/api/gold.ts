import { Hono } from "hono";

import type { Schemas } from "@/lib/api/types";
import type { GoldOrder } from "@/lib/gold/useGoldOrder";

import { respondWith, respondWithPage, respondWithProblem } from "./responses";
import { buildChallenge, OTP_CODE } from "./state";

const DRAFT_MILLISECONDS = 300_000;

export function buildGoldOrder(overrides: Partial<GoldOrder> = {}): GoldOrder {
  return {
    id: "gold-order",
    reference: "270201-9RT5VB3XMC",
    recipientName: "Elif Yıldız",
    source: "account",
    sourceId: "xau-account",
    sourceLastDigits: "0003",
    barGrams: 5,
    qty: 2,
    amount: "10.00",
    currency: "XAU",
    gramPrice: null,
    delivery: "address",
    branchId: null,
    branchName: null,
    city: "İstanbul",
    address: "Moda Cad. No: 12 D: 4, Kadıköy",
    status: "draft",
    createdAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + DRAFT_MILLISECONDS).toISOString(),
    placedAt: null,
    preparingAt: null,
    readyAt: null,
    deliveredAt: null,
    cancelledAt: null,
    canCancel: false,
    deliveryCode: null,
    ...overrides,
  };
}

export function createGoldRoutes() {
  let order = buildGoldOrder();
  return new Hono()
    .get("/gold-orders", () => respondWithPage<GoldOrder>(order.placedAt ? [order] : []))
    .get("/gold-orders/options", () =>
      respondWith<Schemas["GoldOrderOptionsResponse"]>({
        barGrams: [1, 5, 10, 20, 50, 100],
        maxQuantity: 20,
      }),
    )
    .get("/gold-orders/:id", () => respondWith<GoldOrder>(order))
    .post("/gold-orders/drafts", () => respondWith<GoldOrder>((order = buildGoldOrder())))
    .post("/gold-orders/drafts/:id/challenge", () =>
      respondWith<Schemas["ChallengeResponse"]>(buildChallenge()),
    )
    .post("/gold-orders", async ({ req }) => {
      const { otpCode } = await req.json<Schemas["GoldOrderSubmitRequest"]>();
      if (otpCode !== OTP_CODE) return respondWithProblem(422, "otp_invalid", { attemptsLeft: 2 });
      order = { ...order, status: "placed", placedAt: order.createdAt, canCancel: true };
      return respondWith<GoldOrder>(order);
    })
    .post("/gold-orders/:id/cancel", () => {
      order = { ...order, status: "cancelled", cancelledAt: order.createdAt, canCancel: false };
      return respondWith<GoldOrder>(order);
    });
}
