import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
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
import { fontFiles } from "@/styles/tokens";

import { PrivacyCover } from "./PrivacyCover";
import { SessionGuard } from "./SessionGuard";
import { UpdateGate } from "./UpdateGate";

void SplashScreen.preventAutoHideAsync();

/** Renders the navigator and its overlays. Hides the splash screen once fonts and session load. */
export function Shell() {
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
      <Stack fill aria-hidden={isLocked} onStartShouldSetResponderCapture={recordTouchActivity}>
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

/** Records a touch as activity without becoming its responder. Lock screen touches are excluded. */
function recordTouchActivity(): boolean {
  recordActivity();
  return false;
}

function NotificationTaps() {
  useNotificationTaps();
  return null;
}
