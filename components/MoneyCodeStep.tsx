import type { OtpProof } from "@/lib/api/types";
import { isOutcomeUnknown, type MoneyAction } from "@/lib/moneyActions/useMoneyAction";

import { OtpStep, type OtpStepProps } from "./OtpStep";
import { UnknownOutcome } from "./UnknownOutcome";

interface MoneyCodeStepProps extends Omit<OtpStepProps, "onSubmit" | "error"> {
  action: MoneyAction<OtpProof>;
}

/** The one-time code screen that submits a money action. */
export function MoneyCodeStep({ action, ...props }: MoneyCodeStepProps) {
  if (isOutcomeUnknown(action)) return <UnknownOutcome action={action} />;
  return <OtpStep {...props} onSubmit={action.submit} error={action.error} />;
}
