import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { useApiQuery } from "@/lib/api/useApiQuery";

import { ActivityRow } from "./ActivityRow";

const ROW_COUNT = 5;

/** Home's card. It is absent while there is no line. */
export function RecentActivity() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lines = useApiQuery("/transactions", { query: { limit: ROW_COUNT } }).data?.items ?? [];
  if (lines.length === 0) return null;
  return (
    <ListCard
      title={t("search.activity.title")}
      onSeeAll={() => navigation.navigate("RecentActivity")}
    >
      {lines.map((line) => (
        <ActivityRow key={line.id} line={line} />
      ))}
    </ListCard>
  );
}
