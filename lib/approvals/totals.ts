import { type Currency, Decimal } from "@/utils/money";

import type { Approval } from "./queries";

export function sumByCurrency(
  approvals: Approval[],
  field: "amount" | "fee" = "amount",
): { currency: Currency; amount: string }[] {
  const totals = new Map<Currency, string>();
  for (const { currency, [field]: amount } of approvals) {
    totals.set(currency, new Decimal(amount).plus(totals.get(currency) ?? 0).toFixed(2));
  }
  return [...totals].map(([currency, amount]) => ({ currency, amount }));
}
