import { StyleSheet, View } from "react-native";

import { useCompactLayout } from "@/lib/useCompactLayout";
import { getTileTint, type Tone, useTheme } from "@/styles/theme";
import { radius, size } from "@/styles/tokens";
import type { Currency } from "@/utils/money";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const CURRENCY_MARKS: Record<Currency, string> = {
  TRY: "₺",
  USD: "$",
  EUR: "€",
  XAU: "Au",
  XAG: "Ag",
};

const CURRENCY_TONES: Record<Currency, Tone> = {
  TRY: "primary",
  USD: "positive",
  EUR: "info",
  XAU: "warning",
  XAG: "textMuted",
};

type IconTileProps = ({ icon: IconName } | { currency: Currency }) & { tone?: Tone };

/**
 * The tinted icon square at the start of a row. It is decorative, so the compact layout omits it.
 */
export function IconTile(props: IconTileProps) {
  const { colors, scheme } = useTheme();
  const isCompact = useCompactLayout();
  if (isCompact) return null;

  const tone = props.tone ?? ("currency" in props ? CURRENCY_TONES[props.currency] : undefined);
  const backgroundColor = tone ? getTileTint(tone, scheme) : colors.fill;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      {"icon" in props ? (
        <Icon name={props.icon} color={tone} />
      ) : (
        <Text variant="rowTitle" color={tone} allowFontScaling={false}>
          {CURRENCY_MARKS[props.currency]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.iconTile,
    height: size.iconTile,
    borderRadius: radius.card,
    alignItems: "center",
    justifyContent: "center",
  },
});
