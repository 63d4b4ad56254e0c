import { ActivityIndicator } from "react-native";

import { useCompactLayout } from "@/lib/useCompactLayout";
import { type ColorName, createStyles, getTint, useTheme } from "@/styles/theme";
import { radius, size, space } from "@/styles/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const LABEL_COLORS = {
  primary: "onPrimary",
  secondary: "text",
  danger: "negative",
  text: "primary",
  accent: "brand",
  onBrand: "onBrand",
  onBrandText: "onBrand",
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Pick<TouchableProps, "disabled" | "style"> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  /** Gives the button the same width as its siblings in a `ButtonRow`. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading,
  fill,
  disabled,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = useCompactLayout();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={() => !isLoading && onPress()}
      style={[
        styles.button,
        styles[variant],
        fill && styles.fill,
        fill && isCompact && styles.fullWidth,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="button" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  fill: { flexGrow: 1, flexBasis: 0, alignSelf: "stretch", paddingHorizontal: space.sm },
  fullWidth: { flexBasis: "100%" },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: getTint(colors.negative) },
  text: { minHeight: size.touchTarget, paddingHorizontal: 0 },
  accent: { backgroundColor: colors.brandAccent },
  onBrand: { backgroundColor: colors.brandFill, borderWidth: 1, borderColor: colors.brandBorder },
  onBrandText: {},
}));
