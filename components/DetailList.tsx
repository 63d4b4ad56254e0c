import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/styles/theme";
import { size, space } from "@/styles/tokens";

import { ListCard } from "./Card";
import { Text } from "./Text";

const LONG_VALUE_LENGTH = 28;

export interface Detail {
  label: string;
  /** A row with a falsy `value` is not rendered. */
  value: string | null | undefined | false;
  color?: ColorName;
}

/** Label and value rows, as on a review step or a receipt. */
export function DetailList({ title, details }: { title?: string; details: Detail[] }) {
  return (
    <ListCard title={title}>
      {details.map(({ label, value, color }) =>
        value ? (
          <View key={label} accessible style={styles.row}>
            <Text variant="secondary" color="textMuted">
              {label}
            </Text>
            <Text
              variant={value.length > LONG_VALUE_LENGTH ? "captionStrong" : "rowTitle"}
              color={color}
              selectable
              style={styles.value}
            >
              {value}
            </Text>
          </View>
        ) : null,
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  // A value that does not fit beside its label wraps under it, at the left edge.
  row: {
    minHeight: size.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    alignContent: "center",
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  value: { flexShrink: 1 },
});
