import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/Button";
import { MoneyButton } from "@/components/MoneyButton";
import { type Capability, hasCapability } from "@/lib/policies/capabilities";
import { useUser } from "@/lib/session/store";

/** Opens the product's form, or sign-in if signed out. Hidden from a user without `capability`. */
export function NextStepButton({ capability, ...props }: ButtonProps & { capability: Capability }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  if (user) return hasCapability(user, capability) ? <MoneyButton {...props} /> : null;
  return (
    <Button
      label={t("calculators.signIn")}
      onPress={() => navigation.navigate("SignIn", { kind: "individual" })}
    />
  );
}
