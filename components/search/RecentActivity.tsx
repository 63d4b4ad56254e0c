import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { LoadError } from "@/components/accounts/LoadError";
import { useApiQuery } from "@/lib/api/useApiQuery";

import { ActivityRow } from "./ActivityRow";

const ROW_COUNT = 5;

/** Shows the latest statement lines on Home, or their load error. Renders nothing without any. */
export function RecentActivity() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useApiQuery("/transactions", { query: { limit: ROW_COUNT } });
  const lines = query.data?.items ?? [];
  const title = t("search.activity.title");
  if (lines.length === 0) return <LoadError query={query} title={title} />;
  return (
    <ListCard title={title} onSeeAll={() => navigation.navigate("RecentActivity")}>
      {lines.map((line) => (
        <ActivityRow key={line.id} line={line} />
      ))}
    </ListCard>
  );
}
