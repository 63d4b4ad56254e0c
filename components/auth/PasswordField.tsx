import { type ComponentProps, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FormTextField } from "@/components/FormFields";
import { IconButton } from "@/components/IconButton";
import { checkPasswordRules } from "@/lib/auth/passwordRules";
import { space } from "@/styles/tokens";
import { keepDigits } from "@/utils/text";

export function PasswordField<Values extends FieldValues>({
  validate,
  ...props
}: ComponentProps<typeof FormTextField<Values>>) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      inputMode="numeric"
      secureTextEntry={!isVisible}
      format={keepDigits}
      requiredMessage={t("auth.signIn.passwordRequired")}
      validate={(text) =>
        checkPasswordRules(text).length ? validate?.(text) : t("auth.signIn.passwordInvalid")
      }
      trailing={
        <View style={styles.toggle}>
          <IconButton
            icon={isVisible ? "eye-off-outline" : "eye-outline"}
            color="textMuted"
            label={t(isVisible ? "auth.signIn.hidePassword" : "auth.signIn.showPassword")}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...props}
    />
  );
}

// The negative margin cancels the field's padding, because the button has its own.
const styles = StyleSheet.create({ toggle: { marginRight: -space.md } });
