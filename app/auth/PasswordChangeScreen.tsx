import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { NewPasswordForm } from "@/components/auth/NewPasswordForm";
import { hasErrorCode } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { playResultHaptic } from "@/lib/haptics";
import { useApi } from "@/lib/services";
import { useSessionStore } from "@/lib/session/store";
import { showToast } from "@/lib/toast";

export function PasswordChangeScreen({ navigation }: ScreenProps<"PasswordChange">) {
  const { t } = useTranslation();
  const api = useApi();
  const save = useAction(async (body: Schemas["PasswordChangeRequest"]) => {
    await api.POST("/auth/password", { body }).catch((error: unknown) => {
      // The server ends the session when it locks sign-in, so the app does the same.
      if (hasErrorCode(error, "login_locked")) useSessionStore.getState().endSession("locked");
      throw error;
    });
    playResultHaptic("success");
    showToast(t("auth.change.done"));
    navigation.goBack();
  });

  return <NewPasswordForm asksCurrentPassword save={save} />;
}
