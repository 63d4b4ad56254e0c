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

/** `isCurrent` is false while the estimate on screen does not reflect all of `texts`. */
export function useZakat(texts: OutsideTexts) {
  const { language } = useFormat();
  const amounts = OUTSIDE_FIELDS.filter((name) => texts[name].trim()).map((name) => [
    name,
    parseAmount(texts[name], language),
  ]);
  const readableAmounts = amounts.filter(([, amount]) => amount !== null);
  const query = useApiQuery(
    "/zakat",
    { query: Object.fromEntries(readableAmounts) },
    { keepPreviousData: true },
  );
  const isAnswered = query.updatedAt !== undefined;
  return { query, isCurrent: isAnswered && readableAmounts.length === amounts.length };
}
