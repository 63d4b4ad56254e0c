import { Hono } from "hono";

import type { Schemas } from "@/lib/api/types";
import type { FinancingEstimate } from "@/lib/calculators/useEstimates";

import { respondWith } from "./responses";

/** The schedule for 10,000 TRY over two months at 4% a month, with KKDF and BSMV. */
export const SCHEDULE: Schemas["ScheduleRowResponse"][] = [
  {
    number: 1,
    amount: "5393.29",
    principal: "4873.29",
    profit: "400.00",
    kkdf: "60.00",
    bsmv: "60.00",
    remaining: "5126.71",
  },
  {
    number: 2,
    amount: "5393.30",
    principal: "5126.71",
    profit: "205.07",
    kkdf: "30.76",
    bsmv: "30.76",
    remaining: "0.00",
  },
];

export function buildEstimate(overrides: Partial<FinancingEstimate> = {}): FinancingEstimate {
  return {
    installmentAmount: "5301.96",
    installmentAmountWithTax: "5393.29",
    amount: "10000.00",
    totalProfit: "605.07",
    totalTax: "181.52",
    totalAmount: "10786.59",
    monthlyProfitRate: "0.04",
    publishedProfitRate: "0.04",
    allocationFee: "0.00",
    annualCostRate: "0.837337",
    minAmount: "1000.00",
    maxAmount: "12500.00",
    maxShare: "1",
    maxTermMonths: 36,
    schedule: SCHEDULE,
    ...overrides,
  };
}

export function createCalculatorsRoutes() {
  return new Hono()
    .get("/calculators/financing", () => respondWith<FinancingEstimate>(buildEstimate()))
    .get("/calculators/profit-share", () =>
      respondWith<Schemas["ProfitShareEstimate"]>({
        currency: "TRY",
        termMonths: 3,
        minimumAmount: "250.00",
        sharingRatio: "0.87",
        withholdingRate: "0.175",
        amount: "100000.00",
        maturityDate: "2027-05-03",
        dayCount: 91,
        annualGrossRate: "0.321854",
        grossProfit: "8024.32",
        withholding: "1404.26",
        netProfit: "6620.06",
        total: "106620.06",
      }),
    );
}
