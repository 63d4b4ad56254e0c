import { Decimal } from "@/utils/money";

import type { BankCard } from "./useCards";

/**
 * Returns the suggested payments, smallest first. Of equal amounts, the first in `choices` is kept.
 */
export function listPaymentChoices({ billing, dueDebt, debt }: BankCard) {
  const statement = billing?.latestStatement;
  const choices = [
    { name: "statement", amount: statement?.remainingDue ?? "0" },
    { name: "minimum", amount: statement?.remainingMinimum ?? "0" },
    { name: "overdue", amount: statement?.overdueAmount ?? "0" },
    { name: "debt", amount: debt ?? "0" },
    { name: "dueDebt", amount: dueDebt ?? "0" },
  ] as const;
  return choices
    .filter(({ amount }, index) => choices.findIndex((item) => item.amount === amount) === index)
    .filter(({ amount }) => !new Decimal(amount).isZero())
    .sort((first, second) => new Decimal(first.amount).comparedTo(second.amount));
}

/** Returns the statement's unpaid amount, or `dueDebt` if that is zero. */
export function getDefaultPayment({ billing, dueDebt }: BankCard): string | undefined {
  const amounts = [billing?.latestStatement?.remainingDue, dueDebt ?? undefined];
  return amounts.find((amount) => amount !== undefined && !new Decimal(amount).isZero());
}
