import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";

import { RootNavigator } from "@/app/navigation/RootNavigator";
import { iconFontFiles } from "@/components/Icon";
import { ToastHost } from "@/components/ToastHost";
import { QueryProvider } from "@/lib/api/QueryProvider";
import { useNetworkMonitor } from "@/lib/network";
import { useApi } from "@/lib/services";
import { usePersistedSession } from "@/lib/session/usePersistedSession";
import { useTheme } from "@/styles/theme";
import { fontFiles } from "@/styles/tokens";

void SplashScreen.preventAutoHideAsync();

/** Everything that surrounds the screens. The splash screen stays until it is ready. */
export function Shell() {
  const { scheme } = useTheme();
  const [areFontsLoaded, fontError] = useFonts({ ...fontFiles, ...iconFontFiles });
  const isSessionRestored = usePersistedSession();
  const isReady = (areFontsLoaded || fontError !== null) && isSessionRestored;
  useNetworkMonitor(useApi());

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <QueryProvider>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <RootNavigator />
      <ToastHost />
    </QueryProvider>
  );
}
