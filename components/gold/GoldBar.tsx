import { useId } from "react";
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop, Text } from "react-native-svg";

import { useTheme } from "@/styles/theme";
import { fonts } from "@/styles/tokens";

const ASPECT_RATIO = 0.6;

/** Draws a gold bar with the bank's logo, its name and the weight in `grams`. */
export function GoldBar({ grams, height }: { grams: number; height: number }) {
  const { colors } = useTheme();
  const sheenId = useId().replace(/\W/g, "");
  const engraving = {
    x: 30,
    fill: colors.brand,
    fontFamily: fonts.bold,
    textAnchor: "middle",
  } as const;
  return (
    <Svg aria-hidden width={height * ASPECT_RATIO} height={height} viewBox="0 0 60 100">
      <Defs>
        <LinearGradient id={sheenId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors.onBrand} stopOpacity={0.55} />
          <Stop offset="0.4" stopColor={colors.onBrand} stopOpacity={0} />
          <Stop offset="0.62" stopColor={colors.onBrand} stopOpacity={0.3} />
          <Stop offset="0.8" stopColor={colors.onBrand} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width={60} height={100} rx={8} fill={colors.brandAccent} />
      <Rect width={60} height={100} rx={8} fill={`url(#${sheenId})`} />
      <G fill="none" stroke={colors.brand}>
        <Rect x={4.5} y={4.5} width={51} height={91} rx={5} strokeOpacity={0.25} />
        <Path
          d="M21.5 19.5h17v17h-17ZM30 16l12 12-12 12-12-12Z"
          strokeOpacity={0.6}
          strokeWidth={1.3}
        />
      </G>
      <Text {...engraving} y={67} fontSize={17} fillOpacity={0.85}>
        {`${grams}g`}
      </Text>
      <Text {...engraving} y={84} fontSize={9} fillOpacity={0.6}>
        KERVAN
      </Text>
    </Svg>
  );
}
