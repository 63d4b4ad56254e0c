import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Language } from "@/utils/text";

export interface Preferences {
  language: Language;
  /** False until the user picks a language or signs in. From then on it is saved on the user. */
  isLanguageConfirmed: boolean;
  theme: "system" | "light" | "dark";
  areBalancesHidden: boolean;
  /** The user who turned on biometric unlock. */
  biometricUserId: string | null;
}

/** Choices that belong to the phone and survive sign-out. Change them with `setState`. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: getLocales()[0]?.languageCode === "en" ? "en" : "tr",
      isLanguageConfirmed: false,
      theme: "system",
      areBalancesHidden: false,
      biometricUserId: null,
    }),
    { name: "preferences", version: 1, storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export function chooseLanguage(language: Language): void {
  usePreferences.setState({ language, isLanguageConfirmed: true });
}

/** At sign-in. Turkish is the server's default, so only a saved English is known to be a choice. */
export function confirmLanguage(savedLanguage: Language): void {
  const { language, isLanguageConfirmed } = usePreferences.getState();
  chooseLanguage(!isLanguageConfirmed && savedLanguage === "en" ? savedLanguage : language);
}
