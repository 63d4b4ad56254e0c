import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/lib/api/types";
import { parsePositiveAmount } from "@/lib/calculators/inputs";
import { useFinancingEstimate } from "@/lib/calculators/useEstimates";
import { useFormat } from "@/lib/i18n/useFormat";
import { useUser } from "@/lib/session/store";
import { Decimal } from "@/utils/money";

import type { Product } from "./queries";
import { parseTermMonths } from "./term";

export type ApplicationRequest = Schemas["FinancingApplicationRequest"];

/** Every field but `product` holds the text as shown. */
export type ApplicationFormValues = Record<Exclude<keyof ApplicationRequest, "product">, string> & {
  product: Product;
};

export interface ApplicationPrefill {
  product?: Product;
  amount?: string;
  termMonths?: number;
}

const DEFAULT_TERM_MONTHS = 12;

export function useIsCommercial(): boolean {
  return useUser()?.kind === "corporate";
}

/** The form's state, and the server's estimate for the values typed so far. */
export function useApplicationForm(prefill: ApplicationPrefill) {
  const { t } = useTranslation();
  const { language, formatMoney, formatNumber } = useFormat();
  const isCommercial = useIsCommercial();
  const form = useForm<ApplicationFormValues>({
    mode: "onTouched",
    defaultValues: {
      product: prefill.product ?? "general_goods",
      price: "",
      amount: prefill.amount ? formatNumber(prefill.amount) : "",
      termMonths: String(prefill.termMonths ?? DEFAULT_TERM_MONTHS),
      sellerIban: "",
      sellerName: "",
      income: "",
    },
  });
  const [product, priceText, amountText, termText] = useWatch({
    control: form.control,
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

  const { minAmount, maxTermMonths } = estimate.data ?? {};

  /** The limits depend on several fields and come with the estimate, so they are not field rules. */
  function findLimitErrors(): Partial<Record<"price" | "amount" | "termMonths", string>> {
    if (!amount || !termMonths || !minAmount || maxTermMonths === undefined) return {};
    if (maxTermMonths === 0) return { price: t("financing.errors.financing_price_too_high") };
    if (price && new Decimal(amount).greaterThan(price)) {
      return { amount: t("financing.errors.financing_amount_above_price") };
    }
    if (new Decimal(amount).lessThan(minAmount)) {
      const minimum = formatMoney(minAmount, "TRY");
      return { amount: t("financing.form.amountBelowMinimum", { minimum }) };
    }
    if (termMonths > maxTermMonths) {
      return { termMonths: t("financing.errors.financing_term_too_long", { maxTermMonths }) };
    }
    return {};
  }

  /** Returns null while a field is invalid. */
  function buildRequest(values: ApplicationFormValues): ApplicationRequest | null {
    const income = parsePositiveAmount(values.income, language);
    if (!price || !amount || !termMonths || !income) return null;
    return { ...values, sellerName: values.sellerName.trim(), price, amount, termMonths, income };
  }

  return { form, estimate, maxTermMonths, limitErrors: findLimitErrors(), buildRequest };
}

export type ApplicationForm = ReturnType<typeof useApplicationForm>;
