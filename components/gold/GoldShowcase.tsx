import { useTranslation } from "react-i18next";

import { BrandPattern } from "@/components/Brand";
import { Card } from "@/components/Card";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { createStyles } from "@/styles/theme";
import { space } from "@/styles/tokens";

import { GoldBar } from "./GoldBar";

const BARS = [
  { grams: 5, height: 68 },
  { grams: 100, height: 104 },
  { grams: 20, height: 84 },
];

export function GoldShowcase() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <BrandPattern opacity={0.1} />
      <Row gap="md" style={styles.bars}>
        {BARS.map(({ grams, height }) => (
          <GoldBar key={grams} grams={grams} height={height} />
        ))}
      </Row>
      <Text variant="section" color="onBrand" align="center">
        {t("gold.list.headline")}
      </Text>
      <Text variant="secondary" color="onBrandMuted" align="center">
        {t("gold.list.message")}
      </Text>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    alignItems: "center",
    gap: space.xs,
    paddingVertical: space.xl,
    backgroundColor: colors.brand,
  },
  bars: { alignItems: "flex-end", marginBottom: space.md },
}));
