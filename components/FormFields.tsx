import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { useFormat } from "@/lib/i18n/useFormat";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { typography } from "@/styles/tokens";
import { parseAmount } from "@/utils/amountInput";
import { formatIban, validateIban } from "@/utils/iban";
import { Decimal } from "@/utils/money";

import { AmountField, type AmountFieldProps } from "./AmountField";
import { TextField, type TextFieldProps, useFieldStyles } from "./TextField";

/** A formatted IBAN's width as a multiple of the font size. */
const IBAN_WIDTH_RATIO = 18;
/** The total horizontal padding and border width of the screen, a card and the field, in points. */
const FIELD_INSET = 100;

interface ControlledProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Returns the error text for a non-empty value. */
  validate?: (text: string) => string | undefined;
}

function useTextController<Values extends FieldValues>(
  { control, name, validate }: ControlledProps<Values>,
  requiredMessage: string | undefined,
) {
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: (text: string) => (text.trim() ? validate?.(text) : requiredMessage) ?? true,
    },
  });
  const { ref, value, onChange, onBlur } = field;
  return {
    ref,
    value: value as string,
    onChangeText: onChange as (text: string) => void,
    onBlur,
    error: fieldState.error?.message,
  };
}

interface FormTextFieldProps<Values extends FieldValues>
  extends TextFieldProps, ControlledProps<Values> {
  /** Rewrites the text as it is typed, as `keepDigits` does. */
  format?: (text: string) => string;
  requiredMessage?: string;
}

/**
 * A text field that is required unless `isOptional`. Exceeding `maxLength` is a validation error,
 * so pasted text is never truncated.
 */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  validate,
  format,
  requiredMessage,
  maxLength,
  error,
  ...props
}: FormTextFieldProps<Values>) {
  const { t } = useTranslation();
  const validateText = (text: string) =>
    maxLength && text.length > maxLength
      ? t("common.validation.tooLong", { maxLength })
      : validate?.(text);
  const { onChangeText, ...field } = useTextController(
    { control, name, validate: validateText },
    props.isOptional ? undefined : (requiredMessage ?? t("common.validation.required")),
  );
  return (
    <TextField
      {...props}
      {...field}
      error={field.error ?? error}
      onChangeText={(text) => onChangeText(format ? format(text) : text)}
    />
  );
}

/** Stores the IBAN with its spaces, a format that the API accepts. */
export function FormIbanField<Values extends FieldValues>(props: FormTextFieldProps<Values>) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const isCompact = useCompactLayout();
  const fittingSize = (useWindowDimensions().width - FIELD_INSET) / IBAN_WIDTH_RATIO;
  // In the compact layout no legible size fits an IBAN, so the input scrolls instead of shrinking.
  const fullSize = typography.secondary.fontSize;
  const fontSize = isCompact ? fullSize : Math.min(fullSize, fittingSize);
  return (
    <FormTextField
      placeholder="TR"
      style={[styles.input, { fontSize }]}
      autoCapitalize="characters"
      autoCorrect={false}
      format={formatIban}
      requiredMessage={t("common.validation.ibanRequired")}
      validate={(text) => (validateIban(text) ? undefined : t("common.validation.ibanInvalid"))}
      {...props}
    />
  );
}

type FormAmountFieldProps<Values extends FieldValues> = Omit<
  AmountFieldProps,
  "value" | "onChangeText"
> &
  ControlledProps<Values> & { allowsZero?: boolean };

/**
 * Stores the localized text, which `parseAmount` converts. `validate` receives the parsed amount.
 */
export function FormAmountField<Values extends FieldValues>({
  control,
  name,
  validate,
  allowsZero,
  error,
  ...props
}: FormAmountFieldProps<Values>) {
  const { t } = useTranslation();
  const { language } = useFormat();

  function validateAmount(text: string) {
    const amount = parseAmount(text, language);
    if (amount === null) return t("common.validation.amountInvalid");
    if (!allowsZero && new Decimal(amount).isZero()) return t("common.validation.amountZero");
    return validate?.(amount);
  }

  const field = useTextController(
    { control, name, validate: validateAmount },
    props.isOptional ? undefined : t("common.validation.amountRequired"),
  );
  return <AmountField {...props} {...field} error={field.error ?? error} />;
}
