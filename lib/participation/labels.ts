import type { TFunction } from "i18next";

import type { Schemas } from "@/lib/api/types";
import { Decimal, formatPercent } from "@/utils/money";
import type { Language } from "@/utils/text";

export type TermMonths = Schemas["ParticipationTermMonths"];
export type ParticipationTerm = Schemas["ParticipationTermResponse"];

export const TERM_MONTHS: TermMonths[] = [1, 3, 6, 12];
export const UNIT_VALUE_DECIMAL_PLACES = 6;

export function formatTermLength(monthCount: number, t: TFunction): string {
  return monthCount === 1 ? t("participation.oneMonth") : t("participation.months", { monthCount });
}

export function formatDaysToMaturity(dayCount: number, t: TFunction): string {
  if (dayCount === 0) return t("participation.maturesToday");
  return dayCount === 1 ? t("participation.oneDayLeft") : t("participation.daysLeft", { dayCount });
}

export function formatSharingRatio(ratio: string, t: TFunction, language: Language): string {
  return t("participation.sharingRatioValue", {
    customer: formatPercent(ratio, language),
    bank: formatPercent(new Decimal(1).minus(ratio).toFixed(), language),
  });
}

export function hasLoss(term: ParticipationTerm): boolean {
  return new Decimal(term.netProfit).lessThan(0);
}
