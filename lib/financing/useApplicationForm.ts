import { useForm, type UseFormReturn } from "react-hook-form";

import type { Schemas } from "@/lib/api/types";
import { parsePositiveAmount } from "@/lib/calculators/inputs";
import { useFormat } from "@/lib/i18n/useFormat";
import { useUser } from "@/lib/session/store";
import { formatIban } from "@/utils/iban";
import type { Language } from "@/utils/text";

import type { Application, Product } from "./queries";
import { parseTermMonths } from "./term";

export type ApplicationRequest = Schemas["FinancingApplicationRequest"];
export type ApplicationPrefill = Partial<ApplicationRequest>;

type TextFieldName =
  "price" | "amount" | "termMonths" | "sellerIban" | "sellerName" | "income" | "goodsDescription";

/** Text fields store their localized text. `energyClass` and `ownsHome` are null until selected. */
export interface ApplicationFormValues extends Record<TextFieldName, string> {
  product: Product;
  energyClass: Schemas["EnergyClass"] | null;
  ownsHome: boolean | null;
}

export type ApplicationForm = UseFormReturn<ApplicationFormValues>;

const DEFAULT_TERM_MONTHS = 12;

export function useIsCommercial(): boolean {
  return useUser()?.kind === "corporate";
}

export function useApplicationForm(prefill: ApplicationPrefill): ApplicationForm {
  const { formatNumber } = useFormat();
  const formatAmount = (amount?: string) => (amount ? formatNumber(amount) : "");
  return useForm<ApplicationFormValues>({
    mode: "onTouched",
    defaultValues: {
      product: prefill.product ?? "general_goods",
      price: formatAmount(prefill.price),
      amount: formatAmount(prefill.amount),
      termMonths: String(prefill.termMonths ?? DEFAULT_TERM_MONTHS),
      sellerIban: formatIban(prefill.sellerIban ?? ""),
      sellerName: prefill.sellerName ?? "",
      income: formatAmount(prefill.income),
      goodsDescription: prefill.goodsDescription ?? "",
      energyClass: prefill.energyClass ?? null,
      ownsHome: prefill.ownsHome ?? null,
    },
  });
}

export function buildPrefill(application: Application): ApplicationPrefill {
  const { product, price, amount, termMonths, sellerIban, sellerName, income } = application;
  const { goodsDescription, energyClass, ownsHome } = application;
  const goods = { product, price, goodsDescription, energyClass, ownsHome };
  return { ...goods, amount, termMonths, sellerIban, sellerName, income };
}

/** Returns null while a field is invalid. */
export function buildApplicationRequest(
  values: ApplicationFormValues,
  language: Language,
): ApplicationRequest | null {
  const price = parsePositiveAmount(values.price, language);
  const amount = parsePositiveAmount(values.amount, language);
  const income = parsePositiveAmount(values.income, language);
  const termMonths = parseTermMonths(values.termMonths);
  if (!price || !amount || !termMonths || !income) return null;
  return { ...values, sellerName: values.sellerName.trim(), price, amount, termMonths, income };
}
