import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Language } from "@/utils/text";

export interface Preferences {
  language: Language;
  theme: "system" | "light" | "dark";
  areBalancesHidden: boolean;
}

/** Choices that belong to the phone and survive sign-out. Change them with `setState`. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: getLocales()[0]?.languageCode === "en" ? "en" : "tr",
      theme: "system",
      areBalancesHidden: false,
    }),
    { name: "preferences", version: 1, storage: createJSONStorage(() => AsyncStorage) },
  ),
);
