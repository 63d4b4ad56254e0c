import { Hono } from "hono";

import type { Schemas } from "@/lib/api/types";
import type { Bill, Biller, BillPayment, BillSubscription } from "@/lib/bills/queries";

import { respondWith, respondWithPage, respondWithProblem } from "./responses";
import { buildChallenge, OTP_CODE } from "./state";

const ELECTRICITY: Biller = {
  id: "lodos-elektrik",
  name: "Lodos Elektrik",
  category: "electricity",
  kind: "bill",
  subscriberNumberFormat: { kind: "contract", minLength: 10, maxLength: 10 },
  minAmount: null,
  maxAmount: null,
  suggestedAmounts: [],
};
const CHARITY: Biller = {
  id: "bir-lokma",
  name: "Bir Lokma Aşevi Vakfı",
  category: "charity",
  kind: "donation",
  subscriberNumberFormat: null,
  minAmount: "10.00",
  maxAmount: null,
  suggestedAmounts: ["100.00", "500.00"],
};
const SUBSCRIBER = {
  billerId: ELECTRICITY.id,
  billerName: ELECTRICITY.name,
  category: ELECTRICITY.category,
  kind: ELECTRICITY.kind,
  subscriberNumber: "4002183765",
  maskedHolderName: "EL**** YI****",
};

export function buildBill(overrides: Partial<Bill> = {}): Bill {
  return {
    billNumber: "2099020001",
    amount: "412.60",
    dueDate: "2099-02-10",
    paymentId: null,
    paymentStatus: null,
    willBePaidAutomatically: false,
    errorCode: null,
    ...overrides,
  };
}

export function buildBillSubscription(overrides: Partial<BillSubscription> = {}): BillSubscription {
  return {
    ...SUBSCRIBER,
    id: "subscription",
    name: "Ev elektrik",
    bills: [buildBill()],
    automaticPayment: null,
    canManage: true,
    ...overrides,
  };
}

export function buildBillPayment(overrides: Partial<BillPayment> = {}): BillPayment {
  const { billNumber, amount, dueDate } = buildBill();
  return {
    ...SUBSCRIBER,
    id: "bill-payment",
    status: "draft",
    reference: "270201-4KD8WQ2MZT",
    billNumber,
    dueDate,
    amount,
    accountId: "try-account",
    cardId: null,
    isZakat: false,
    isAutomatic: false,
    rejectReason: null,
    createdAt: new Date().toISOString(),
    debitedAt: null,
    willNeedApproval: false,
    canCancel: false,
    ...overrides,
  };
}

export function createBillsRoutes() {
  let payment = buildBillPayment();
  const subscription = buildBillSubscription();
  return new Hono()
    .get("/billers", () => respondWithPage<Biller>([ELECTRICITY, CHARITY]))
    .post("/bills/lookup", () =>
      respondWith<Schemas["SubscriberResponse"]>({
        biller: ELECTRICITY,
        subscriberNumber: subscription.subscriberNumber,
        maskedHolderName: subscription.maskedHolderName,
        bills: subscription.bills,
        subscriptionId: subscription.id,
      }),
    )
    .get("/bill-subscriptions", () => respondWithPage<BillSubscription>([subscription]))
    .get("/bill-subscriptions/:id", () => respondWith<BillSubscription>(subscription))
    .get("/bill-payments", () => respondWithPage<BillPayment>(payment.debitedAt ? [payment] : []))
    .get("/bill-payments/:id", () => respondWith<BillPayment>(payment))
    .post("/bill-payments/drafts", () => respondWith<BillPayment>((payment = buildBillPayment())))
    .post("/bill-payments/drafts/:id/challenge", () =>
      respondWith<Schemas["ChallengeResponse"]>(buildChallenge()),
    )
    .post("/bill-payments", async ({ req }) => {
      const { otpCode } = await req.json<Schemas["BillPaymentSubmitRequest"]>();
      if (otpCode !== OTP_CODE) return respondWithProblem(422, "otp_invalid", { attemptsLeft: 2 });
      payment = { ...payment, status: "paid", debitedAt: payment.createdAt };
      return respondWith<BillPayment>(payment);
    });
}
