import type { Schemas } from "@/lib/api/types";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useFormat } from "@/lib/i18n/useFormat";
import { parseAmount } from "@/utils/amountInput";

export const OUTSIDE_FIELDS = [
  "outsideMoney",
  "outsideGoldGrams",
  "outsideTradeAssets",
  "outsideDebts",
] as const;

export type OutsideTexts = Record<(typeof OUTSIDE_FIELDS)[number], string>;
export type Zakat = Schemas["ZakatResponse"];

/**
 * Fetches the estimate for `texts`, keeping the previous one while `isLoading`. `isCurrent` is
 * false until the response arrives, and while any of `texts` is not a valid amount.
 */
export function useZakat(texts: OutsideTexts) {
  const { language } = useFormat();
  const amounts = OUTSIDE_FIELDS.filter((name) => texts[name].trim()).map((name) => [
    name,
    parseAmount(texts[name], language),
  ]);
  const validAmounts = amounts.filter(([, amount]) => amount !== null);
  const query = useApiQuery(
    "/zakat",
    { query: Object.fromEntries(validAmounts) },
    { keepPreviousData: true },
  );
  const hasResponse = query.updatedAt !== undefined;
  return {
    query,
    isCurrent: hasResponse && validAmounts.length === amounts.length,
    isLoading: !hasResponse && !query.error,
  };
}
