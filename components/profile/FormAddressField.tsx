import type { ComponentProps } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { FormTextField } from "@/components/FormFields";
import { useFieldStyles } from "@/components/TextField";
import { space } from "@/styles/tokens";

const MIN_LENGTH = 10;
const MAX_LENGTH = 250;

export function FormAddressField<Values extends FieldValues>(
  props: Omit<ComponentProps<typeof FormTextField<Values>>, "label">,
) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  return (
    <FormTextField
      multiline
      label={t("profile.contact.address")}
      hint={t("profile.contact.addressHint")}
      autoComplete="street-address"
      maxLength={MAX_LENGTH}
      validate={(text) =>
        text.trim().length < MIN_LENGTH ? t("profile.contact.addressShort") : undefined
      }
      style={[fieldStyles.input, styles.input]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 92, paddingVertical: space.md, textAlignVertical: "top" },
});
