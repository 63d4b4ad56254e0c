import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { FormTextField } from "@/components/FormFields";
import { useFieldStyles } from "@/components/TextField";
import { MAX_MESSAGE_LENGTH } from "@/lib/support/cases";
import { space } from "@/styles/tokens";

interface MessageFieldProps {
  control: Control<{ message: string }>;
  label: string;
  placeholder?: string;
}

export function MessageField(props: MessageFieldProps) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  return (
    <FormTextField
      multiline
      name="message"
      hint={t("support.form.noSecrets")}
      requiredMessage={t("support.form.messageRequired")}
      maxLength={MAX_MESSAGE_LENGTH}
      style={[fieldStyles.input, styles.input]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 132, maxHeight: 240, paddingVertical: space.md, textAlignVertical: "top" },
});
