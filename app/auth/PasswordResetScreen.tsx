import type { ComponentProps } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ErrorBanner, RecoveryBanner } from "@/components/Banner";
import { Button, type ButtonProps } from "@/components/Button";
import { DiscardGuard } from "@/components/DiscardGuard";
import { OtpStep } from "@/components/OtpStep";
import { ResultHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { StepHeading } from "@/components/StepHeading";
import { StepProgress } from "@/components/StepProgress";
import { buildIdentity, IdentifierFields } from "@/components/auth/IdentifierFields";
import { IdentityQuestionForm } from "@/components/auth/IdentityQuestionForm";
import { NewPasswordForm } from "@/components/auth/NewPasswordForm";
import { hasErrorCode } from "@/lib/api/errors";
import { usePasswordReset } from "@/lib/auth/usePasswordReset";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { useStepBack } from "@/lib/navigation";
import { space } from "@/styles/tokens";

const STEPS = ["identity", "code", "question", "password"];

export function PasswordResetScreen({ navigation, route }: ScreenProps<"PasswordReset">) {
  const { t } = useTranslation();
  const { kind, companyNo = "", identifier = "" } = route.params;
  const form = useForm({ mode: "onTouched", defaultValues: { companyNo, identifier } });
  const reset = usePasswordReset(() => buildIdentity(kind, form.getValues()));
  const { step, finalError } = reset;
  useStepBack(step === "code", reset.restart);

  const backToSignIn = {
    label: t("auth.reset.backToSignIn"),
    onPress: () => navigation.popTo("SignIn", { kind, ...buildIdentity(kind, form.getValues()) }),
  };
  // Always asks before leaving, even with empty fields, because a restart needs a new SMS code.
  const discardGuard = <DiscardGuard hasInput message={t("auth.reset.discardMessage")} />;
  const progress = <StepProgress steps={STEPS} step={step} style={styles.progress} />;

  if (finalError) {
    const isLocked = hasErrorCode(finalError, "password_reset_locked");
    return (
      <Outcome
        icon={isLocked ? "lock-closed-outline" : "time-outline"}
        tone="warning"
        title={t("auth.reset.failedTitle")}
        message={getErrorMessage(finalError)}
        action={
          isLocked ? backToSignIn : { label: t("auth.reset.startAgain"), onPress: reset.restart }
        }
      />
    );
  }

  switch (step) {
    case "identity":
      return (
        <Screen
          footer={
            <Button
              label={t("auth.reset.sendCode")}
              isLoading={reset.sendCode.isRunning}
              onPress={form.handleSubmit(() => reset.sendCode.run())}
            />
          }
        >
          {progress}
          <StepHeading
            title={t("auth.reset.identityHeading")}
            message={t("auth.reset.identityMessage")}
          />
          <FormProvider {...form}>
            <IdentifierFields
              kind={kind}
              onChangeKind={(value) => navigation.setParams({ kind: value })}
            />
          </FormProvider>
          <ErrorBanner error={reset.sendCode.error} />
        </Screen>
      );
    case "code":
      return (
        <OtpStep
          subjectKey={reset.getChallengeKey()}
          header={progress}
          requestChallenge={reset.requestChallenge}
          onSubmit={reset.confirmCode.run}
          error={reset.confirmCode.error}
        >
          <RecoveryBanner message={t("auth.reset.phoneChanged")} />
        </OtpStep>
      );
    case "question":
      return (
        <IdentityQuestionForm verify={reset.verifyIdentity}>
          {discardGuard}
          {progress}
          <StepHeading
            title={t("auth.reset.questionHeading")}
            message={t("auth.reset.questionMessage")}
          />
        </IdentityQuestionForm>
      );
    case "password":
      return (
        <NewPasswordForm save={reset.savePassword}>
          {discardGuard}
          {progress}
          <StepHeading title={t("auth.password.heading")} />
        </NewPasswordForm>
      );
    case "done":
      return (
        <Outcome
          title={t("auth.reset.doneTitle")}
          message={t("auth.reset.doneMessage")}
          action={backToSignIn}
        />
      );
  }
}

function Outcome({
  action,
  ...props
}: ComponentProps<typeof ResultHeader> & { action: ButtonProps }) {
  return (
    <Screen footer={<Button {...action} />}>
      <Stack fill style={styles.outcome}>
        <ResultHeader {...props} />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps the label close to the heading below it.
  progress: { marginBottom: -space.md },
  outcome: { justifyContent: "center" },
});
