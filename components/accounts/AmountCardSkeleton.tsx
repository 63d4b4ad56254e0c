import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Skeleton } from "@/components/Skeleton";

/** Shows the skeleton of a card with an overline, a large amount and a chart or details. */
export function AmountCardSkeleton() {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t("common.loading")}>
      <Skeleton width="35%" height={12} />
      <Skeleton width="70%" height={34} />
      <Skeleton height={40} />
    </Card>
  );
}
