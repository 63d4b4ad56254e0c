import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { parsePositiveAmount } from "@/lib/calculators/inputs";
import { useFinancingEstimate } from "@/lib/calculators/useEstimates";
import { useFormat } from "@/lib/i18n/useFormat";
import { Decimal } from "@/utils/money";

import { parseTermMonths } from "./term";
import {
  type ApplicationForm,
  type ApplicationRequest,
  useIsCommercial,
} from "./useApplicationForm";

interface LimitError {
  field: "price" | "amount" | "termMonths";
  message: string;
}

type EstimatedTerms = Pick<
  ApplicationRequest,
  "product" | "amount" | "termMonths" | "energyClass" | "ownsHome"
> & { price: string | null };

export function useApplicationEstimate(terms: EstimatedTerms | null) {
  const isCommercial = useIsCommercial();
  return useFinancingEstimate(
    terms && {
      product: terms.product,
      amount: terms.amount,
      termMonths: terms.termMonths,
      price: terms.price ?? undefined,
      energyClass: terms.energyClass ?? undefined,
      ownsHome: terms.ownsHome ?? undefined,
      isCommercial,
    },
  );
}

/** Fetches the estimate for the form's values. The calling component renders on each keystroke. */
export function useFormEstimate({ control }: ApplicationForm) {
  const { t } = useTranslation();
  const { language, formatMoney } = useFormat();
  const [product, priceText, amountText, termText, energyClass, ownsHome] = useWatch({
    control,
    name: ["product", "price", "amount", "termMonths", "energyClass", "ownsHome"],
  });
  const price = parsePositiveAmount(priceText, language);
  const amount = parsePositiveAmount(amountText, language);
  const termMonths = parseTermMonths(termText);
  // Without an amount, the price is sent instead, so that the estimate returns `maxAmount`.
  const estimatedAmount = amount ?? price;
  const estimate = useApplicationEstimate(
    estimatedAmount && termMonths
      ? { product, price, amount: estimatedAmount, termMonths, energyClass, ownsHome }
      : null,
  );

  /** Checks the estimate's limits, which span several fields and so cannot be field rules. */
  function findLimitError(): LimitError | undefined {
    if (!termMonths || !estimate.data) return undefined;
    const { minAmount, maxAmount, maxTermMonths } = estimate.data;
    if (maxTermMonths === 0) {
      return { field: "price", message: t("financing.errors.financing_price_too_high") };
    }
    if (!amount) return undefined;
    if (price && new Decimal(amount).greaterThan(price)) {
      return { field: "amount", message: t("financing.errors.financing_amount_above_price") };
    }
    if (price && estimate.isCurrent && new Decimal(amount).greaterThan(maxAmount)) {
      const values = { maxAmount: formatMoney(maxAmount, "TRY") };
      return {
        field: "amount",
        message: t("financing.errors.financing_amount_above_share", values),
      };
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

  return { price, amount, estimate, limitError: findLimitError() };
}
