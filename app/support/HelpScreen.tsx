import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ListCard } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { CallBankRow } from "@/components/support/CallBankRow";
import { RecentCases } from "@/components/support/RecentCases";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useSessionStore } from "@/lib/session/store";
import { useAccessLevel } from "@/lib/support/useAccessLevel";

const RECENT_CASE_COUNT = 3;

export function HelpScreen({ navigation }: ScreenProps<"Help">) {
  const { t } = useTranslation();
  const accessLevel = useAccessLevel();
  const isSignedIn = accessLevel === "signedIn";
  const kind = useSessionStore((state) => state.lastUserKind);
  const cases = useApiQuery(
    "/support-cases",
    isSignedIn ? { query: { limit: RECENT_CASE_COUNT } } : null,
  );
  return (
    <Screen queries={isSignedIn ? [cases] : []}>
      <ListCard>
        <ListRow
          leading={<IconTile icon="warning-outline" tone="negative" />}
          title={t("support.fraud.title")}
          subtitle={t("support.fraud.hint")}
          onPress={() => navigation.navigate("FraudHelp")}
        />
      </ListCard>
      <ListCard title={t("support.help.reachUs")}>
        <CallBankRow title={t("support.help.call")} />
        {isSignedIn && (
          <ListRow
            icon="chatbubble-ellipses-outline"
            title={t("support.help.write")}
            subtitle={t("support.help.writeHint")}
            onPress={() => navigation.navigate("SupportCaseForm")}
          />
        )}
        <ListRow
          icon="location-outline"
          title={t("support.help.branch")}
          subtitle={t("support.help.branchHint")}
          onPress={() => navigation.navigate("Map")}
        />
      </ListCard>
      {isSignedIn && <RecentCases query={cases} />}
      {accessLevel === "signedOut" && (
        <ListCard title={t("support.help.cannotSignIn")}>
          <ListRow
            icon="key-outline"
            title={t("auth.signIn.getNewPassword")}
            subtitle={t("support.help.passwordHint")}
            onPress={() => navigation.navigate("PasswordReset", { kind })}
          />
          <ListRow
            icon="phone-portrait-outline"
            title={t("support.help.newNumber")}
            subtitle={t("support.help.newNumberHint")}
            onPress={() => navigation.navigate("Recovery")}
          />
        </ListCard>
      )}
    </Screen>
  );
}
