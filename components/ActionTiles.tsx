import { View } from "react-native";

import { useCompactLayout } from "@/lib/useCompactLayout";
import { useWindowSize } from "@/lib/windowSize";
import { estimateLongestWordWidth } from "@/styles/textFit";
import { createStyles } from "@/styles/theme";
import { radius, space, typography } from "@/styles/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A tile's horizontal padding and borders, in points. */
const TILE_INSET = 6;

export interface TileAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** Returns whether equal-width tiles fit one row without a line break inside a word. */
function useFitsOneRow(actions: TileAction[]): boolean {
  const { width, fontScale } = useWindowSize();
  const isCompact = useCompactLayout();
  const labels = actions.map(({ label }) => label).join(" ");
  const wordWidth = estimateLongestWordWidth(labels, typography.captionStrong.fontSize * fontScale);
  const rowWidth = actions.length * (wordWidth + TILE_INSET + space.sm) - space.sm;
  return !isCompact && rowWidth <= width - 2 * space.screen;
}

/** Renders up to four shortcuts in a row. A `false` entry in `actions` is skipped. */
export function ActionTiles({ actions }: { actions: (TileAction | false)[] }) {
  const styles = useStyles();
  const visibleActions = actions.filter((action) => action !== false);
  const fitsOneRow = useFitsOneRow(visibleActions);
  if (visibleActions.length === 0) return null;
  return (
    <View style={styles.row}>
      {visibleActions.map(({ icon, label, ...props }) => (
        <Touchable
          key={label}
          aria-label={label}
          style={[styles.tile, !fitsOneRow && styles.wideTile]}
          {...props}
        >
          <Icon name={icon} size={22} color="primary" />
          <Text variant="captionStrong" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: "center",
    gap: 6,
    paddingVertical: space.md,
    paddingHorizontal: 2,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // Two tiles fit in a row. A tile with a longer label takes the full width.
  wideTile: { flexBasis: "auto", minWidth: "48%", maxWidth: "100%", paddingHorizontal: space.sm },
}));
