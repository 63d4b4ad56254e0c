import { Hono } from "hono";

import type { Schedule, ScheduleDetail } from "@/lib/scheduled/useSchedules";

import { respondWith, respondWithPage } from "./responses";
import { RECIPIENT } from "./transfers";

export function buildSchedule(overrides: Partial<ScheduleDetail> = {}): ScheduleDetail {
  return {
    id: "schedule",
    fromAccountId: "try-account",
    toIban: RECIPIENT.iban,
    toName: RECIPIENT.name,
    toBankName: RECIPIENT.bankName,
    easyAddress: null,
    amount: "200.00",
    currency: "TRY",
    estimatedFee: "8.37",
    purpose: "home_rent",
    description: "",
    frequency: "monthly",
    startDate: "2027-01-31",
    endDate: null,
    status: "active",
    nextDate: "2027-02-28",
    addressProblem: null,
    newHolderIban: null,
    newHolderName: null,
    canManage: true,
    canChange: true,
    waitsForBusinessDay: false,
    willNeedApproval: false,
    upcomingDates: ["2027-02-28", "2027-03-31", "2027-04-30"],
    runs: [],
    ...overrides,
  };
}

export function createScheduledRoutes() {
  return new Hono()
    .get("/scheduled-transfers", () => respondWithPage<Schedule>([]))
    .get("/scheduled-transfers/ended", () => respondWithPage<Schedule>([]))
    .post("/scheduled-transfers/drafts", () =>
      respondWith<ScheduleDetail>(buildSchedule({ status: "draft" })),
    )
    .get("/scheduled-transfers/:id", () => respondWith<ScheduleDetail>(buildSchedule()));
}
