import { StackActions } from "@react-navigation/native";

import { navigationRef } from "@/lib/navigation";
import { type Preferences, usePreferences } from "@/lib/preferences";
import { type Session, useSessionStore } from "@/lib/session/store";

import { setFontScale } from "./fontScale";

const hooks = {
  getRouteName: () => (navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined),
  navigate: (name: string, params?: object) =>
    navigationRef.dispatch({ type: "NAVIGATE", payload: { name, params } }),
  popToTop: () => navigationRef.dispatch(StackActions.popToTop()),
  /** Unmounts every screen, and shows the screen or tab `name` alone. */
  resetToScreen: (name: string) =>
    navigationRef.resetRoot({
      routes: [name.endsWith("Tab") ? { name: "Tabs", params: { screen: name } } : { name }],
    }),
  setFontScale,
  setPreferences: (values: Partial<Preferences>) => void usePreferences.setState(values),
  startSession: (session: Session) => useSessionStore.getState().startSession(session),
};

declare global {
  var kervanAutomation: typeof hooks | undefined;
}

/** Lets Playwright skip the steps that a test is not about. */
export function exposeAutomationHooks(): void {
  globalThis.kervanAutomation = hooks;
}
