import { Hono } from "hono";

import type { SavingOrder, SavingOrderDetail, SavingPlan } from "@/lib/saving/useSavingOrders";

import { respondWith, respondWithPage } from "./responses";

const PLAN: SavingPlan = {
  estimate: {
    price: "6011.4",
    quantity: "0.83",
    tax: "9.98",
    total: "4999.45",
    isAboveMaxPrice: false,
  },
  estimatedGoalDate: "2028-11-05",
  willNeedApproval: false,
};

export function buildSavingOrder(overrides: Partial<SavingOrderDetail> = {}): SavingOrderDetail {
  return {
    id: "saving-order",
    fromAccountId: "try-account",
    toAccountId: "gold-account",
    currency: "XAU",
    amount: "5000.00",
    quantity: null,
    maxPrice: "6500.000000",
    name: "Umre",
    goalQuantity: "20.00",
    frequency: "monthly",
    startDate: "2026-11-05",
    nextDate: "2027-02-05",
    status: "active",
    createdAt: "2026-11-01T09:00:00Z",
    progress: { quantity: "2.50", cost: "14750.00", averageCost: "5900.000000" },
    plan: PLAN,
    currentValue: "14907.87",
    isWaitingForRate: false,
    canManage: true,
    canChange: true,
    runs: [],
    ...overrides,
  };
}

export function createSavingRoutes() {
  const respondWithOrder = () => respondWith<SavingOrderDetail>(buildSavingOrder());
  return new Hono()
    .get("/saving-orders", () => respondWithPage<SavingOrder>([]))
    .get("/saving-orders/ended", () => respondWithPage<SavingOrder>([]))
    .post("/saving-orders/preview", () => respondWith<SavingPlan>(PLAN))
    .post("/saving-orders", respondWithOrder)
    .get("/saving-orders/:id", respondWithOrder)
    .put("/saving-orders/:id", respondWithOrder)
    .post("/saving-orders/:id/skip", respondWithOrder);
}
