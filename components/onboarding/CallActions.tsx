import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { ConfirmButton } from "@/components/ConfirmButton";
import { useAction } from "@/lib/api/useAction";
import { useIsOffline } from "@/lib/network";
import type { Onboarding } from "@/lib/onboarding/useOnboardingCase";

interface JoinCallButtonProps {
  onboarding: Onboarding;
  isRejoin: boolean;
}

export function JoinCallButton({ onboarding, isRejoin }: JoinCallButtonProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const opening = useAction(onboarding.openCall);
  return (
    <>
      <ErrorBanner error={opening.error} />
      <Button
        icon="videocam-outline"
        variant={isRejoin ? "secondary" : "primary"}
        label={t(isRejoin ? "onboarding.pending.rejoin" : "onboarding.pending.join")}
        disabled={isOffline}
        isLoading={opening.isRunning}
        onPress={opening.run}
      />
    </>
  );
}

interface WaitingActionsProps {
  onboarding: Onboarding;
  step: "booked" | "queued";
  onReschedule: () => void;
}

export function WaitingActions({ onboarding, step, onReschedule }: WaitingActionsProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <ButtonRow>
      <ConfirmButton
        fill
        variant="secondary"
        label={t(`onboarding.pending.${step}.cancel`)}
        title={t(`onboarding.pending.${step}.cancelTitle`)}
        message={t("onboarding.pending.cancelMessage")}
        confirmLabel={t(`onboarding.pending.${step}.cancelConfirm`)}
        onConfirm={onboarding.cancelCall}
      />
      <Button
        fill
        variant="secondary"
        label={t(`onboarding.pending.${step}.reschedule`)}
        disabled={isOffline}
        onPress={onReschedule}
      />
    </ButtonRow>
  );
}
