import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { ResultHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { CallBankRow } from "@/components/support/CallBankRow";
import { useCapability } from "@/lib/policies/capabilities";
import { useSessionStore } from "@/lib/session/store";
import { useAccessLevel } from "@/lib/support/useAccessLevel";

export function FraudHelpScreen({ navigation }: ScreenProps<"FraudHelp">) {
  const { t } = useTranslation();
  const accessLevel = useAccessLevel();
  const isSignedIn = accessLevel === "signedIn";
  const canManageCards = useCapability("manage_cards");
  const kind = useSessionStore((state) => state.lastUserKind);

  const footer = isSignedIn && (
    <Button
      label={t("support.fraud.write")}
      onPress={() => navigation.navigate("SupportCaseForm", { topic: "fraud" })}
    />
  );
  return (
    <Screen footer={footer}>
      <ResultHeader
        icon="shield-half-outline"
        tone="negative"
        title={t("support.fraud.heading")}
        message={t("support.fraud.message")}
      />
      <ListCard>
        <CallBankRow title={t("support.fraud.call")} />
        {isSignedIn && canManageCards && (
          <ListRow
            icon="card-outline"
            title={t("support.fraud.cards")}
            subtitle={t("support.fraud.cardsHint")}
            onPress={() => navigation.navigate("Cards")}
          />
        )}
        {accessLevel !== "passwordChange" && (
          <ListRow
            icon="key-outline"
            title={t("support.fraud.password")}
            subtitle={t("support.fraud.passwordHint")}
            onPress={() =>
              isSignedIn
                ? navigation.navigate("PasswordChange")
                : navigation.navigate("PasswordReset", { kind })
            }
          />
        )}
        {isSignedIn && (
          <ListRow
            icon="power-outline"
            title={t("profile.closeAccess.title")}
            subtitle={t("profile.closeAccess.effects.signIn")}
            onPress={() => navigation.navigate("CloseAccess")}
          />
        )}
      </ListCard>
      <Banner tone="warning" icon="lock-closed-outline" message={t("support.fraud.warning")} />
    </Screen>
  );
}
