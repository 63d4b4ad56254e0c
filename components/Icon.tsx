import Ionicons from "@expo/vector-icons/Ionicons";

import { type ColorName, useTheme } from "@/styles/theme";
import { size as sizes } from "@/styles/tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFontFiles = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = sizes.icon, color = "text" }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
