import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface ScreenInsets {
  top: number;
  bottom: number;
  /**
   * The bottom padding for scroll content. It excludes the inset that iOS applies automatically.
   */
  scrollBottom: number;
}

/** Returns the safe-area insets that the tab bar or the header does not already cover. */
export function useScreenInsets(): ScreenInsets {
  const { top, bottom } = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  if (isTab) return { top, bottom: 0, scrollBottom: 0 };
  return { top: 0, bottom, scrollBottom: Platform.OS === "ios" ? 0 : bottom };
}
