import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Banner } from "@/components/Banner";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { OptionSheet } from "@/components/OptionSheet";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { PositionResult } from "@/lib/device/location";
import type { Directory } from "@/lib/map/nearbyLocations";
import type { Origin } from "@/lib/map/useOrigin";
import { useDevice } from "@/lib/services";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { createStyles } from "@/styles/theme";
import { radius, size, space } from "@/styles/tokens";

function listCityOptions(cities: Directory["cities"]) {
  const names = cities.map(({ name }) => name).sort(new Intl.Collator("tr").compare);
  return names.map((name) => ({ value: name, title: name }));
}

/** Selects a city or the device's position. Shows a banner if the position lookup fails. */
export function OriginPicker({ origin, cities }: { origin: Origin; cities: Directory["cities"] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useCompactLayout();
  const { systemSettings } = useDevice();
  const [isPickingCity, setIsPickingCity] = useState(false);
  const [lookupStatus, setLookupStatus] = useState<PositionResult["status"] | "running">();
  const originName = origin.cityName ?? t("map.nearMe");
  const options = useMemo(() => listCityOptions(cities), [cities]);

  async function locateDevice() {
    setLookupStatus("running");
    setLookupStatus(await origin.locateDevice());
  }

  function selectCity(name: string) {
    setLookupStatus(undefined);
    origin.selectCity(name);
  }

  return (
    <>
      <Row>
        <Touchable
          aria-label={`${t("map.city")}: ${originName}`}
          onPress={() => setIsPickingCity(true)}
          style={[styles.box, styles.city]}
        >
          {!isCompact && <Icon name="location-outline" color="primary" />}
          <Text variant="rowTitle" style={styles.name}>
            {originName}
          </Text>
          {!isCompact && <Icon name="chevron-down" size={18} color="textMuted" />}
        </Touchable>
        <View style={[styles.box, styles.locate]}>
          {lookupStatus === "running" ? (
            <ActivityIndicator aria-label={t("common.loading")} />
          ) : (
            <IconButton icon="locate-outline" label={t("map.locate")} onPress={locateDevice} />
          )}
        </View>
      </Row>
      {lookupStatus === "denied" && (
        <Banner
          message={t("map.locationDenied")}
          action={{ label: t("common.openSettings"), onPress: systemSettings.openAppSettings }}
        />
      )}
      {lookupStatus === "unavailable" && (
        <Banner tone="warning" message={t("map.locationUnavailable")} />
      )}
      <OptionSheet
        title={t("map.city")}
        isOpen={isPickingCity}
        onClose={() => setIsPickingCity(false)}
        options={options}
        value={origin.cityName}
        onChange={selectCity}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  city: { flex: 1, gap: space.sm, paddingHorizontal: space.md },
  name: { flex: 1 },
  locate: { width: size.control, justifyContent: "center" },
}));
