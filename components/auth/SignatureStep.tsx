import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { MoneyButton } from "@/components/MoneyButton";
import { Screen } from "@/components/Screen";
import { Row, Stack } from "@/components/Stack";
import { StepHeading } from "@/components/StepHeading";
import { Text } from "@/components/Text";
import type { OtpProof } from "@/lib/api/types";
import { type Action, useAction } from "@/lib/api/useAction";
import { matchesReview, parseSigningText, type ReviewedValues } from "@/lib/auth/signingText";
import { type Challenge, hasChallengeExpired } from "@/lib/auth/useChallenge";
import { usePreferences } from "@/lib/preferences";
import { useDevice } from "@/lib/services";
import { useUser } from "@/lib/session/store";

interface SignatureStepProps extends PropsWithChildren {
  /** Undefined while the challenge loads. */
  challenge: Challenge | undefined;
  sending: Action<[]>;
  renewChallenge: () => Promise<Challenge>;
  /** Null while the reviewed values load. */
  reviewed: ReviewedValues | null;
  onSubmit: (proof: OtpProof) => Promise<void>;
  error: unknown;
  header?: ReactNode;
}

const getSigningAction = ({ signingText, challengeId }: Challenge) =>
  parseSigningText(signingText ?? "", challengeId)?.action;

/** Shows the action that the active phone will sign, and signs it at one tap. */
export function SignatureStep({
  challenge,
  sending,
  renewChallenge,
  reviewed,
  onSubmit,
  error,
  header,
  children,
}: SignatureStepProps) {
  const { t } = useTranslation();
  const { biometrics, signingKeys } = useDevice();
  const userId = useUser()?.id;
  const usesBiometrics = usePreferences((state) => state.biometricUserId === userId);
  const [signedChallengeId, setSignedChallengeId] = useState<string>();
  const [failureReason, setFailureReason] = useState<
    "biometricsFailed" | "keyMissing" | "changed"
  >();
  const action = challenge && getSigningAction(challenge);
  const isMismatch = challenge && reviewed && !(action && matchesReview(action, reviewed));

  const confirmation = useAction(
    async () => {
      if (!challenge || !userId) return;
      setFailureReason(undefined);
      const prompt = { promptMessage: t("auth.signing.prompt"), cancelLabel: t("common.cancel") };
      if (usesBiometrics && !(await biometrics.verifyUser(prompt))) {
        return setFailureReason("biometricsFailed");
      }
      const isUsedOrExpired =
        challenge.challengeId === signedChallengeId || hasChallengeExpired(challenge);
      const current = isUsedOrExpired ? await renewChallenge() : challenge;
      if (!current.signingText || getSigningAction(current) !== action)
        return setFailureReason("changed");
      const signature = await signingKeys.signText(userId, current.signingText);
      if (signature === null) return setFailureReason("keyMissing");
      setSignedChallengeId(current.challengeId);
      await onSubmit({ challengeId: current.challengeId, signature });
    },
    { changesData: false },
  );

  const footer = (
    <MoneyButton
      label={t("auth.signing.confirm")}
      icon={usesBiometrics ? "finger-print-outline" : undefined}
      isLoading={sending.isRunning || confirmation.isRunning}
      disabled={!challenge || !reviewed || Boolean(isMismatch)}
      onPress={confirmation.run}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <StepHeading title={t("auth.signing.heading")} message={t("auth.signing.message")} />
      <ErrorBanner error={sending.error} onRetry={sending.run} />
      {isMismatch && <Banner tone="negative" message={t("auth.signing.mismatch")} />}
      {failureReason && <Banner tone="negative" message={t(`auth.signing.${failureReason}`)} />}
      {!confirmation.isRunning && !failureReason && (
        <ErrorBanner error={confirmation.error ?? error} />
      )}
      {action && !isMismatch && (
        <Card>
          <Row gap="md">
            <IconTile icon="shield-checkmark-outline" tone="primary" />
            <Stack fill gap="xs">
              <Text variant="caption" color="textMuted">
                {t("auth.signing.actionLabel")}
              </Text>
              <Text variant="rowTitle">{action.charAt(0).toUpperCase() + action.slice(1)}</Text>
            </Stack>
          </Row>
        </Card>
      )}
      {children}
    </Screen>
  );
}
