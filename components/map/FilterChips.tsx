import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { ChipScroller } from "@/components/ChipScroller";
import type { LocationFilters } from "@/lib/map/nearbyLocations";

interface FilterChipsProps {
  filters: LocationFilters;
  onChange: (filters: LocationFilters) => void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipScroller>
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
    </ChipScroller>
  );
}
