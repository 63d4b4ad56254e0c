import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { hasErrorCode } from "@/lib/api/errors";
import type { OtpProof } from "@/lib/api/types";
import type { Action } from "@/lib/api/useAction";
import { useIsPhoneActive } from "@/lib/auth/activations";
import type { ReviewedValues } from "@/lib/auth/signingText";
import { type Challenge, markChallengeAsTried, useChallenge } from "@/lib/auth/useChallenge";
import { useCountdown, useHasExpired } from "@/lib/useCountdown";
import { size } from "@/styles/tokens";
import { formatCountdown } from "@/utils/dates";

import { Banner, ErrorBanner } from "./Banner";
import { Button } from "./Button";
import { CodeInput } from "./CodeInput";
import { Icon } from "./Icon";
import { Screen } from "./Screen";
import { Row, Stack } from "./Stack";
import { StepHeading } from "./StepHeading";
import { Text } from "./Text";
import { SignatureStep } from "./auth/SignatureStep";

const CODE_LENGTH = 6;

export interface OtpStepProps extends PropsWithChildren {
  /** Identifies what the code authorises, such as a draft's id. */
  subjectKey: string;
  requestChallenge: () => Promise<Challenge>;
  /** Called when the sixth digit is entered or the signature is created. It must not reject. */
  onSubmit: (proof: OtpProof) => Promise<void>;
  error: unknown;
  /** Rendered above the title, for example a `StepProgress`. */
  header?: ReactNode;
  /** The amount and recipient that the review showed, or null while they load. */
  reviewed?: ReviewedValues | null;
}

/**
 * The whole confirmation screen: a one-time code, or a signature on the active phone. Its children
 * summarise what is being confirmed.
 */
export function OtpStep({ subjectKey, requestChallenge, reviewed = {}, ...props }: OtpStepProps) {
  const { challenge, sending, renewChallenge } = useChallenge(subjectKey, requestChallenge);
  const isPhoneActive = useIsPhoneActive();
  const isSigned = challenge ? Boolean(challenge.signingText) : isPhoneActive;
  return isSigned ? (
    <SignatureStep
      {...props}
      challenge={challenge}
      sending={sending}
      renewChallenge={renewChallenge}
      reviewed={reviewed}
    />
  ) : (
    <CodeStep {...props} subjectKey={subjectKey} challenge={challenge} sending={sending} />
  );
}

function CodeStep({
  subjectKey,
  challenge,
  sending,
  onSubmit,
  error,
  header,
  children,
}: Omit<OtpStepProps, "requestChallenge"> & { challenge?: Challenge; sending: Action<[]> }) {
  const { t } = useTranslation();
  const [code, setCode] = useState("");
  const [triedChallengeId, setTriedChallengeId] = useState<string>();
  const isSubmitting = code.length === CODE_LENGTH;
  const isErrorCurrent =
    triedChallengeId === undefined || triedChallengeId === challenge?.challengeId;
  const hasTimedOut = useHasExpired(challenge?.expiresAt);
  const hasNoAttemptsLeft =
    isErrorCurrent && hasErrorCode(error, "otp_invalid") && error.problem.attemptsLeft === 0;
  const isSpent = (hasTimedOut || hasNoAttemptsLeft) && !isSubmitting;

  async function changeCode(otpCode: string) {
    if (isSubmitting || isSpent || !challenge) return;
    setCode(otpCode);
    if (otpCode.length < CODE_LENGTH) return;
    markChallengeAsTried(subjectKey);
    setTriedChallengeId(challenge.challengeId);
    await onSubmit({ challengeId: challenge.challengeId, otpCode });
    setCode("");
  }

  function resendCode() {
    setCode("");
    void sending.run();
  }

  function getChallengeMessage() {
    if (!challenge) return sending.error ? undefined : t("auth.otp.sending");
    const phone = challenge.maskedPhone?.replaceAll(" ", "\u00a0");
    return phone ? t("auth.otp.sent", { phone }) : t("auth.otp.sentIfKnown");
  }

  return (
    <Screen header={header}>
      <StepHeading title={t("auth.otp.heading")} message={getChallengeMessage()} />
      {challenge && (
        <Stack gap="xs">
          <CodeInput
            label={t("auth.otp.label")}
            length={CODE_LENGTH}
            autoComplete="one-time-code"
            textContentType="oneTimeCode"
            value={code}
            onChangeText={changeCode}
            hasError={isSpent || (Boolean(error) && isErrorCurrent && code === "")}
          />
          <CodeTimer
            challenge={challenge}
            isBusy={isSubmitting || sending.isRunning}
            onResend={resendCode}
          />
        </Stack>
      )}
      <ErrorBanner error={sending.error} onRetry={challenge ? undefined : sending.run} />
      {isSpent ? (
        <Banner
          tone="negative"
          message={t(hasNoAttemptsLeft ? "auth.otp.noAttemptsLeft" : "auth.otp.timedOut")}
        />
      ) : (
        isErrorCurrent && <ErrorBanner error={error} />
      )}
      {children}
    </Screen>
  );
}

function CodeTimer({
  challenge,
  isBusy,
  onResend,
}: {
  challenge: Challenge;
  isBusy: boolean;
  onResend: () => void;
}) {
  const { t } = useTranslation();
  const secondsLeft = useCountdown(challenge.expiresAt);
  const cooldownSeconds = useCountdown(challenge.resendAt);
  const time = formatCountdown(secondsLeft);
  return (
    <Row spread style={styles.timer}>
      <Row accessible role="timer" aria-label={t("auth.otp.timeLeft", { time })}>
        {isBusy ? (
          <ActivityIndicator aria-hidden />
        ) : (
          <Icon name="time-outline" size={18} color="textMuted" />
        )}
        <Text variant="rowTitle" tabular color={secondsLeft === 0 ? "negative" : "text"}>
          {time}
        </Text>
      </Row>
      {cooldownSeconds > 0 ? (
        <Text variant="secondary" color="textMuted" tabular>
          {t("auth.otp.resendIn", { seconds: cooldownSeconds })}
        </Text>
      ) : (
        <Button variant="text" label={t("auth.otp.resend")} disabled={isBusy} onPress={onResend} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  timer: { minHeight: size.touchTarget, alignContent: "center" },
});
