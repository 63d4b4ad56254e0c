import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";

/** Leads to the change that a user or a rule waits on. Shows nothing without one. */
export function PendingChangeBanner({ changeId }: { changeId: string | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (changeId === null) return null;
  return (
    <Banner
      tone="warning"
      icon="hourglass-outline"
      message={t("company.changes.hasPending")}
      action={{
        label: t("company.changes.show"),
        onPress: () => navigation.navigate("CompanyChange", { changeId }),
      }}
    />
  );
}
