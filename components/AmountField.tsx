import { useRef } from "react";
import { useWindowDimensions } from "react-native";

import { useFormat } from "@/lib/i18n/useFormat";
import { getFittingFontScale } from "@/styles/textFit";
import { typography } from "@/styles/tokens";
import { formatAmountInput, parseAmount } from "@/utils/amountInput";
import { type Currency, getCurrencyAffixes } from "@/utils/money";

import { Text } from "./Text";
import { MAX_INPUT_FONT_SCALE, TextField, type TextFieldProps } from "./TextField";

/** The character count that fits a 320-point screen at the large font size. */
const MAX_LARGE_TEXT_LENGTH = 15;
/** The total horizontal padding of the screen, a card and the field, in points. */
const FIELD_INSET = 110;

export interface AmountFieldProps extends TextFieldProps {
  currency: Currency;
  /** The localized text in the input. `parseAmount` converts it to a decimal string. */
  value: string;
  onChangeText: (text: string) => void;
}

export function AmountField({ currency, value, onChangeText, onBlur, ...props }: AmountFieldProps) {
  const { language, formatNumber } = useFormat();
  const { prefix, suffix } = getCurrencyAffixes(currency, language);
  const isLarge = value.length <= MAX_LARGE_TEXT_LENGTH;
  const variant = isLarge ? "figure" : "body";
  const lineWidth = useWindowDimensions().width - FIELD_INSET;
  const fittingScale = getFittingFontScale(
    prefix + value + suffix,
    typography[variant].fontSize,
    lineWidth,
  );
  const scaling = { maxFontSizeMultiplier: Math.min(fittingScale, MAX_INPUT_FONT_SCALE) };
  const unformattedText = useRef<string>(undefined);

  function handleTextChange(text: string) {
    const formatted = formatAmountInput(value, text, language, unformattedText.current);
    unformattedText.current = formatted === text ? undefined : text;
    onChangeText(formatted);
  }

  return (
    <TextField
      inputMode="decimal"
      returnKeyType="done"
      textSize={isLarge ? "large" : undefined}
      placeholder={formatNumber("0")}
      leading={
        prefix ? (
          <Text variant={variant} {...scaling}>
            {prefix}
          </Text>
        ) : undefined
      }
      trailing={
        suffix ? (
          <Text color="textMuted" {...scaling}>
            {suffix}
          </Text>
        ) : undefined
      }
      {...scaling}
      value={value}
      onChangeText={handleTextChange}
      onBlur={(event) => {
        unformattedText.current = undefined;
        // Reformats the text on blur, so that the user sees the parsed amount before submitting.
        const amount = parseAmount(value, language);
        if (amount !== null && formatNumber(amount) !== value) onChangeText(formatNumber(amount));
        onBlur?.(event);
      }}
      {...props}
    />
  );
}
