import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, G, Path, Pattern, Rect } from "react-native-svg";

import { useTheme } from "@/styles/theme";

/** An eight-pointed star with a round hole, in a 100 × 100 box. */
const MARK_PATH =
  "M50 0 64.6 14.6H85.4V35.4L100 50 85.4 64.6V85.4H64.6L50 100 35.4 85.4H14.6V64.6L0 50 14.6 35.4V14.6H35.4ZM50 33a17 17 0 1 0 0 34 17 17 0 0 0 0-34Z";
const TILE_SIZE = 62;

export function BrandMark({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={MARK_PATH} fill={colors.brandAccent} fillRule="evenodd" />
    </Svg>
  );
}

/** Fills its parent with the star tiling. Lay a gradient over it to fade it. */
export function BrandPattern({ opacity = 0.22 }: { opacity?: number }) {
  const { colors } = useTheme();
  const patternId = useId().replace(/\W/g, "");
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <G fill="none" stroke={colors.brandAccent} strokeOpacity={opacity}>
              <Path d="M9 9H53V53H9ZM31 0 62 31 31 62 0 31Z" />
              <Circle cx={31} cy={31} r={8} />
            </G>
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
