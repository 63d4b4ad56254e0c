import createIconSet from "@expo/vector-icons/createIconSet";

import glyphMap from "@/assets/fonts/Ionicons.json";
import type { IconName } from "@/lib/icons";
import { type ColorName, useTheme } from "@/styles/theme";
import { size as sizes } from "@/styles/tokens";

export type { IconName };

const Ionicons = createIconSet(glyphMap, "ionicons", require("@/assets/fonts/Ionicons.ttf"));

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
