import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { Card, Divider } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { Text } from "@/components/Text";
import { useFormat } from "@/lib/i18n/useFormat";
import type { Availability } from "@/lib/onboarding/useAvailability";
import { space } from "@/styles/tokens";
import { getIstanbulDay } from "@/utils/dates";

const MIN_CELL_WIDTH = 78;

interface SlotPickerProps {
  slots: Availability["slots"];
  value: string | undefined;
  onChange: (startsAt: string | undefined) => void;
}

export function SlotPicker({ slots, value, onChange }: SlotPickerProps) {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * (space.screen + space.lg);
  const columnCount = Math.max(1, Math.floor(gridWidth / (MIN_CELL_WIDTH * fontScale)));
  const days = [...new Set(slots.map((slot) => getIstanbulDay(slot.startsAt)))];
  const [chosenDay, setChosenDay] = useState<string>();
  const selectedDay = days.find((day) => day === chosenDay) ?? days[0];

  return (
    <Card>
      <Text variant="section" role="heading">
        {t("onboarding.schedule.bookTitle")}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.days}
        contentContainerStyle={styles.daysContent}
      >
        {days.map((day) => (
          <Chip
            key={day}
            label={formatDay(day)}
            isSelected={day === selectedDay}
            onPress={() => {
              setChosenDay(day);
              onChange(undefined);
            }}
          />
        ))}
      </ScrollView>
      <Divider />
      <View style={styles.grid}>
        {slots
          .filter((slot) => getIstanbulDay(slot.startsAt) === selectedDay)
          .map(({ startsAt, isAvailable }) => (
            <View
              key={startsAt}
              style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
            >
              <Chip
                label={formatDate(startsAt, "time")}
                isSelected={startsAt === value}
                disabled={!isAvailable}
                onPress={() => onChange(startsAt)}
              />
            </View>
          ))}
      </View>
      <Text variant="caption" color="textMuted">
        {t("onboarding.schedule.timeZone")}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { marginHorizontal: -space.lg },
  daysContent: { gap: space.sm, paddingHorizontal: space.lg },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.xs },
  cell: { padding: space.xs },
});
