import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { useApiPages } from "@/lib/api/useApiPages";
import { useFormat } from "@/lib/i18n/useFormat";

export function SignInHistoryScreen({ navigation }: ScreenProps<"SignInHistory">) {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormat();
  const signIns = useApiPages("/auth/sign-ins", {});

  return (
    <ListScreen
      query={signIns}
      getKey={(event) => event.id}
      getGroupTitle={(event) => formatDay(event.createdAt)}
      header={
        <Banner
          icon="shield-checkmark-outline"
          message={t("profile.signIns.advice")}
          action={{
            label: t("auth.change.title"),
            onPress: () => navigation.navigate("PasswordChange"),
          }}
        />
      }
      empty={<EmptyState icon="time-outline" title={t("profile.signIns.empty")} />}
      renderItem={({ outcome, clientAddress: address, createdAt }) => (
        <ListRow
          leading={
            outcome === "succeeded" ? (
              <IconTile icon="checkmark" tone="positive" />
            ) : (
              <IconTile icon="close" tone="negative" />
            )
          }
          title={t(`profile.signIns.outcomes.${outcome}`)}
          subtitle={address ? t("profile.signIns.address", { address }) : undefined}
          valueCaption={formatDate(createdAt, "time")}
        />
      )}
    />
  );
}
