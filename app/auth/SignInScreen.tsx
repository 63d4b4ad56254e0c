import { useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { LargeTitle } from "@/components/LargeTitle";
import { OtpStep } from "@/components/OtpStep";
import { Screen } from "@/components/Screen";
import { buildIdentity, IdentifierFields } from "@/components/auth/IdentifierFields";
import { PasswordField } from "@/components/auth/PasswordField";
import { SignInError } from "@/components/auth/SignInError";
import { useSignIn } from "@/lib/auth/useSignIn";
import { useStepBack } from "@/lib/navigation";

export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">) {
  const { t } = useTranslation();
  const { kind, companyNo = "", identifier = "" } = route.params;
  const [isCodeStep, setIsCodeStep] = useState(false);
  const form = useForm({
    mode: "onTouched",
    values: { companyNo, identifier, password: "" },
  });
  useStepBack(isCodeStep, () => setIsCodeStep(false));

  const { checkPassword, checkCode, requestChallenge, getChallengeKey } = useSignIn({
    getCredentials: () => ({
      ...buildIdentity(kind, form.getValues()),
      password: form.getValues("password"),
    }),
    onPasswordRejected: () => form.resetField("password"),
    onCodeSent: () => setIsCodeStep(true),
  });

  function openPasswordReset() {
    checkPassword.clearError();
    form.resetField("password");
    navigation.navigate("PasswordReset", { kind, ...buildIdentity(kind, form.getValues()) });
  }

  if (isCodeStep) {
    return (
      <OtpStep
        subjectKey={getChallengeKey()}
        requestChallenge={requestChallenge}
        onSubmit={checkCode.run}
        error={checkCode.error}
      >
        <Button
          variant="text"
          label={t("auth.signIn.lostNumber")}
          onPress={() => navigation.navigate("Recovery")}
        />
      </OtpStep>
    );
  }

  const submit = form.handleSubmit(() => checkPassword.run());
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
      {route.params.isPhoneInactive && <Banner message={t("auth.signIn.phoneInactive")} />}
      <SignInError error={checkPassword.error} onReset={openPasswordReset} />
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
