import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import type { LocationFilters } from "@/lib/map/nearbyLocations";
import { space } from "@/styles/tokens";

interface FilterChipsProps {
  filters: LocationFilters;
  onChange: (filters: LocationFilters) => void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t("map.filters.openNow")}
        isSelected={Boolean(filters.isOpenNow)}
        onPress={() => onChange({ ...filters, isOpenNow: !filters.isOpenNow })}
      />
      {(["depositAtm", "branch"] as const).map((service) => {
        const isSelected = filters.service === service;
        return (
          <Chip
            key={service}
            label={t(`map.filters.${service}`)}
            isSelected={isSelected}
            onPress={() => onChange({ ...filters, service: isSelected ? undefined : service })}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -space.screen },
  chips: { gap: space.sm, paddingHorizontal: space.screen },
});
