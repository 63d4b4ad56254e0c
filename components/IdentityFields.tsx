import type { ComponentProps } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { formatIdCardSerial, validateIdCardSerial } from "@/utils/idCardSerial";
import { validateNationalId } from "@/utils/nationalId";
import { formatPhone, validatePhone } from "@/utils/phone";
import { keepDigits } from "@/utils/text";

import { FormTextField } from "./FormFields";

const MAX_NAME_LENGTH = 100;

type FieldProps<Values extends FieldValues> = ComponentProps<typeof FormTextField<Values>>;

export function FormFullNameField<Values extends FieldValues>(props: FieldProps<Values>) {
  return (
    <FormTextField
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="next"
      {...props}
    />
  );
}

export function FormNationalIdField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useTranslation();
  const message = t("common.validation.nationalIdInvalid");
  return (
    <FormTextField
      inputMode="numeric"
      format={keepDigits}
      validate={(text) => (validateNationalId(text) ? undefined : message)}
      {...props}
    />
  );
}

export function FormIdCardSerialField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useTranslation();
  const message = t("common.validation.idCardSerialInvalid");
  return (
    <FormTextField
      placeholder="A12B34567"
      autoCapitalize="characters"
      autoCorrect={false}
      format={formatIdCardSerial}
      validate={(text) => (validateIdCardSerial(text) ? undefined : message)}
      {...props}
    />
  );
}

export function FormPhoneField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useTranslation();
  const message = t("common.validation.phoneInvalid");
  return (
    <FormTextField
      placeholder="05XX XXX XX XX"
      inputMode="tel"
      format={formatPhone}
      validate={(text) => (validatePhone(text) ? undefined : message)}
      {...props}
    />
  );
}
