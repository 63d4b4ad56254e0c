import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { ConfirmButton } from "@/components/ConfirmButton";
import { ListRow } from "@/components/ListRow";
import { ResultHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { clearGreeting } from "@/lib/auth/activations";
import { useServices } from "@/lib/services";
import { useSessionStore } from "@/lib/session/store";

const EFFECTS = [
  { name: "signIn", icon: "lock-closed-outline" },
  { name: "accounts", icon: "wallet-outline" },
  { name: "reopening", icon: "call-outline" },
] as const;

export function CloseAccessScreen() {
  const { t } = useTranslation();
  const { api, device } = useServices();

  async function closeAccess() {
    await api.POST("/profile/access/closure");
    useSessionStore.getState().endSession("closed");
    await clearGreeting(device);
  }

  const footer = (
    <ConfirmButton
      label={t("profile.closeAccess.title")}
      title={t("profile.closeAccess.confirmTitle")}
      message={t("profile.closeAccess.confirmMessage")}
      confirmLabel={t("profile.closeAccess.confirm")}
      onConfirm={closeAccess}
    />
  );
  return (
    <Screen footer={footer}>
      <ResultHeader
        icon="power-outline"
        tone="negative"
        title={t("profile.closeAccess.heading")}
        message={t("profile.closeAccess.message")}
      />
      <ListCard>
        {EFFECTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`profile.closeAccess.effects.${name}`)}
            subtitle={t(`profile.closeAccess.effects.${name}Hint`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
