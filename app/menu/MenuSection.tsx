import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Card, ListCard } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Overline } from "@/components/Overline";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { space } from "@/styles/tokens";

/** Fits the longest one-word label, "Finansmanlarım". */
const MIN_COLUMN_WIDTH = 100;
const MIN_COLUMN_COUNT = 3;

interface MenuSectionProps {
  title: string;
  entries: { icon: IconName; label: string; onPress: () => void }[];
}

/** A titled grid of links. It becomes a list on a narrow screen, at large text sizes or with one entry. */
export function MenuSection({ title, entries }: MenuSectionProps) {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * space.screen;
  const minColumnWidth = MIN_COLUMN_WIDTH * fontScale;
  const columnCount = Math.floor(gridWidth / minColumnWidth);
  return (
    <Stack gap="sm">
      <Overline role="heading">{title}</Overline>
      {columnCount < MIN_COLUMN_COUNT || entries.length === 1 ? (
        <ListCard>
          {entries.map(({ label, ...props }) => (
            <ListRow key={label} title={label} {...props} />
          ))}
        </ListCard>
      ) : (
        <Card flush>
          <View style={styles.grid}>
            {entries.map(({ icon, label, onPress }) => (
              <Touchable
                key={label}
                aria-label={label}
                onPress={onPress}
                style={[styles.entry, { width: `${Math.floor(100 / columnCount)}%` }]}
              >
                <IconTile icon={icon} tone="primary" />
                <Text variant="caption" align="center" style={{ maxWidth: minColumnWidth }}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        </Card>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", paddingVertical: space.sm },
  entry: { alignItems: "center", gap: 6, paddingHorizontal: 2, paddingVertical: space.sm },
});
