import * as SystemUI from "expo-system-ui";
import { useEffect, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { createApi } from "@/lib/api/client";
import { i18n } from "@/lib/i18n";
import { usePreferences } from "@/lib/preferences";
import { type Services, ServicesContext } from "@/lib/services";
import { WindowSizeProvider } from "@/lib/windowSize";
import { ThemeContext, themes } from "@/styles/theme";

import { ErrorBoundary } from "./shell/ErrorBoundary";
import { Shell } from "./shell/Shell";

interface AppProps extends Omit<Services, "api"> {
  fetch: typeof globalThis.fetch;
}

export function App({ apiUrl, fetch, device }: AppProps) {
  const services = useMemo(
    () => ({ api: createApi(apiUrl, fetch), apiUrl, device }),
    [apiUrl, fetch, device],
  );
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const preferredScheme = usePreferences((state) => state.theme);
  const theme = themes[preferredScheme === "system" ? systemScheme : preferredScheme];

  useEffect(() => device.appearance.applyTheme(preferredScheme), [device, preferredScheme]);
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeContext value={theme}>
              <ServicesContext value={services}>
                <ErrorBoundary onError={device.crashReports.reportError}>
                  <WindowSizeProvider>
                    <Shell />
                  </WindowSizeProvider>
                </ErrorBoundary>
              </ServicesContext>
            </ThemeContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
