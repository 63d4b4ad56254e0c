import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";

import { getTint, type Tone, useTheme } from "@/styles/theme";

const VERTICAL_PADDING = 8;
const DOT_SIZE = 12;
const NO_SELECTION = -1;

interface LineChartProps {
  /** Evenly spaced decimal strings. They are converted to floats only for drawing. */
  values: string[];
  /** Describes the chart to a screen reader. */
  label: string;
  height?: number;
  tone?: Tone;
  /**
   * Includes zero in the vertical range, as a dashed line and as the baseline of the filled area.
   */
  hasZeroLine?: boolean;
  /** Receives the index under the finger, and null when it lifts. */
  onSelect?: (index: number | null) => void;
}

/** An area chart whose cursor follows the finger on the UI thread. */
export function LineChart({
  values,
  label,
  height = 64,
  tone = "primary",
  hasZeroLine = false,
  onSelect,
}: LineChartProps) {
  const { colors } = useTheme();
  const color = colors[tone];
  const [width, setWidth] = useState(0);
  const { offsets, baseline } = useMemo(() => {
    const scaled = scaleValues(hasZeroLine ? [...values, "0"] : values, height);
    return { offsets: scaled.slice(0, values.length), baseline: scaled[values.length] ?? height };
  }, [values, height, hasZeroLine]);
  const step = width / Math.max(1, offsets.length - 1);
  const line = offsets
    .map((y, index) => `${index ? "L" : "M"}${(index * step).toFixed(1)} ${y.toFixed(1)}`)
    .join("");
  const selectedIndex = useSharedValue(NO_SELECTION);

  const pan = Gesture.Pan()
    .enabled(onSelect !== undefined && offsets.length > 1)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onUpdate((event) => {
      const index = Math.min(offsets.length - 1, Math.max(0, Math.round(event.x / step)));
      if (index === selectedIndex.get()) return;
      selectedIndex.set(index);
      if (onSelect) scheduleOnRN(onSelect, index);
    })
    .onFinalize(() => {
      selectedIndex.set(NO_SELECTION);
      if (onSelect) scheduleOnRN(onSelect, null);
    });

  const cursorStyle = useAnimatedStyle(() => ({
    opacity: selectedIndex.get() === NO_SELECTION ? 0 : 1,
    transform: [{ translateX: Math.max(0, selectedIndex.get()) * step }],
  }));
  const dotStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsets[selectedIndex.get()] ?? 0 }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        style={{ height }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {offsets.length > 1 && width > 0 && (
          <Svg width={width} height={height}>
            <Path d={`${line}V${baseline}H0Z`} fill={getTint(color)} />
            {hasZeroLine && (
              <Path d={`M0 ${baseline}H${width}`} stroke={colors.textMuted} strokeDasharray="4 4" />
            )}
            <Path d={line} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
          </Svg>
        )}
        <Animated.View style={[styles.cursor, { backgroundColor: color }, cursorStyle]}>
          <Animated.View style={[styles.dot, { backgroundColor: color }, dotStyle]} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Returns each value's y coordinate. A constant series is centred vertically. */
function scaleValues(values: string[], height: number): number[] {
  const numbers = values.map(Number);
  const minimum = Math.min(...numbers);
  const range = Math.max(...numbers) - minimum;
  const drawingHeight = height - 2 * VERTICAL_PADDING;
  return numbers.map(
    (value) => VERTICAL_PADDING + drawingHeight * (range ? 1 - (value - minimum) / range : 0.5),
  );
}

const styles = StyleSheet.create({
  cursor: { position: "absolute", top: 0, bottom: 0, width: 1, pointerEvents: "none" },
  dot: { width: DOT_SIZE, height: DOT_SIZE, margin: -DOT_SIZE / 2, borderRadius: DOT_SIZE / 2 },
});
