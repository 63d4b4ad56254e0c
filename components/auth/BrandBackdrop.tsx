import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { BrandPattern } from "@/components/Brand";
import { useTheme } from "@/styles/theme";

/** Draws the star pattern, fading downwards. The parent's background must be `colors.brand`. */
export function BrandBackdrop() {
  const { colors } = useTheme();
  return (
    <>
      <BrandPattern />
      <LinearGradient
        colors={[`${colors.brand}00`, colors.brand]}
        locations={[0, 0.6]}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
