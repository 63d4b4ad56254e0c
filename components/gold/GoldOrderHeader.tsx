import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { GoldOrder } from "@/lib/gold/useGoldOrder";
import type { Tone } from "@/styles/theme";

import { GoldBar } from "./GoldBar";

const BAR_HEIGHT = 84;
const STATUS_TONES: Record<GoldOrder["status"], Tone> = {
  draft: "textMuted",
  placed: "info",
  preparing: "warning",
  ready: "primary",
  delivered: "positive",
  cancelled: "textMuted",
};

export function GoldOrderBadge({ status }: Pick<GoldOrder, "status">) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`gold.statuses.${status}`)} />;
}

export function GoldOrderHeader({ order: { barGrams, qty, status } }: { order: GoldOrder }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="lg">
        <GoldBar grams={barGrams} height={BAR_HEIGHT} />
        <Stack fill gap="xs" style={styles.text}>
          <Text variant="heading" role="heading">
            {t("gold.bars", { quantity: qty, grams: barGrams })}
          </Text>
          <Text variant="secondary" color="textMuted">
            {t("gold.totalGold", { grams: barGrams * qty })}
          </Text>
          {status !== "draft" && <GoldOrderBadge status={status} />}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ text: { alignItems: "flex-start" } });
