import { useDebounce } from "use-debounce";

import { useApiQuery } from "@/lib/api/useApiQuery";
import type { Currency } from "@/utils/money";

import type { TermMonths } from "./labels";

const DEBOUNCE_MILLISECONDS = 300;

/** The estimate for the form as it stands. With `amount` null it reads nothing. */
export function useProfitEstimate(
  amount: string | null,
  currency: Currency,
  termMonths: TermMonths,
) {
  const [settledAmount] = useDebounce(amount, DEBOUNCE_MILLISECONDS);
  const isSettled = amount !== null && amount === settledAmount;
  return useApiQuery(
    "/calculators/profit-share",
    isSettled ? { query: { amount, currency, termMonths } } : null,
  );
}
