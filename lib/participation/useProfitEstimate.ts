import { useDebounce } from "use-debounce";

import { useApiQuery } from "@/lib/api/useApiQuery";
import type { Currency } from "@/utils/money";

import type { TermMonths } from "./labels";

const DEBOUNCE_MILLISECONDS = 300;

/** The debounced estimate. With `amount` null it sends no request. */
export function useProfitEstimate(
  amount: string | null,
  currency: Currency,
  termMonths: TermMonths,
) {
  const [debouncedAmount] = useDebounce(amount, DEBOUNCE_MILLISECONDS);
  const isDebounced = amount !== null && amount === debouncedAmount;
  return useApiQuery(
    "/calculators/profit-share",
    isDebounced ? { query: { amount, currency, termMonths } } : null,
  );
}
