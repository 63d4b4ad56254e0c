import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ListCard } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Skeleton, SkeletonList } from "@/components/Skeleton";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { MonthChart } from "@/components/cards/MonthChart";
import { CategoryBar, CategoryRow } from "@/components/cards/SpendingCategories";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { space } from "@/styles/tokens";

const SKELETON = (
  <>
    <Skeleton height={260} />
    <SkeletonList />
  </>
);

export function CardSpendingScreen({ route }: ScreenProps<"CardSpending">) {
  const { t } = useTranslation();
  const { cardId } = route.params;
  const query = useApiQuery("/cards/{id}/spending", { path: { id: cardId } });
  const [month, setMonth] = useState<string>();
  const selected = query.data?.items.find((item) => item.month === month) ?? query.data?.items[0];

  return (
    <Screen queries={[query]}>
      <QueryView query={query} skeleton={SKELETON}>
        {({ items }) =>
          selected && (
            <>
              <MonthChart months={items} selected={selected} onSelect={setMonth} />
              {selected.categories.length === 0 ? (
                <EmptyState
                  icon="pie-chart-outline"
                  title={t("cards.spending.emptyTitle")}
                  message={t("cards.spending.emptyMessage")}
                />
              ) : (
                <ListCard>
                  <Stack gap="md" style={styles.header}>
                    <Text variant="section" role="heading">
                      {t("cards.spending.categories")}
                    </Text>
                    <CategoryBar spending={selected} />
                  </Stack>
                  {selected.categories.map((item) => (
                    <CategoryRow
                      key={item.category}
                      spending={selected}
                      item={item}
                      cardId={cardId}
                    />
                  ))}
                </ListCard>
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { padding: space.lg } });
