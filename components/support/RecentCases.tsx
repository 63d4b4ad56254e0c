import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { SkeletonList } from "@/components/Skeleton";
import type { Schemas } from "@/lib/api/types";
import type { Query } from "@/lib/api/useApiQuery";

import { CaseRow } from "./CaseRow";

export function RecentCases({ query }: { query: Query<Schemas["Page_SupportCaseSummary_"]> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <QueryView isInline query={query} skeleton={<SkeletonList rowCount={1} />}>
      {({ items, nextCursor }) => (
        <ListCard
          title={t("support.cases.title")}
          onSeeAll={nextCursor ? () => navigation.navigate("SupportCases") : undefined}
        >
          {items.map((item) => (
            <CaseRow key={item.id} supportCase={item} />
          ))}
          {items.length === 0 && (
            <ListRow
              title={t("support.cases.emptyTitle")}
              subtitle={t("support.cases.emptyMessage")}
            />
          )}
        </ListCard>
      )}
    </QueryView>
  );
}
