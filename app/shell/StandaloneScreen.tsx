import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, useEffect } from "react";
import { Platform } from "react-native";

import { useTheme } from "@/styles/theme";

import { CenteredScrollView } from "./CenteredScrollView";

/** A screen that replaces the navigator. */
export function StandaloneScreen({ children }: PropsWithChildren) {
  const { scheme } = useTheme();
  useEffect(() => {
    // Android keeps the status bar style of the navigator's last screen. iOS uses the app's theme.
    if (Platform.OS === "android") StatusBar.setStyle(scheme === "dark" ? "light" : "dark");
  }, [scheme]);
  return <CenteredScrollView background="background">{children}</CenteredScrollView>;
}
