import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";

import { RootNavigator } from "@/app/navigation/RootNavigator";
import { iconFontFiles } from "@/components/Icon";
import { Stack } from "@/components/Stack";
import { ToastHost } from "@/components/ToastHost";
import { QueryProvider } from "@/lib/api/QueryProvider";
import { useNetworkMonitor } from "@/lib/network";
import { useNotificationTaps } from "@/lib/profile/useNotificationTaps";
import { useApi } from "@/lib/services";
import { recordActivity } from "@/lib/session/activity";
import { useSessionStore } from "@/lib/session/store";
import { usePersistedSession } from "@/lib/session/usePersistedSession";
import { useTheme } from "@/styles/theme";
import { fontFiles } from "@/styles/tokens";

import { PrivacyCover } from "./PrivacyCover";
import { SessionGuard } from "./SessionGuard";
import { UpdateGate } from "./UpdateGate";

void SplashScreen.preventAutoHideAsync();

/** Everything that surrounds the screens. The splash screen stays until it is ready. */
export function Shell() {
  const { scheme } = useTheme();
  const [areFontsLoaded, fontError] = useFonts({ ...fontFiles, ...iconFontFiles });
  const isSessionRestored = usePersistedSession();
  const isReady = (areFontsLoaded || fontError !== null) && isSessionRestored;
  const token = useSessionStore((state) => state.session?.token);
  const isLocked = useSessionStore((state) => state.isLocked);
  useNetworkMonitor(useApi());

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <QueryProvider>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <Stack fill aria-hidden={isLocked} onStartShouldSetResponderCapture={observeTouch}>
        <UpdateGate>
          <RootNavigator />
        </UpdateGate>
        <ToastHost />
      </Stack>
      <NotificationTaps />
      {token && <SessionGuard key={token} />}
      <PrivacyCover />
    </QueryProvider>
  );
}

/** Counts every touch as activity and claims none. The lock screen is outside, so it never counts. */
function observeTouch(): boolean {
  recordActivity();
  return false;
}

function NotificationTaps() {
  useNotificationTaps();
  return null;
}
