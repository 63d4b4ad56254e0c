import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import { darkPalette, lightPalette, type Palette } from "./palette";

const brandColors = {
  brand: "#073B37",
  brandLight: "#0A6A62",
  brandAccent: "#E3B85C",
  onBrand: "#FFFFFF",
  onBrandMuted: "#C5D6D3",
  brandFill: "rgba(255, 255, 255, 0.09)",
  brandBorder: "rgba(255, 255, 255, 0.22)",
  scrim: "rgba(0, 0, 0, 0.5)",
};

const lightColors = {
  ...brandColors,
  ...lightPalette,
  background: "#F3F5F5",
  surface: "#FFFFFF",
  raised: "#FFFFFF",
  text: "#12211F",
  textMuted: "#566664",
  primary: "#0A6A62",
  onPrimary: "#FFFFFF",
  positive: "#116B3B",
  negative: "#B3261E",
  warning: "#865300",
  info: "#1B5FA0",
  border: "rgba(0, 0, 0, 0.08)",
  fill: "rgba(0, 0, 0, 0.05)",
};

const darkColors: Colors = {
  ...brandColors,
  ...darkPalette,
  background: "#0E1514",
  surface: "#192221",
  raised: "#364241",
  text: "#E7EEED",
  textMuted: "#9AABA8",
  primary: "#4CC9BA",
  onPrimary: "#04211E",
  positive: "#5BD394",
  negative: "#FF8A80",
  warning: "#F0BC5E",
  info: "#7DB8F2",
  border: "rgba(255, 255, 255, 0.1)",
  fill: "rgba(255, 255, 255, 0.07)",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
/** The colours that have a tint, for tiles, badges and banners. */
export type Tone =
  "primary" | "positive" | "negative" | "warning" | "info" | "textMuted" | keyof Palette;

export interface Theme {
  scheme: "light" | "dark";
  colors: Colors;
}

export const themes: Record<Theme["scheme"], Theme> = {
  light: { scheme: "light", colors: lightColors },
  dark: { scheme: "dark", colors: darkColors },
};

/** 20% and 16%, as hex alpha channels. */
const TILE_ALPHAS = { light: "33", dark: "29" };

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns the 12% tint of a six-digit hex colour. */
export function getTint(color: string): string {
  return `${color}1F`;
}

/**
 * Returns the background of an icon tile. Both themes use the dark theme's brighter colour, because
 * the tint of a deep green or gold looks grey on white.
 */
export function getTileTint(tone: Tone, scheme: Theme["scheme"]): string {
  return `${darkColors[tone]}${TILE_ALPHAS[scheme]}`;
}

/** Returns one style for each entry of `values`, under the entry's key. */
export function mapStyles<Key extends string, Value, Style>(
  values: Record<Key, Value>,
  buildStyle: (value: Value) => Style,
): Record<Key, Style> {
  const entries = Object.entries<Value>(values).map(([key, value]) => [key, buildStyle(value)]);
  return Object.fromEntries(entries);
}

/** Builds a style sheet for each theme once, and returns the hook that picks the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
