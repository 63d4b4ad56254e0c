import type { TextStyle } from "react-native";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radius = { control: 6, card: 8, bankCard: 15, sheet: 20, round: 999 } as const;

export const size = { icon: 20, iconTile: 36, touchTarget: 44, control: 48, row: 60 } as const;

export const opacity = { pressed: 0.6, disabled: 0.4 } as const;

export const fonts = {
  regular: "Inter-Regular",
  semiBold: "Inter-SemiBold",
  bold: "Inter-Bold",
} as const;

export const fontFiles = {
  [fonts.regular]: require("../assets/fonts/Inter-Regular.ttf"),
  [fonts.semiBold]: require("../assets/fonts/Inter-SemiBold.ttf"),
  [fonts.bold]: require("../assets/fonts/Inter-Bold.ttf"),
};

export const typography = {
  amount: { fontFamily: fonts.bold, fontSize: 38, lineHeight: 46, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  figure: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  overline: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16, letterSpacing: 0.8 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
