import { useState } from "react";
import { match } from "ts-pattern";

import { useStepBack } from "@/lib/navigation";
import type { Application } from "@/lib/onboarding/useApplication";

import { ApprovedStatus, RejectedStatus } from "./DecidedStatus";
import { DetailsStep } from "./DetailsStep";
import { IdPhotoStep } from "./IdPhotoStep";
import { PendingStatus } from "./PendingStatus";
import { PhoneStep } from "./PhoneStep";
import { ScheduleStep } from "./ScheduleStep";

/** Shows the case's step, or the earlier one that the applicant has gone back to change. */
export function CaseStep({ application }: { application: Application }) {
  const [earlierStep, setEarlierStep] = useState<"details" | "schedule">();
  const showCurrentStep = () => setEarlierStep(undefined);
  useStepBack(earlierStep === "schedule", showCurrentStep);

  return match(earlierStep ?? application.case.step)
    .with("id_front", () => <IdPhotoStep application={application} side="front" />)
    .with("id_back", () => <IdPhotoStep application={application} side="back" />)
    .with("details", () => <DetailsStep application={application} onSaved={showCurrentStep} />)
    .with("phone", () => (
      <PhoneStep application={application} onEditDetails={() => setEarlierStep("details")} />
    ))
    .with("schedule", () => <ScheduleStep application={application} onSaved={showCurrentStep} />)
    .with("booked", "queued", "call_ready", "review", (step) => (
      <PendingStatus
        application={application}
        step={step}
        onReschedule={() => setEarlierStep("schedule")}
      />
    ))
    .with("approved", () => <ApprovedStatus application={application} />)
    .with("rejected", () => <RejectedStatus application={application} />)
    .exhaustive();
}
