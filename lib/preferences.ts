import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Language } from "@/utils/text";

export interface Preferences {
  language: Language;
  /** True after the user selects a language, until the server has stored it in their profile. */
  isLanguageUnsaved: boolean;
  theme: "system" | "light" | "dark";
  areBalancesHidden: boolean;
  /** The user who turned on biometric unlock. */
  biometricUserId: string | null;
  /** The user of the most recent session. `areBalancesHidden` belongs to this user. */
  lastUserId: string | null;
  /** The users who closed Home's offer to activate this phone. */
  activationDeclinedUserIds: string[];
}

/** Device-level preferences, which persist after sign-out. Change them with `setState`. */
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

/** Applies the profile's `language` at sign-in, unless `isLanguageUnsaved` is set. */
export function applySavedLanguage(language: Language): void {
  if (!usePreferences.getState().isLanguageUnsaved) usePreferences.setState({ language });
}

/** Resets the per-user preferences when the user changes. `userId` is undefined at sign-out. */
export function handleUserChange(userId: string | undefined): void {
  const { lastUserId } = usePreferences.getState();
  if (userId === undefined) usePreferences.setState({ isLanguageUnsaved: false });
  else if (lastUserId === null) usePreferences.setState({ lastUserId: userId });
  else if (lastUserId !== userId) {
    usePreferences.setState({ lastUserId: userId, areBalancesHidden: false });
  }
}
