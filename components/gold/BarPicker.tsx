import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { Schemas } from "@/lib/api/types";
import type { BarGrams } from "@/lib/gold/useGoldOrder";
import { playSelectionHaptic } from "@/lib/haptics";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { createStyles, getTint } from "@/styles/theme";
import { radius, space } from "@/styles/tokens";

import { GoldBar } from "./GoldBar";

const SMALLEST_BAR_HEIGHT = 40;
const BAR_HEIGHT_STEP = 5;

export interface BarSelection {
  barGrams: BarGrams;
  quantity: number;
}

interface BarPickerProps {
  options: Schemas["GoldOrderOptionsResponse"];
  value: BarSelection;
  onChange: (value: BarSelection) => void;
}

export function BarPicker({ options, value, onChange }: BarPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useCompactLayout();

  function changeSelection(change: Partial<BarSelection>) {
    playSelectionHaptic();
    onChange({ ...value, ...change });
  }

  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label={t("gold.form.barSize")} style={styles.grid}>
        {options.barGrams.map((barGrams, index) => {
          const isSelected = barGrams === value.barGrams;
          const label = t("gold.grams", { grams: barGrams });
          return (
            <Touchable
              key={barGrams}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => changeSelection({ barGrams })}
              style={[
                styles.tile,
                isCompact && styles.compactTile,
                isSelected && styles.selectedTile,
              ]}
            >
              <GoldBar grams={barGrams} height={SMALLEST_BAR_HEIGHT + index * BAR_HEIGHT_STEP} />
              <Text variant="label" color={isSelected ? "primary" : "text"}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Row spread>
        <Stack accessible aria-live="polite">
          <Text variant="rowTitle">{t("gold.form.quantity")}</Text>
          <Text variant="caption" color="textMuted">
            {t("gold.form.totalWeight", { grams: value.barGrams * value.quantity })}
          </Text>
        </Stack>
        <Row gap="xs">
          <IconButton
            icon="remove-circle-outline"
            label={t("gold.form.decrease")}
            disabled={value.quantity <= 1}
            onPress={() => changeSelection({ quantity: value.quantity - 1 })}
          />
          <Text variant="figure" align="center" tabular style={styles.quantity}>
            {value.quantity}
          </Text>
          <IconButton
            icon="add-circle-outline"
            label={t("gold.form.increase")}
            disabled={value.quantity >= options.maxQuantity}
            onPress={() => changeSelection({ quantity: value.quantity + 1 })}
          />
        </Row>
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: space.md },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: "30%",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: "transparent",
    backgroundColor: colors.fill,
  },
  compactTile: { flexBasis: "45%" },
  selectedTile: { borderColor: colors.primary, backgroundColor: getTint(colors.primary) },
  quantity: { minWidth: space.xxl },
}));
