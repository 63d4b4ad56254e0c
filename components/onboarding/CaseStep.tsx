import { useState } from "react";
import { match } from "ts-pattern";

import { useStepBack } from "@/lib/navigation";
import type { Onboarding } from "@/lib/onboarding/useOnboardingCase";

import { ApprovedStatus, RecoveredStatus, RejectedStatus } from "./DecidedStatus";
import { DetailsStep } from "./DetailsStep";
import { IdPhotoStep } from "./IdPhotoStep";
import { PendingStatus } from "./PendingStatus";
import { PhoneStep } from "./PhoneStep";
import { ScheduleStep } from "./ScheduleStep";

/** Shows the case's step, or the earlier one that the applicant has gone back to change. */
export function CaseStep({ onboarding }: { onboarding: Onboarding }) {
  const [earlierStep, setEarlierStep] = useState<"details" | "schedule">();
  const showCurrentStep = () => setEarlierStep(undefined);
  useStepBack(earlierStep === "schedule", showCurrentStep);

  return match(earlierStep ?? onboarding.case.step)
    .with("id_front", () => <IdPhotoStep onboarding={onboarding} side="front" />)
    .with("id_back", () => <IdPhotoStep onboarding={onboarding} side="back" />)
    .with("details", () => (
      <DetailsStep
        onboarding={onboarding}
        onSaved={showCurrentStep}
        onBack={earlierStep && showCurrentStep}
      />
    ))
    .with("phone", () => (
      <PhoneStep onboarding={onboarding} onEditDetails={() => setEarlierStep("details")} />
    ))
    .with("schedule", () => <ScheduleStep onboarding={onboarding} onSaved={showCurrentStep} />)
    .with("booked", "queued", "call_ready", "review", "second_review", (step) => (
      <PendingStatus
        onboarding={onboarding}
        step={step}
        onReschedule={() => setEarlierStep("schedule")}
      />
    ))
    .with("approved", () =>
      onboarding.case.purpose === "recovery" ? (
        <RecoveredStatus onboarding={onboarding} />
      ) : (
        <ApprovedStatus onboarding={onboarding} />
      ),
    )
    .with("rejected", () => <RejectedStatus onboarding={onboarding} />)
    .exhaustive();
}
