import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListCard } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { FreshnessBanner } from "@/components/FreshnessBanner";
import { ListScreen } from "@/components/ListScreen";
import { Overline } from "@/components/Overline";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Stack } from "@/components/Stack";
import { useScreenInsets } from "@/components/useScreenInsets";
import type { Query } from "@/lib/api/useApiQuery";
import {
  type Directory,
  type LocationFilters,
  type NearbyLocation,
  useNearbyLocations,
} from "@/lib/map/nearbyLocations";
import { useOrigin } from "@/lib/map/useOrigin";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { createStyles } from "@/styles/theme";
import { space } from "@/styles/tokens";

import { ClusteredMap } from "./ClusteredMap";
import { FilterChips } from "./FilterChips";
import { LocationRow } from "./LocationRow";
import { LocationSheet } from "./LocationSheet";
import { OriginPicker } from "./OriginPicker";

interface LocationBrowserProps {
  query: Query<Directory>;
  directory: Directory;
}

export function LocationBrowser({ query, directory }: LocationBrowserProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const isCompact = useCompactLayout();
  const [view, setView] = useState<"map" | "list">("map");
  const [filters, setFilters] = useState<LocationFilters>({});
  // `location` is kept after closing, so that the sheet has content during its exit animation.
  const [sheet, setSheet] = useState<{ location: NearbyLocation; isOpen: boolean }>();
  const origin = useOrigin(directory.cities);
  const locations = useNearbyLocations(directory, origin.coordinates, filters);
  const [nearest] = locations;
  const openSheet = (location: NearbyLocation) => setSheet({ location, isOpen: true });

  const nearestTitle = origin.cityName
    ? t("map.nearestToCity", { city: origin.cityName })
    : t("map.nearestToYou");
  const footerStyle = [styles.footer, { paddingBottom: insets.bottom + space.md }];
  const empty =
    directory.items.length === 0 ? (
      <EmptyState
        icon="map-outline"
        title={t("map.noLocations")}
        action={{ label: t("common.retry"), onPress: query.refresh }}
      />
    ) : (
      <EmptyState
        icon="search-outline"
        title={t("map.emptyTitle")}
        action={{ label: t("map.clearFilters"), onPress: () => setFilters({}) }}
      />
    );

  return (
    <View style={styles.screen}>
      <Stack gap="sm" style={styles.controls}>
        <SegmentedControl
          value={view}
          onChange={setView}
          options={[
            { value: "map", label: t("map.views.map") },
            { value: "list", label: t("map.views.list") },
          ]}
        />
        <OriginPicker origin={origin} cities={directory.cities} />
        <FilterChips filters={filters} onChange={setFilters} />
        {view === "map" && <FreshnessBanner queries={[query]} />}
      </Stack>
      {view === "map" ? (
        <>
          <View style={styles.map}>
            <ClusteredMap origin={origin} locations={locations} onSelect={openSheet} />
          </View>
          {!nearest && <View style={footerStyle}>{empty}</View>}
          {/* The compact layout omits the card, which would hide the map. */}
          {nearest && !isCompact && (
            <Stack gap="sm" style={footerStyle}>
              <Overline role="heading">{nearestTitle}</Overline>
              <ListCard>
                <LocationRow location={nearest} onSelect={openSheet} />
              </ListCard>
            </Stack>
          )}
        </>
      ) : (
        <ListScreen
          // Remounting scrolls to the top when the origin or a filter changes.
          key={JSON.stringify([origin.coordinates, filters])}
          query={{ ...query, data: locations }}
          getKey={(location) => location.id}
          getGroupTitle={() => nearestTitle}
          renderItem={(location) => <LocationRow location={location} onSelect={openSheet} />}
          empty={empty}
        />
      )}
      {sheet && <LocationSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  controls: { paddingHorizontal: space.screen, paddingTop: space.xs },
  map: {
    flex: 1,
    marginTop: space.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  footer: { paddingHorizontal: space.screen, paddingTop: space.md },
}));
