import { View } from "react-native";

import { playSelectionHaptic } from "@/lib/haptics";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { createStyles } from "@/styles/theme";
import { radius, space } from "@/styles/tokens";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isCompact = useCompactLayout();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.segment, !isCompact && styles.equalSegment]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text variant="label" color={isSelected ? "text" : "textMuted"} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  segment: { flexGrow: 1, padding: 3 },
  // Not applied in the compact layout, so that segments wrap instead of breaking their words.
  equalSegment: { flexBasis: 0 },
  thumb: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  selectedThumb: { backgroundColor: colors.raised, boxShadow: `0 1px 2px ${colors.border}` },
}));
