import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { type Activation, clearGreeting } from "@/lib/auth/activations";
import { useSignIn } from "@/lib/auth/useSignIn";
import { useDevice } from "@/lib/services";

import { PasswordField } from "./PasswordField";
import { SignInError } from "./SignInError";

/** The password-only sign-in form on Welcome, for the user who activated this phone. */
export function GreetedSignIn({ activation }: { activation: Activation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();
  const { kind, customerNo, nationalId } = activation;
  const identity =
    kind === "corporate"
      ? { companyNo: customerNo, identifier: nationalId }
      : { identifier: customerNo };
  const { control, getValues, handleSubmit, resetField } = useForm({
    defaultValues: { password: "" },
  });
  const { checkPassword } = useSignIn({
    getCredentials: () => ({ ...identity, ...getValues() }),
    onPasswordRejected: () => resetField("password"),
    onCodeSent: () => navigation.navigate("SignIn", { kind, ...identity, isPhoneInactive: true }),
  });

  function openPasswordReset() {
    checkPassword.clearError();
    resetField("password");
    navigation.navigate("PasswordReset", { kind, ...identity });
  }

  const submit = handleSubmit(() => checkPassword.run());
  return (
    <>
      <Card>
        <SignInError error={checkPassword.error} onReset={openPasswordReset} />
        <PasswordField
          control={control}
          name="password"
          label={t("auth.signIn.password")}
          autoComplete="current-password"
          returnKeyType="done"
          onSubmitEditing={() => submit()}
        />
        <Button
          label={t("auth.signIn.submit")}
          isLoading={checkPassword.isRunning}
          onPress={submit}
        />
      </Card>
      <Button
        variant="onBrandText"
        label={t("auth.signIn.forgotPassword")}
        onPress={openPasswordReset}
      />
      <Button
        variant="onBrand"
        label={t("auth.welcome.notYou")}
        onPress={() => void clearGreeting(device)}
      />
    </>
  );
}
