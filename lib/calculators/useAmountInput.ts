import { useState } from "react";
import { useTranslation } from "react-i18next";

import { parsePositiveAmount } from "./inputs";

import { useFormat } from "@/lib/i18n/useFormat";
import { parseAmount } from "@/utils/amountInput";


/** An amount field that is read on every keystroke. `amount` is null while it is unusable. */
export function useAmountInput(initialAmount: string) {
  const { t } = useTranslation();
  const { language, formatNumber } = useFormat();
  const [value, onChangeText] = useState(() => formatNumber(initialAmount, 0));
  const isMalformed = value.trim() !== "" && parseAmount(value, language) === null;
  const error = isMalformed ? t("common.validation.amountInvalid") : undefined;
  return { amount: parsePositiveAmount(value, language), field: { value, onChangeText, error } };
}
