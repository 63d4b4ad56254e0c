import { Hono } from "hono";

import type { OtpProof, Schemas } from "@/lib/api/types";
import type { Application, ApplicationDetail, Contract } from "@/lib/financing/queries";

import { SCHEDULE } from "./calculators";
import { buildLegalDocument } from "./loans";
import { respondWith, respondWithPage, respondWithProblem } from "./responses";
import { buildChallenge, OTP_CODE } from "./state";

export function buildApplication(overrides: Partial<ApplicationDetail> = {}): ApplicationDetail {
  return {
    id: "application",
    reference: "270201-6C2V8ZQ4HE",
    product: "general_goods",
    isCommercial: false,
    price: "12500.00",
    sellerIban: "TR060006200000471006298814",
    sellerName: "Ege Makine A.Ş.",
    amount: "10000.00",
    termMonths: 2,
    income: "60000.00",
    monthlyProfitRate: "0.04",
    installmentAmount: "5393.29",
    totalAmount: "10786.59",
    annualCostRate: "0.837337",
    goodsDescription: null,
    energyClass: null,
    ownsHome: null,
    requestedAmount: null,
    requestedTermMonths: null,
    requestedDocumentKind: null,
    requestedDocumentNote: null,
    documents: [],
    status: "submitted",
    rejectReason: null,
    loanId: null,
    createdAt: "2027-02-01T07:00:00Z",
    reviewStartedAt: null,
    decidedAt: null,
    offerExpiresAt: null,
    acceptedAt: null,
    closedAt: null,
    schedule: SCHEDULE,
    sellerPaymentDate: null,
    isSellerPaymentPending: false,
    ...overrides,
  };
}

export function createFinancingRoutes() {
  let application = buildApplication({
    status: "approved",
    reviewStartedAt: "2027-02-01T08:00:00Z",
    decidedAt: "2027-02-01T09:00:00Z",
    offerExpiresAt: "2027-02-15T09:00:00Z",
  });
  return new Hono()
    .get("/financing", () => respondWithPage<Application>([application]))
    .post("/financing", () => respondWith<ApplicationDetail>((application = buildApplication())))
    .get("/financing/:id", () => respondWith<ApplicationDetail>(application))
    .post("/financing/:id/documents", () => respondWith<ApplicationDetail>(application))
    .get("/financing/:id/contract", () =>
      respondWith<Contract>({
        ...buildLegalDocument("Murabaha satış sözleşmesi"),
        contentHash: "5f".repeat(32),
        acceptedAt: application.acceptedAt,
      }),
    )
    .post("/financing/:id/challenge", () =>
      respondWith<Schemas["ChallengeResponse"]>(buildChallenge()),
    )
    .post("/financing/:id/accept", async ({ req }) => {
      const { otpCode } = await req.json<OtpProof>();
      if (otpCode !== OTP_CODE) return respondWithProblem(422, "otp_invalid", { attemptsLeft: 2 });
      const acceptedAt = "2027-02-01T10:00:00Z";
      application = { ...application, status: "accepted", acceptedAt, loanId: "loan" };
      return respondWith<ApplicationDetail>(application);
    });
}
