import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** A tab has no header but has the tab bar; a pushed screen has a header and no tab bar. */
export function useScreenInsets(): { top: number; bottom: number } {
  const { top, bottom } = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return isTab ? { top, bottom: 0 } : { top: 0, bottom };
}
