import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import type { NearbyLocation } from "@/lib/map/nearbyLocations";
import { useLocationText } from "@/lib/map/useLocationText";

import { KIND_ICONS, KIND_TONES } from "./Pins";

interface LocationRowProps {
  location: NearbyLocation;
  onSelect: (location: NearbyLocation) => void;
}

export function LocationRow({ location, onSelect }: LocationRowProps) {
  const { t } = useTranslation();
  const { formatOpeningStatus, formatDistance } = useLocationText();
  const isDepositAtm = location.kind === "atm" && location.acceptsDeposit;
  const facts = [formatOpeningStatus(location.opening), isDepositAtm && t("map.deposit")];
  return (
    <ListRow
      leading={<IconTile icon={KIND_ICONS[location.kind]} tone={KIND_TONES[location.kind]} />}
      title={location.name}
      subtitle={facts.filter(Boolean).join(" · ")}
      value={formatDistance(location.distanceMeters)}
      onPress={() => onSelect(location)}
    />
  );
}
