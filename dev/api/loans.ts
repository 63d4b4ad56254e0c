import { Hono } from "hono";

import type { LegalDocument, Loan, LoanDetail, Repayment } from "@/lib/loans/queries";

import { SCHEDULE } from "./calculators";
import { respondWith, respondWithPage } from "./responses";

export function buildLoan(overrides: Partial<LoanDetail> = {}): LoanDetail {
  return {
    id: "loan",
    reference: "270201-4H8N2PX6RC",
    companyId: null,
    product: "general_goods",
    isCommercial: false,
    sellerName: "Ege Makine A.Ş.",
    status: "active",
    principal: "10000.00",
    remaining: "10000.00",
    termMonths: 2,
    paidInstallmentCount: 0,
    monthlyProfitRate: "0.04",
    nextDue: "2027-03-01",
    nextAmount: "5393.29",
    isOverdue: false,
    overdueAmount: "0.00",
    overdueInstallmentCount: 0,
    collectionStatus: "on",
    collectionAccountId: "try-account",
    isWithdrawn: false,
    withdrawalDeadline: null,
    closedAt: null,
    financingId: "application",
    payoffAmount: "10000.00",
    createdAt: "2027-02-01T07:00:00Z",
    totalAmount: "10786.59",
    unpaidAmount: "10786.59",
    hasPendingRepayment: false,
    schedule: SCHEDULE.map((row) => ({
      ...row,
      dueDate: `2027-0${row.number + 2}-01`,
      status: "upcoming",
      amountToday: row.principal,
    })),
    ...overrides,
  };
}

export function buildRepayment(overrides: Partial<Repayment> = {}): Repayment {
  return {
    id: "repayment",
    reference: "270201-9W5T3KD7MB",
    loanId: "loan",
    accountId: "try-account",
    makerId: "user",
    firstInstallmentNumber: 1,
    installmentCount: 1,
    amount: "5393.29",
    principal: "4873.29",
    profit: "400.00",
    tax: "120.00",
    kind: "installments",
    rebate: "0.00",
    dueAmount: "5393.29",
    elapsedDayCount: 0,
    periodDayCount: 0,
    status: "draft",
    rejectReason: null,
    createdAt: "2027-02-01T07:00:00Z",
    paidAt: null,
    willNeedApproval: false,
    ...overrides,
  };
}

export function buildLegalDocument(title: string): LegalDocument {
  return {
    title,
    reference: "270201-4H8N2PX6RC",
    facts: [{ label: "Satıcı", value: "Ege Makine A.Ş." }],
    sections: [{ heading: "Satış", text: "Malın bankaya maliyeti 10.000,00 TL." }],
    table: null,
  };
}

export function createLoansRoutes() {
  let repayment = buildRepayment();
  return new Hono()
    .get("/loans", () => respondWithPage<Loan>([buildLoan()]))
    .get("/loans/:id", () => respondWith<LoanDetail>(buildLoan()))
    .put("/loans/:id/collection", () => respondWith<LoanDetail>(buildLoan()))
    .get("/loans/:id/closure-letter", () =>
      respondWith<LegalDocument>(buildLegalDocument("Finansman kapanış yazısı")),
    )
    .get("/loans/:id/repayments", () => respondWithPage<Repayment>([]))
    .post("/loan-repayments/drafts", () => respondWith<Repayment>((repayment = buildRepayment())))
    .post("/loan-repayments", () => {
      repayment = { ...repayment, status: "paid", paidAt: repayment.createdAt };
      return respondWith<Repayment>(repayment);
    })
    .get("/loan-repayments/:id", () => respondWith<Repayment>(repayment));
}
