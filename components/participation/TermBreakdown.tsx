import { useTranslation } from "react-i18next";

import { type Detail, DetailList } from "@/components/DetailList";
import { Text } from "@/components/Text";
import { useFormat } from "@/lib/i18n/useFormat";
import {
  formatSharingRatio,
  hasLoss,
  type ParticipationTerm,
  UNIT_VALUE_DECIMAL_PLACES,
} from "@/lib/participation/labels";
import type { Currency } from "@/utils/money";

const UNIT_DECIMAL_PLACES = 8;

/** Lists each step of the calculation from the principal to the net profit or loss. */
export function TermBreakdown({ term, currency }: { term: ParticipationTerm; currency: Currency }) {
  const { t } = useTranslation();
  const { language, formatDate, formatMoney, formatNumber, formatPercent } = useFormat();

  const buildUnitValueDetail = (day: string, value: string): Detail => ({
    label: t("participation.breakdown.unitValueOn", { date: formatDate(day) }),
    value: formatNumber(value, UNIT_VALUE_DECIMAL_PLACES),
  });
  const netAmount = formatMoney(term.netProfit, currency, { signed: true });
  const profitDetails: Detail[] = [
    {
      label: t("participation.breakdown.grossProfit"),
      value: formatMoney(term.grossProfit, currency),
    },
    {
      label: t("participation.withholding", { rate: formatPercent(term.withholdingRate) }),
      value: formatMoney(`-${term.withholding}`, currency),
    },
    { label: t("participation.detail.profit"), value: netAmount, color: "positive" },
  ];
  const lossDetail: Detail = {
    label: t("participation.detail.loss"),
    value: netAmount,
    color: "negative",
  };

  return (
    <>
      <Text variant="secondary" color="textMuted">
        {t("participation.breakdown.explanation")}
      </Text>
      <DetailList
        details={[
          { label: t("participation.principal"), value: formatMoney(term.principal, currency) },
          {
            label: t("participation.sharingRatio"),
            value: formatSharingRatio(term.sharingRatio, t, language),
          },
          buildUnitValueDetail(term.startDate, term.openingUnitValue),
          {
            label: t("participation.breakdown.units"),
            value: formatNumber(term.units, UNIT_DECIMAL_PLACES),
          },
          ...(term.valuationDate === term.startDate
            ? []
            : [buildUnitValueDetail(term.valuationDate, term.unitValue)]),
          { label: t("participation.breakdown.claim"), value: formatMoney(term.claim, currency) },
        ]}
      />
      <DetailList details={hasLoss(term) ? [lossDetail] : profitDetails} />
      {term.status !== "matured" && (
        <Text variant="caption" color="textMuted">
          {t(
            term.status === "active"
              ? "participation.detail.notFinal"
              : "participation.breakdown.forfeited",
          )}
        </Text>
      )}
    </>
  );
}
