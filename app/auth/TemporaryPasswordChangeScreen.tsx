import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { StepHeading } from "@/components/StepHeading";
import { NewPasswordForm } from "@/components/auth/NewPasswordForm";
import type { Schemas } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { useApi } from "@/lib/services";
import { useSessionStore } from "@/lib/session/store";
import { useSignOut } from "@/lib/session/useSignOut";
import { showToast } from "@/lib/toast";

export function TemporaryPasswordChangeScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const signOut = useSignOut();
  const save = useAction(async (body: Schemas["PasswordChangeRequest"]) => {
    await api.POST("/auth/password", { body });
    const { session, updateUser } = useSessionStore.getState();
    if (session) updateUser({ ...session.user, mustChangePassword: false });
    showToast(t("auth.change.done"));
  });

  return (
    <NewPasswordForm
      save={save}
      secondaryAction={<Button variant="text" label={t("common.menu.signOut")} onPress={signOut} />}
    >
      <StepHeading title={t("auth.password.heading")} message={t("auth.temporary.message")} />
    </NewPasswordForm>
  );
}
