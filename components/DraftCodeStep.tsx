import { type ComponentProps, useState } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/lib/api/errors";
import { useAction } from "@/lib/api/useAction";
import { getErrorMessage } from "@/lib/i18n/errorMessage";

import { ErrorBanner } from "./Banner";
import { MoneyButton } from "./MoneyButton";
import { MoneyCodeStep } from "./MoneyCodeStep";
import { ResultHeader } from "./ResultHeader";
import { Screen } from "./Screen";

const STALE_DRAFT_CODES = [
  "draft_changed",
  "draft_expired",
  "bulk_payment_expired",
  "quote_expired",
] as const;

interface DraftCodeStepProps extends ComponentProps<typeof MoneyCodeStep> {
  renewLabel: string;
  /**
   * Creates a new draft or returns to the form. If it rejects, the error is shown above the button.
   */
  onRenew: () => Promise<void> | void;
}

/** Wraps `MoneyCodeStep`, and offers `onRenew` instead once the draft has expired or changed. */
export function DraftCodeStep({ renewLabel, onRenew, ...props }: DraftCodeStepProps) {
  const { t } = useTranslation();
  const [challengeError, setChallengeError] = useState<unknown>();
  const renewal = useAction(async () => onRenew(), { changesData: false });
  const staleError = [props.action.error, challengeError].find((error) =>
    hasErrorCode(error, ...STALE_DRAFT_CODES),
  );

  function requestChallenge() {
    return props.requestChallenge().catch((error: unknown) => {
      setChallengeError(error);
      throw error;
    });
  }

  // A submission in flight or with an unknown outcome may still have executed the draft.
  if (!staleError || props.action.status !== "idle") {
    return <MoneyCodeStep {...props} requestChallenge={requestChallenge} />;
  }
  const footer = (
    <>
      <ErrorBanner error={renewal.error} />
      <MoneyButton label={renewLabel} isLoading={renewal.isRunning} onPress={renewal.run} />
    </>
  );
  return (
    <Screen footer={footer}>
      <ResultHeader
        icon="refresh-outline"
        tone="warning"
        title={t("common.staleDraft.title")}
        message={getErrorMessage(staleError)}
      />
      {/* The summary is hidden for `draft_changed`, because its fee is outdated. */}
      {!hasErrorCode(staleError, "draft_changed") && props.children}
    </Screen>
  );
}
