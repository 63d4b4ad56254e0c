import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListCard } from "@/components/Card";
import { Chip, ChipGroup } from "@/components/Chip";
import { QueryView } from "@/components/QueryView";
import { Skeleton } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { useIsOffline } from "@/lib/network";
import { useCapability } from "@/lib/policies/capabilities";
import { useRunSavedTransaction } from "@/lib/saved/useRunSavedTransaction";
import { useSavedTransactions } from "@/lib/saved/useSavedTransactions";
import { size, space } from "@/styles/tokens";

import { UnavailableSheet } from "./UnavailableSheet";
import { getSavedAppearance } from "./appearances";

const MAX_SHORTCUT_COUNT = 6;

/** One-tap shortcuts for Home and the Transfer tab. Renders nothing without the `pay` capability. */
export function SavedShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSavedTransactions();
  const isOffline = useIsOffline();
  const { runSavedTransaction, runningId, unavailableSheetProps } = useRunSavedTransaction();
  if (!useCapability("pay")) return null;

  return (
    <ListCard title={t("saved.title")} onSeeAll={() => navigation.navigate("SavedTransactions")}>
      <View style={styles.body}>
        <QueryView isInline query={query} skeleton={<Skeleton height={size.touchTarget} />}>
          {(items) =>
            items.length === 0 ? (
              <Text variant="secondary" color="textMuted">
                {t("saved.emptyMessage")}
              </Text>
            ) : (
              <ChipGroup>
                {items.slice(0, MAX_SHORTCUT_COUNT).map((saved) => (
                  <Chip
                    key={saved.id}
                    icon={getSavedAppearance(saved).icon}
                    label={saved.name}
                    disabled={isOffline || saved.id === runningId}
                    onPress={() => runSavedTransaction(saved)}
                  />
                ))}
              </ChipGroup>
            )
          }
        </QueryView>
        <UnavailableSheet {...unavailableSheetProps} />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({ body: { padding: space.lg } });
