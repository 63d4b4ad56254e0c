import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { parsePositiveAmount } from "@/lib/calculators/inputs";
import { useFinancingEstimate } from "@/lib/calculators/useEstimates";
import { useFormat } from "@/lib/i18n/useFormat";
import { Decimal } from "@/utils/money";

import { parseTermMonths } from "./term";
import { type ApplicationForm, useIsCommercial } from "./useApplicationForm";

interface LimitError {
  field: "price" | "amount" | "termMonths";
  message: string;
}

/** The server's estimate for the values typed so far. Its caller renders with each keystroke. */
export function useFormEstimate({ control }: ApplicationForm) {
  const { t } = useTranslation();
  const { language, formatMoney } = useFormat();
  const isCommercial = useIsCommercial();
  const [product, priceText, amountText, termText] = useWatch({
    control,
    name: ["product", "price", "amount", "termMonths"],
  });
  const price = parsePositiveAmount(priceText, language);
  const amount = parsePositiveAmount(amountText, language);
  const termMonths = parseTermMonths(termText);
  const estimate = useFinancingEstimate(
    amount && termMonths
      ? { product, amount, termMonths, price: price ?? undefined, isCommercial }
      : null,
  );

  /** The limits depend on several fields and come with the estimate, so they are not field rules. */
  function findLimitError(): LimitError | undefined {
    if (!amount || !termMonths || !estimate.data) return undefined;
    const { minAmount, maxTermMonths } = estimate.data;
    if (maxTermMonths === 0) {
      return { field: "price", message: t("financing.errors.financing_price_too_high") };
    }
    if (price && new Decimal(amount).greaterThan(price)) {
      return { field: "amount", message: t("financing.errors.financing_amount_above_price") };
    }
    if (new Decimal(amount).lessThan(minAmount)) {
      const minimum = formatMoney(minAmount, "TRY");
      return { field: "amount", message: t("financing.form.amountBelowMinimum", { minimum }) };
    }
    if (termMonths > maxTermMonths) {
      const message = t("financing.errors.financing_term_too_long", { maxTermMonths });
      return { field: "termMonths", message };
    }
    return undefined;
  }

  return { estimate, limitError: findLimitError() };
}
