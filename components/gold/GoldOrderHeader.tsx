import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { GoldOrder } from "@/lib/gold/useGoldOrder";
import { useCompactLayout } from "@/lib/useCompactLayout";

import { GoldBar } from "./GoldBar";
import { GoldOrderBadge } from "./GoldOrderBadge";

const BAR_HEIGHT = 84;

export function GoldOrderHeader({
  order: { barGrams, qty: quantity, status },
}: {
  order: GoldOrder;
}) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  return (
    <Card>
      <Row gap="lg">
        {!isCompact && <GoldBar grams={barGrams} height={BAR_HEIGHT} />}
        <Stack fill gap="xs" style={styles.text}>
          <Text variant="heading" role="heading">
            {t("gold.bars", { quantity, grams: barGrams })}
          </Text>
          <Text variant="secondary" color="textMuted">
            {t("gold.totalGold", { grams: barGrams * quantity })}
          </Text>
          {status !== "draft" && <GoldOrderBadge status={status} />}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ text: { alignItems: "flex-start" } });
