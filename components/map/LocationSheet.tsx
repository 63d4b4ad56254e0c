import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { Row } from "@/components/Stack";
import { useAction } from "@/lib/api/useAction";
import { getCoordinates } from "@/lib/map/geometry";
import type { NearbyLocation } from "@/lib/map/nearbyLocations";
import { ALWAYS_OPEN } from "@/lib/map/openingHours";
import { useLocationText } from "@/lib/map/useLocationText";
import { useDevice } from "@/lib/services";

import { KIND_TONES } from "./Pins";

interface LocationSheetProps {
  location: NearbyLocation;
  isOpen: boolean;
  onClose: () => void;
}

export function LocationSheet({ location, ...props }: LocationSheetProps) {
  const { t } = useTranslation();
  const { mapView } = useDevice();
  const { formatOpeningStatus, formatDistance } = useLocationText();
  const { name, hours, opening } = location;
  const directions = useAction(() => mapView.openDirections(getCoordinates(location), name), {
    changesData: false,
  });
  const isAlwaysOpen = hours === ALWAYS_OPEN;

  return (
    <BottomSheet title={name} {...props}>
      <Row style={styles.badges}>
        <Badge tone={KIND_TONES[location.kind]} label={t(`map.kinds.${location.kind}`)} />
        <Badge
          tone={opening.isOpen ? "positive" : "negative"}
          label={formatOpeningStatus(opening)}
        />
      </Row>
      <ListCard>
        <ListRow
          icon="location-outline"
          title={location.address}
          subtitle={`${location.city} · ${formatDistance(location.distanceMeters)}`}
        />
        <ListRow
          icon="time-outline"
          title={
            isAlwaysOpen
              ? t("map.everyDay")
              : t("map.weekdays", { hours: hours.replace("-", " – ") })
          }
          subtitle={isAlwaysOpen ? undefined : t("map.closedDays")}
        />
        <ListRow
          icon="swap-vertical-outline"
          title={t(location.acceptsDeposit ? "map.withdrawAndDeposit" : "map.withdrawOnly")}
        />
      </ListCard>
      {directions.error ? <Banner tone="negative" message={t("map.noMapApp")} /> : null}
      <Button icon="navigate-outline" label={t("map.directions")} onPress={directions.run} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ badges: { flexWrap: "wrap" } });
