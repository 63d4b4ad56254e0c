import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/lib/i18n/useFormat";
import { parseAmount } from "@/utils/amountInput";

import { parsePositiveAmount } from "./inputs";

/** An amount field that is read on every keystroke. `amount` is null while it is unusable. */
export function useAmountInput(initialAmount: string) {
  const { t } = useTranslation();
  const { language, formatNumber } = useFormat();
  // `100.000` means something else in the other language, so the text keeps its own.
  const [input, setInput] = useState({ text: formatNumber(initialAmount, 0), language });
  const parsed = parseAmount(input.text, input.language);
  const value = parsed !== null && input.language !== language ? formatNumber(parsed) : input.text;
  const onChangeText = (text: string) => setInput({ text, language });
  const isMalformed = value.trim() !== "" && parsed === null;
  const error = isMalformed ? t("common.validation.amountInvalid") : undefined;
  return {
    amount: parsePositiveAmount(input.text, input.language),
    field: { value, onChangeText, error },
  };
}
