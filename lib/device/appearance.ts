import { Appearance } from "react-native";

import type { Preferences } from "@/lib/preferences";

export interface AppearanceAdapter {
  /** Makes native views follow `theme`: keyboards, dialogs, headers and share sheets. */
  applyTheme(theme: Preferences["theme"]): void;
}

export const appearance: AppearanceAdapter = {
  applyTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
};
