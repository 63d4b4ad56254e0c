import { create } from "zustand";

import type { Product } from "@/lib/financing/queries";
import type { TermMonths } from "@/lib/participation/labels";
import { useSessionStore } from "@/lib/session/store";
import type { Currency } from "@/utils/money";
import type { Language } from "@/utils/text";

import { parsePositiveAmount } from "./inputs";

export type AmountName = "converterAmount" | "financingAmount" | "profitShareAmount";

/** Stores the input with its language, because `100.000` parses differently in tr and en. */
interface AmountInput {
  text: string;
  language: Language;
}

interface CalculatorInputs extends Record<AmountName, AmountInput> {
  converterPair: { from: Currency; to: Currency };
  financingProduct: Product;
  financingTermText: string;
  /** If empty, the published rate is used. */
  financingRateText: string;
  financingFeeRateText: string;
  profitShareCurrency: Currency;
  profitShareTermMonths: TermMonths;
}

/** Keeps the calculators' inputs across navigation and sign-in. Signing out resets them. */
export const useCalculatorStore = create<CalculatorInputs>(() => ({
  converterAmount: { text: "100", language: "tr" },
  converterPair: { from: "USD", to: "TRY" },
  financingAmount: { text: "100.000", language: "tr" },
  financingProduct: "general_goods",
  financingTermText: "12",
  financingRateText: "",
  financingFeeRateText: "",
  profitShareAmount: { text: "100.000", language: "tr" },
  profitShareCurrency: "TRY",
  profitShareTermMonths: 3,
}));

useSessionStore.subscribe(({ session }, previous) => {
  if (previous.session && !session)
    useCalculatorStore.setState(useCalculatorStore.getInitialState());
});

/** Returns null while the field holds no positive amount. */
export function selectAmount(inputs: CalculatorInputs, name: AmountName): string | null {
  return parsePositiveAmount(inputs[name].text, inputs[name].language);
}
