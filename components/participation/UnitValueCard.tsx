import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { LineChart } from "@/components/LineChart";
import { Overline } from "@/components/Overline";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { Schemas } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { UNIT_VALUE_DECIMAL_PLACES } from "@/lib/participation/labels";
import { space } from "@/styles/tokens";

export function UnitValueCard({ points }: { points: Schemas["UnitValuePoint"][] }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const point = points.at(selectedIndex ?? -1);
  if (!point) return null;

  return (
    <Card flush>
      <Stack gap="xs" style={styles.summary}>
        <Overline>{t("participation.detail.unitValue")}</Overline>
        <Row spread>
          <Text variant="figure" tabular>
            {formatNumber(point.value, UNIT_VALUE_DECIMAL_PLACES)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDate(point.date)}
          </Text>
        </Row>
      </Stack>
      <LineChart
        values={points.map((item) => item.value)}
        label={t("participation.detail.chart")}
        height={80}
        onSelect={setSelectedIndex}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { padding: space.lg, paddingBottom: 0 } });
