import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Language } from "@/utils/text";

export interface Preferences {
  language: Language;
  /** True from the user's choice of a language until it is saved on them. */
  isLanguageUnsaved: boolean;
  theme: "system" | "light" | "dark";
  areBalancesHidden: boolean;
  /** The user who turned on biometric unlock. */
  biometricUserId: string | null;
  /** The user whose session started last, and whose choice `areBalancesHidden` is. */
  lastUserId: string | null;
  /** The users who closed Home's offer to activate this phone. */
  activationDeclinedUserIds: string[];
}

/** Choices that belong to the phone and survive sign-out. Change them with `setState`. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: getLocales()[0]?.languageCode === "en" ? "en" : "tr",
      isLanguageUnsaved: false,
      theme: "system",
      areBalancesHidden: false,
      biometricUserId: null,
      lastUserId: null,
      activationDeclinedUserIds: [],
    }),
    { name: "preferences", version: 1, storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export function chooseLanguage(language: Language): void {
  usePreferences.setState({ language, isLanguageUnsaved: true });
}

/** At sign-in the user's saved language applies, unless they have just chosen another. */
export function adoptSavedLanguage(language: Language): void {
  if (!usePreferences.getState().isLanguageUnsaved) usePreferences.setState({ language });
}

/** Keeps one user's choices from passing to the next. `userId` is undefined at sign-out. */
export function handleUserChange(userId: string | undefined): void {
  const { lastUserId } = usePreferences.getState();
  if (userId === undefined) usePreferences.setState({ isLanguageUnsaved: false });
  else if (lastUserId === null) usePreferences.setState({ lastUserId: userId });
  else if (lastUserId !== userId) {
    usePreferences.setState({ lastUserId: userId, areBalancesHidden: false });
  }
}
