import { useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner, ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { LargeTitle } from "@/components/LargeTitle";
import { OtpStep } from "@/components/OtpStep";
import { Screen } from "@/components/Screen";
import { buildIdentity, IdentifierFields } from "@/components/auth/IdentifierFields";
import { PasswordField } from "@/components/auth/PasswordField";
import { getData } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import type { OtpProof } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { obtainChallenge } from "@/lib/auth/useChallenge";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { useStepBack } from "@/lib/navigation";
import { confirmLanguage } from "@/lib/preferences";
import { useApi } from "@/lib/services";
import { useSessionStore } from "@/lib/session/store";

const CHALLENGE_KEY = "login";
/** The refusals that only a new password ends. */
const RESET_ERROR_CODES = ["login_locked", "temporary_password_expired"] as const;

export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">) {
  const { t } = useTranslation();
  const api = useApi();
  const { kind, companyNo = "", identifier = "" } = route.params;
  const [isCodeStep, setIsCodeStep] = useState(false);
  const form = useForm({
    mode: "onTouched",
    values: { companyNo, identifier, password: "" },
  });
  useStepBack(isCodeStep, () => setIsCodeStep(false));

  function requestChallenge() {
    const values = form.getValues();
    const body = { ...buildIdentity(kind, values), password: values.password };
    return getData(api.POST("/auth/login", { body })).catch((error: unknown) => {
      // Sent again by a second tap, a refused password would use up another attempt.
      if (hasErrorCode(error, "invalid_credentials", ...RESET_ERROR_CODES))
        form.resetField("password");
      throw error;
    });
  }

  const checkCode = useAction(
    async (body: OtpProof) => {
      const session = await getData(api.POST("/auth/otp", { body }));
      confirmLanguage(session.user.lang);
      useSessionStore.getState().startSession(session);
    },
    { changesData: false },
  );
  const checkPassword = useAction(
    async () => {
      await obtainChallenge(CHALLENGE_KEY, requestChallenge);
      checkCode.clearError();
      setIsCodeStep(true);
    },
    { changesData: false },
  );

  function openPasswordReset() {
    checkPassword.clearError();
    form.resetField("password");
    navigation.navigate("PasswordReset", { kind, ...buildIdentity(kind, form.getValues()) });
  }

  if (isCodeStep) {
    return (
      <OtpStep
        subjectKey={CHALLENGE_KEY}
        requestChallenge={requestChallenge}
        onSubmit={checkCode.run}
        error={checkCode.error}
      />
    );
  }

  const submit = form.handleSubmit(() => checkPassword.run());
  const { error } = checkPassword;
  return (
    <Screen
      footer={
        <Button
          label={t("auth.signIn.submit")}
          isLoading={checkPassword.isRunning}
          onPress={submit}
        />
      }
    >
      <LargeTitle title={t("auth.signIn.heading")} />
      {hasErrorCode(error, ...RESET_ERROR_CODES) ? (
        <Banner
          tone="negative"
          icon="lock-closed-outline"
          message={getErrorMessage(error)}
          action={{ label: t("auth.signIn.getNewPassword"), onPress: openPasswordReset }}
        />
      ) : (
        <ErrorBanner error={error} />
      )}
      <FormProvider {...form}>
        <IdentifierFields
          kind={kind}
          onChangeKind={(value) => navigation.setParams({ kind: value })}
        >
          <PasswordField
            control={form.control}
            name="password"
            label={t("auth.signIn.password")}
            autoComplete="current-password"
            returnKeyType="done"
            onSubmitEditing={() => submit()}
          />
        </IdentifierFields>
      </FormProvider>
      <Button variant="text" label={t("auth.signIn.forgotPassword")} onPress={openPasswordReset} />
    </Screen>
  );
}
