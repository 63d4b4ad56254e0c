import { useTranslation } from "react-i18next";

import { DetailList } from "@/components/DetailList";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { Schemas } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { formatSharingRatio } from "@/lib/participation/labels";

export function EstimateDetails({ estimate }: { estimate: Schemas["ProfitShareEstimate"] }) {
  const { t } = useTranslation();
  const { language, formatDate, formatMoney, formatPercent } = useFormat();
  const { currency } = estimate;
  return (
    <Stack gap="sm">
      <DetailList
        details={[
          {
            label: t("participation.estimate.netProfit"),
            value: formatMoney(estimate.netProfit, currency),
            color: "primary",
          },
          {
            label: t("participation.maturityDate"),
            value: formatDate(estimate.maturityDate, "longDate"),
          },
          {
            label: t("participation.sharingRatio"),
            value: formatSharingRatio(estimate.sharingRatio, t, language),
          },
          {
            label: t("participation.estimate.annualRate"),
            value: formatPercent(estimate.annualGrossRate),
          },
          {
            label: t("participation.estimate.grossProfit"),
            value: formatMoney(estimate.grossProfit, currency),
          },
          {
            label: t("participation.withholding", {
              rate: formatPercent(estimate.withholdingRate),
            }),
            value: formatMoney(`-${estimate.withholding}`, currency),
          },
        ]}
      />
      <Text variant="caption" color="textMuted">
        {t("participation.disclaimer")}
      </Text>
    </Stack>
  );
}
