import type { Account } from "@/lib/api/types";
import type { SubmissionStep, UserSubmissionFlow } from "@/lib/company/useUserSubmission";
import type { CompanyUser } from "@/lib/company/users";

import { StaleUserStep } from "./StaleUserStep";
import { UserCodeStep } from "./UserCodeStep";
import { WaitingPaymentsStep } from "./WaitingPaymentsStep";

interface UserSubmissionStepProps {
  flow: UserSubmissionFlow;
  step: SubmissionStep;
  /** The version that the submission was made from. Undefined when adding a user. */
  user?: CompanyUser;
  accounts: Account[];
  onSaved: (user: CompanyUser) => void;
  /** Called with the current version after the admin has reviewed the concurrent changes. */
  onReload?: (user: CompanyUser) => void;
}

/** Renders the current step of a submission in place of the form or the user detail screen. */
export function UserSubmissionStep({
  flow,
  step,
  user,
  onReload,
  ...props
}: UserSubmissionStepProps) {
  if (step.name === "code")
    return <UserCodeStep flow={flow} attempt={step.attempt} storedName={user?.name} {...props} />;
  if (step.name === "payments") return <WaitingPaymentsStep flow={flow} {...step} />;
  return (
    user && (
      <StaleUserStep
        staleUser={user}
        onContinue={(currentUser) => {
          onReload?.(currentUser);
          flow.leaveStep();
        }}
      />
    )
  );
}
