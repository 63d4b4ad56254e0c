import { View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import type { BankLocation } from "@/lib/map/nearbyLocations";
import { createStyles } from "@/styles/theme";
import { radius, size, space } from "@/styles/tokens";

export const KIND_ICONS: Record<BankLocation["kind"], IconName> = {
  branch: "business-outline",
  atm: "cash-outline",
};

export const KIND_TONES = { branch: "warning", atm: "primary" } as const;

export function LocationPin({ kind }: Pick<BankLocation, "kind">) {
  const styles = useStyles();
  return (
    <View style={[styles.pin, styles[kind]]}>
      <Icon name={KIND_ICONS[kind]} size={18} color={kind === "branch" ? "brand" : "onBrand"} />
    </View>
  );
}

export function ClusterPin({ locationCount }: { locationCount: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.pin, styles.cluster]}>
      <Text variant="label" color="onBrand" allowFontScaling={false}>
        {locationCount}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pin: {
    minWidth: size.iconTile,
    height: size.iconTile,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.onBrand,
  },
  branch: { backgroundColor: colors.brandAccent },
  atm: { backgroundColor: colors.brandLight },
  cluster: { minWidth: 40, height: 40, paddingHorizontal: space.xs, backgroundColor: colors.brand },
}));
