import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { navigationRef } from "@/lib/navigation";
import { useSessionStore } from "@/lib/session/store";
import { type Theme, useTheme } from "@/styles/theme";
import { fonts, typography } from "@/styles/tokens";

import { SwipeBackGuard } from "./SwipeBackGuard";
import { Tabs } from "./Tabs";
import type { StackScreenDefinition } from "./definitions";
import { screenDefinitions } from "./registry";
import type { RootRoutes } from "./routes";

const Stack = createNativeStackNavigator<RootRoutes>();

function listScreens(access: StackScreenDefinition["access"]): StackScreenDefinition[] {
  return screenDefinitions.filter(
    (screen): screen is StackScreenDefinition => screen.access === access,
  );
}

function buildNavigationTheme({ scheme, colors }: Theme) {
  const { primary, background, text, border, negative } = colors;
  return {
    ...(scheme === "dark" ? DarkTheme : DefaultTheme),
    colors: { primary, background, card: background, text, border, notification: negative },
  };
}

/** A large title's header is transparent by default, and only iOS 26 blurs the rows under it. */
function needsOpaqueHeader(): boolean {
  return Platform.OS === "ios" && parseInt(Platform.Version, 10) < 26;
}

export function RootNavigator() {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const access = useSessionStore(({ session }) => {
    if (!session) return "signedOut";
    return session.user.mustChangePassword ? "passwordChange" : "signedIn";
  });
  const isLocked = useSessionStore((state) => state.isLocked);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator
        screenLayout={({ children }) => <SwipeBackGuard>{children}</SwipeBackGuard>}
        screenOptions={({ route }) => ({
          // Welcome and the lock screen have the dark brand background in both themes.
          statusBarStyle:
            theme.scheme === "dark" || isLocked || route.name === "Welcome" ? "light" : "dark",
          headerStyle: needsOpaqueHeader()
            ? { backgroundColor: theme.colors.background }
            : undefined,
          // Otherwise iOS 26 treats a drag on a chart or on the card carousel as a swipe back.
          fullScreenGestureEnabled: false,
          headerShadowVisible: false,
          headerTitleAlign: "center",
          headerBackButtonDisplayMode: "minimal",
          headerTintColor: theme.colors.primary,
          headerTitleStyle: {
            fontFamily: fonts.semiBold,
            fontSize: typography.section.fontSize,
            color: theme.colors.text,
          },
          headerLargeTitleStyle: { fontFamily: fonts.bold, color: theme.colors.text },
        })}
      >
        {access === "signedIn" && (
          <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
        )}
        {/* `navigationKey` also closes an open public screen when the session starts or ends. */}
        <Stack.Group navigationKey={access}>
          {[...listScreens(access), ...listScreens("public")].map((screen) => (
            <Stack.Screen
              key={screen.name}
              name={screen.name}
              getComponent={screen.getComponent}
              options={{
                title: screen.title ? t(screen.title) : t("common.appName"),
                headerShown: screen.title !== undefined,
                headerLargeTitleEnabled: screen.hasLargeTitle,
              }}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
