import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { LargeAmount } from "@/components/LargeAmount";
import { Overline } from "@/components/Overline";
import { ProgressBar } from "@/components/ProgressBar";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { Schemas } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { Decimal } from "@/utils/money";

export function LimitUsageCard({ limit, remaining, usedToday }: Schemas["TransferLimitResponse"]) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const usage = t("transfers.limit.used", { amount: formatMoney(usedToday, "TRY") });

  return (
    <Card>
      <Stack>
        <Overline>{t("transfers.limit.remaining")}</Overline>
        <LargeAmount amount={remaining} currency="TRY" />
      </Stack>
      <Stack gap="sm">
        <ProgressBar label={usage} ratio={new Decimal(usedToday).dividedBy(limit).toNumber()} />
        <Row spread>
          <Text variant="caption" color="textMuted">
            {usage}
          </Text>
          <Text variant="captionStrong">
            {t("transfers.limit.current", { amount: formatMoney(limit, "TRY") })}
          </Text>
        </Row>
      </Stack>
    </Card>
  );
}
