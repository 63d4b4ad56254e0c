import type { ParseKeys } from "i18next";

import type { Application } from "./queries";

export interface ApplicationStep {
  title: ParseKeys;
  time: string | null;
  state: "done" | "current" | "upcoming" | "failed";
}

/** Returns the completed steps, followed by the remaining steps or by the one that failed. */
export function listApplicationSteps(application: Application): ApplicationStep[] {
  const { status, createdAt, reviewStartedAt, decidedAt, acceptedAt, closedAt } = application;
  const isRejected = status === "rejected";
  const approvedAt = isRejected ? null : decidedAt;
  const steps: ApplicationStep[] = [
    buildStep("financing.steps.submitted", createdAt),
    buildStep("financing.steps.reviewing", reviewStartedAt, status === "reviewing"),
    buildStep(approvedAt ? "financing.steps.approved" : "financing.steps.decided", approvedAt),
    buildStep("financing.steps.accepted", acceptedAt, status === "approved"),
  ];
  const endedAt = isRejected ? decidedAt : closedAt;
  if (endedAt === null) return steps;
  return [
    ...steps.filter((step) => step.state === "done"),
    { title: `financing.statuses.${status}`, time: endedAt, state: "failed" },
  ];
}

function buildStep(title: ParseKeys, time: string | null, isCurrent = false): ApplicationStep {
  if (isCurrent) return { title, time, state: "current" };
  return { title, time, state: time === null ? "upcoming" : "done" };
}
