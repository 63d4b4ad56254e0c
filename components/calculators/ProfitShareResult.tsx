import { memo } from "react";
import { useTranslation } from "react-i18next";

import { AmountHeadline } from "@/components/AmountHeadline";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { DetailList } from "@/components/DetailList";
import type { Schemas } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { Decimal } from "@/utils/money";

export const ProfitShareResult = memo(function ProfitShareResult({
  estimate,
}: {
  estimate: Schemas["ProfitShareEstimate"];
}) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatPercent } = useFormat();
  const { currency } = estimate;
  const customerShare = new Decimal(estimate.sharingRatio).times(100);
  return (
    <>
      <Card aria-live="polite">
        <AmountHeadline
          label={t("calculators.profitShare.netProfit")}
          amount={estimate.netProfit}
          currency={currency}
          caption={t("calculators.profitShare.total", {
            amount: formatMoney(estimate.total, currency),
          })}
        />
        <Banner message={t("calculators.profitShare.note")} />
      </Card>
      <DetailList
        details={[
          {
            label: t("calculators.profitShare.grossProfit"),
            value: formatMoney(estimate.grossProfit, currency),
          },
          {
            label: t("calculators.profitShare.withholding", {
              rate: formatPercent(estimate.withholdingRate),
            }),
            value: formatMoney(estimate.withholding, currency),
          },
          {
            label: t("calculators.profitShare.annualRate"),
            value: formatPercent(estimate.annualGrossRate),
          },
          {
            label: t("calculators.profitShare.sharingRatio"),
            value: `${customerShare.toFixed()}/${customerShare.negated().plus(100).toFixed()}`,
          },
          {
            label: t("calculators.profitShare.maturityDate"),
            value: formatDate(estimate.maturityDate),
          },
        ]}
      />
    </>
  );
});
