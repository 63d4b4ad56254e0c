import { useTranslation } from "react-i18next";

import { AmountField } from "@/components/AmountField";
import { type AmountName, useCalculatorStore } from "@/lib/calculators/store";
import { useFormat } from "@/lib/i18n/useFormat";
import { parseAmount } from "@/utils/amountInput";
import type { Currency } from "@/utils/money";

interface CalculatorAmountFieldProps {
  name: AmountName;
  label: string;
  currency: Currency;
}

export function CalculatorAmountField({ name, ...props }: CalculatorAmountFieldProps) {
  const { t } = useTranslation();
  const { language, formatNumber } = useFormat();
  const input = useCalculatorStore((inputs) => inputs[name]);
  const amount = parseAmount(input.text, input.language);
  const isMalformed = input.text.trim() !== "" && amount === null;
  return (
    <AmountField
      value={amount !== null && input.language !== language ? formatNumber(amount) : input.text}
      onChangeText={(text) => useCalculatorStore.setState({ [name]: { text, language } })}
      error={isMalformed ? t("common.validation.amountInvalid") : undefined}
      {...props}
    />
  );
}
