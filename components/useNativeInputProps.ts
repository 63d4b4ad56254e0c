import { useTranslation } from "react-i18next";
import { Platform, type TextInputProps } from "react-native";

import { recordUserInput } from "@/lib/session/activity";
import { getTint, useTheme } from "@/styles/theme";

/** Returns the keyboard, cursor and selection props that all text inputs share. */
export function useNativeInputProps(): TextInputProps {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return {
    // iOS number pads have no return key. This label adds an accessory bar that dismisses them.
    inputAccessoryViewButtonLabel: t("common.done"),
    onKeyPress: recordUserInput,
    placeholderTextColor: colors.textMuted,
    // Android uses `selectionColor` at full opacity, while iOS makes it translucent.
    selectionColor: Platform.OS === "android" ? getTint(colors.primary) : colors.primary,
    cursorColor: colors.primary,
    selectionHandleColor: colors.primary,
  };
}
