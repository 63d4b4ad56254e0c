import { useFormat } from "@/lib/i18n/useFormat";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { formatAmountInput, parseAmount } from "@/utils/amountInput";
import { type Currency, getCurrencyAffixes } from "@/utils/money";

import { Text } from "./Text";
import { TextField, type TextFieldProps } from "./TextField";

/** What fits a 320-point screen at the large size. */
const MAX_LARGE_TEXT_LENGTH = 15;

export interface AmountFieldProps extends TextFieldProps {
  currency: Currency;
  /** The text as shown; read it with `parseAmount`. */
  value: string;
  onChangeText: (text: string) => void;
}

export function AmountField({ currency, value, onChangeText, onBlur, ...props }: AmountFieldProps) {
  const { language, formatNumber } = useFormat();
  const { prefix, suffix } = getCurrencyAffixes(currency, language);
  const isCompact = useCompactLayout();
  const isLarge = !isCompact && value.length <= MAX_LARGE_TEXT_LENGTH;
  return (
    <TextField
      inputMode="decimal"
      returnKeyType="done"
      textSize={isLarge ? "large" : undefined}
      placeholder={formatNumber("0")}
      leading={prefix ? <Text variant={isLarge ? "figure" : "body"}>{prefix}</Text> : undefined}
      trailing={suffix ? <Text color="textMuted">{suffix}</Text> : undefined}
      value={value}
      onChangeText={(text) => onChangeText(formatAmountInput(value, text, language))}
      onBlur={(event) => {
        // Shows how the text was read, before anything is sent.
        const amount = parseAmount(value, language);
        if (amount !== null && formatNumber(amount) !== value) onChangeText(formatNumber(amount));
        onBlur?.(event);
      }}
      {...props}
    />
  );
}
