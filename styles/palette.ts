/**
 * The hues of icon tiles: 21 steps around the OKLCH hue circle, then three of low chroma. A light
 * value is the lightest that holds 4.5:1 on its own tint. Dark values have a lightness near 0.8.
 */
export const lightPalette = {
  red: "#BE2323",
  orange: "#A74501",
  amber: "#925602",
  gold: "#805F02",
  olive: "#6C6602",
  lime: "#546D02",
  grass: "#2C7201",
  green: "#027336",
  emerald: "#027253",
  teal: "#017065",
  cyan: "#006F76",
  sky: "#006C87",
  azure: "#0369A1",
  blue: "#145DCF",
  indigo: "#5054D2",
  violet: "#6E4BCC",
  purple: "#8642BF",
  fuchsia: "#9938AB",
  magenta: "#A92F91",
  pink: "#B52573",
  rose: "#BC2050",
  brown: "#8E5738",
  slate: "#49668C",
  plum: "#865382",
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  red: "#FF8B7F",
  orange: "#FB915D",
  amber: "#FDA84D",
  gold: "#F2BF47",
  olive: "#D4CD4F",
  lime: "#AACD5D",
  grass: "#8ED475",
  green: "#6FD88D",
  emerald: "#46DBA8",
  teal: "#05DBC6",
  cyan: "#01D7E3",
  sky: "#2FD1FF",
  azure: "#5CBAFE",
  blue: "#82B2FF",
  indigo: "#9CAAFF",
  violet: "#B2A1FF",
  purple: "#C897FA",
  fuchsia: "#DB91E9",
  magenta: "#EB8BD2",
  pink: "#F688B9",
  rose: "#FE879C",
  brown: "#EBAE8D",
  slate: "#93B4DD",
  plum: "#D49BCE",
};
