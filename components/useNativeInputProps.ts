import { useTranslation } from "react-i18next";
import { Platform, type TextInputProps } from "react-native";

import { recordUserInput } from "@/lib/session/activity";
import { getTint, useTheme } from "@/styles/theme";

/** What every text input passes to the phone's keyboard, cursor and selection. */
export function useNativeInputProps(): TextInputProps {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return {
    // iOS's number pads have no return key. With this label they get a bar that dismisses them.
    inputAccessoryViewButtonLabel: t("common.done"),
    onKeyPress: recordUserInput,
    placeholderTextColor: colors.textMuted,
    // Android paints the selection in this colour as it is, and iOS lightens it.
    selectionColor: Platform.OS === "android" ? getTint(colors.primary) : colors.primary,
    cursorColor: colors.primary,
    selectionHandleColor: colors.primary,
  };
}
