import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface ScreenInsets {
  top: number;
  bottom: number;
  /** The part of `bottom` that a scroll view's content needs as padding. iOS adds it by itself. */
  scrollBottom: number;
}

/** A tab has no header but has the tab bar; a pushed screen has a header and no tab bar. */
export function useScreenInsets(): ScreenInsets {
  const { top, bottom } = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  if (isTab) return { top, bottom: 0, scrollBottom: 0 };
  return { top: 0, bottom, scrollBottom: Platform.OS === "ios" ? 0 : bottom };
}
