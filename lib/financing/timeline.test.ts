import { buildApplication } from "@/dev/api/financing";

import { listApplicationSteps } from "./timeline";

const TIME = "2027-02-01T08:00:00Z";
const DECIDED = { reviewStartedAt: TIME, decidedAt: TIME };

test.each([
  ["submitted", {}, ["done", "upcoming", "upcoming", "upcoming"]],
  ["reviewing", { reviewStartedAt: TIME }, ["done", "current", "upcoming", "upcoming"]],
  ["approved", DECIDED, ["done", "done", "done", "current"]],
  ["accepted", { ...DECIDED, acceptedAt: TIME }, ["done", "done", "done", "done"]],
  ["rejected", DECIDED, ["done", "done", "failed"]],
  ["cancelled", { closedAt: TIME }, ["done", "failed"]],
  ["expired", { ...DECIDED, closedAt: TIME }, ["done", "done", "done", "failed"]],
])("the timeline of a %s application", (status, times, expected) => {
  const steps = listApplicationSteps(buildApplication({ status, ...times }));

  expect(steps.map((step) => step.state)).toEqual(expected);
});
