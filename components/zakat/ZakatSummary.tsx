import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { Card, Divider } from "@/components/Card";
import { LargeAmount } from "@/components/LargeAmount";
import { Overline } from "@/components/Overline";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useFormat } from "@/lib/i18n/useFormat";
import type { Zakat } from "@/lib/zakat/useZakat";

export function ZakatSummary({ zakat }: { zakat: Zakat }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatBalance } = useFormat();
  const { yearAgo, meetsNisab } = zakat;

  function getExplanation(): string {
    if (!meetsNisab) return t("zakat.belowNisabHint");
    if (!yearAgo) return t("zakat.noHistory");
    return t(yearAgo.meetsNisab ? "zakat.metYearAgo" : "zakat.notMetYearAgo", {
      date: formatDate(yearAgo.day),
      assets: formatBalance(yearAgo.netAssets, "TRY"),
      nisab: formatMoney(yearAgo.nisab, "TRY"),
    });
  }

  return (
    <Card>
      <Stack gap="xs">
        <Row spread>
          <Overline>{t("zakat.estimate")}</Overline>
          <Badge
            tone={meetsNisab ? "positive" : "textMuted"}
            label={t(meetsNisab ? "zakat.aboveNisab" : "zakat.belowNisab")}
          />
        </Row>
        <LargeAmount amount={zakat.amount} currency="TRY" isBalance />
      </Stack>
      <Divider />
      <Text variant="caption" color="textMuted">
        {getExplanation()}
      </Text>
    </Card>
  );
}
