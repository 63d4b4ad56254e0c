import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { createStyles, getTint } from "@/styles/theme";
import { radius, space } from "@/styles/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** When defined, the chip is a toggle with a selected state. Otherwise it is a plain button. */
  isSelected?: boolean;
  disabled?: boolean;
}

export function Chip({ label, icon, isSelected, ...props }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={isSelected ? "primary" : "textMuted"} />}
      <Text
        variant="label"
        color={isSelected ? "primary" : "text"}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function ChipGroup({ children }: PropsWithChildren) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: getTint(colors.primary) },
  label: { flexShrink: 1 },
}));
