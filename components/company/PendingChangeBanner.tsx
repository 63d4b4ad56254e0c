import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";

/**
 * Links to the pending change of a user or a signing rule. Renders nothing if `changeId` is null.
 */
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
