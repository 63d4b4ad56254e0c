import type { TFunction } from "i18next";

import type { Schemas } from "@/lib/api/types";
import { formatDate } from "@/utils/dates";
import { Decimal } from "@/utils/money";
import type { Language } from "@/utils/text";

export type CardStatement = Schemas["CardStatementDetailResponse"];

/** Returns the details that a statement must show by law. The screen and the PDF both use them. */
export function listStatementDetails(
  statement: CardStatement,
  t: TFunction,
  language: Language,
  formatAmount: (amount: string) => string,
) {
  const formatDay = (day: string) => formatDate(day, language, "longDate");
  const credits = new Decimal(0).minus(statement.credits).toFixed(2);
  return {
    summary: [
      { label: t("cards.statements.openingDebt"), value: formatAmount(statement.openingDebt) },
      { label: t("cards.statements.charges"), value: formatAmount(statement.charges) },
      { label: t("cards.statements.credits"), value: formatAmount(credits) },
      { label: t("cards.statements.fees"), value: formatAmount("0.00") },
      { label: t("cards.statements.closingDebt"), value: formatAmount(statement.closingDebt) },
    ],
    terms: [
      { label: t("cards.statements.holder"), value: statement.holderName },
      { label: t("cards.statements.address"), value: statement.address },
      { label: t("cards.card"), value: `···· ${statement.lastFourDigits}` },
      { label: t("cards.statements.limit"), value: formatAmount(statement.limit) },
      { label: t("cards.statements.cutOffDate"), value: formatDay(statement.cutOffDate) },
      { label: t("cards.statements.dueDate"), value: formatDay(statement.dueDate) },
      { label: t("cards.statements.nextCutOffDate"), value: formatDay(statement.nextCutOffDate) },
      { label: t("cards.statements.nextDueDate"), value: formatDay(statement.nextDueDate) },
    ],
  };
}
