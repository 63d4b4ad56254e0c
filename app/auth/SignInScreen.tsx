import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FormTextField } from "@/components/FormFields";
import { LargeTitle } from "@/components/LargeTitle";
import { OtpStep } from "@/components/OtpStep";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { rememberChallenge } from "@/lib/auth/useChallenge";
import { useStepBack } from "@/lib/navigation";
import { useApi } from "@/lib/services";
import { useSessionStore } from "@/lib/session/store";
import { NATIONAL_ID_LENGTH, validateNationalId } from "@/utils/nationalId";
import { keepDigits } from "@/utils/text";

const CHALLENGE_KEY = "login";

export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">) {
  const { t } = useTranslation();
  const api = useApi();
  const { kind } = route.params;
  const isCorporate = kind === "corporate";
  const [isCodeStep, setIsCodeStep] = useState(false);
  const { control, handleSubmit, getValues } = useForm({
    mode: "onTouched",
    defaultValues: { companyNo: "", identifier: "", password: "" },
  });
  useStepBack(isCodeStep, () => setIsCodeStep(false));

  function requestChallenge() {
    const { companyNo, ...credentials } = getValues();
    const body = isCorporate ? { companyNo, ...credentials } : credentials;
    return getData(api.POST("/auth/login", { body }));
  }

  const checkPassword = useAction(
    async () => {
      rememberChallenge(CHALLENGE_KEY, await requestChallenge());
      setIsCodeStep(true);
    },
    { changesData: false },
  );
  const checkCode = useAction(
    async (body: OtpProof) => {
      useSessionStore.getState().startSession(await getData(api.POST("/auth/otp", { body })));
    },
    { changesData: false },
  );

  function validateIdentifier(text: string) {
    const mustBeNationalId = isCorporate || text.length >= NATIONAL_ID_LENGTH;
    return mustBeNationalId && !validateNationalId(text)
      ? t("common.validation.nationalIdInvalid")
      : undefined;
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

  const submit = handleSubmit(() => checkPassword.run());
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
      <SegmentedControl
        options={[
          { value: "individual", label: t("auth.signIn.individual") },
          { value: "corporate", label: t("auth.signIn.corporate") },
        ]}
        value={kind}
        onChange={(value) => navigation.setParams({ kind: value })}
      />
      <Card>
        {isCorporate && (
          <FormTextField
            control={control}
            name="companyNo"
            label={t("auth.signIn.companyNumber")}
            inputMode="numeric"
            format={keepDigits}
            maxLength={10}
          />
        )}
        <FormTextField
          control={control}
          name="identifier"
          label={t(isCorporate ? "auth.signIn.nationalId" : "auth.signIn.identifier")}
          inputMode="numeric"
          autoComplete="username"
          format={keepDigits}
          validate={validateIdentifier}
        />
        <FormTextField
          control={control}
          name="password"
          label={t("auth.signIn.password")}
          inputMode="numeric"
          autoComplete="current-password"
          returnKeyType="done"
          secureTextEntry
          format={keepDigits}
          validate={(text) => (text.length === 6 ? undefined : t("auth.signIn.passwordInvalid"))}
          onSubmitEditing={() => submit()}
        />
      </Card>
      <ErrorBanner error={checkPassword.error} />
      <Button
        variant="text"
        label={t("auth.signIn.forgotPassword")}
        onPress={() => navigation.navigate("PasswordReset", { kind })}
      />
    </Screen>
  );
}
