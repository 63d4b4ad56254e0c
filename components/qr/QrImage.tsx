import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { encode } from "uqr";

import { themes } from "@/styles/theme";
import { radius } from "@/styles/tokens";

/** ISO/IEC 18004 requires a margin of four modules around a code. */
const QUIET_ZONE_MODULE_COUNT = 4;
// Scanners expect dark modules on a light background, in the dark theme too.
const { surface, text } = themes.light.colors;

export function QrImage({
  payload,
  label,
  size,
}: {
  payload: string;
  label: string;
  size: number;
}) {
  const code = useMemo(
    () => encode(payload, { ecc: "M", border: QUIET_ZONE_MODULE_COUNT }),
    [payload],
  );
  const path = code.data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")))
    .join("");
  return (
    <View accessible role="img" aria-label={label} style={styles.background}>
      <Svg width={size} height={size} viewBox={`0 0 ${code.size} ${code.size}`}>
        <Path d={path} fill={text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radius.card, backgroundColor: surface },
});
