import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { EmptyState } from "@/components/EmptyState";
import { ListScreen } from "@/components/ListScreen";
import { SavedEditSheet } from "@/components/saved/SavedEditSheet";
import { SavedRow } from "@/components/saved/SavedRow";
import { UnavailableSheet } from "@/components/saved/UnavailableSheet";
import { useItemSheet } from "@/components/useItemSheet";
import { useIsOffline } from "@/lib/network";
import { useRunSavedTransaction } from "@/lib/saved/useRunSavedTransaction";
import { type SavedTransaction, useSavedTransactions } from "@/lib/saved/useSavedTransactions";

export function SavedTransactionsScreen({ navigation }: ScreenProps<"SavedTransactions">) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const query = useSavedTransactions();
  const { runSavedTransaction, runningId, unavailableSheetProps } = useRunSavedTransaction();
  const editor = useItemSheet<SavedTransaction>();

  return (
    <>
      <ListScreen
        query={query}
        getKey={(saved) => saved.id}
        renderItem={(saved) => (
          <SavedRow
            saved={saved}
            isRunning={saved.id === runningId}
            onRun={() => runSavedTransaction(saved)}
            onEdit={() => editor.openItem(saved)}
          />
        )}
        empty={
          <EmptyState
            icon="bookmark-outline"
            title={t("saved.emptyTitle")}
            message={t("saved.emptyMessage")}
            action={{
              label: t("transfers.form.title"),
              disabled: isOffline,
              onPress: () => navigation.navigate("TransferForm"),
            }}
          />
        }
      />
      <UnavailableSheet {...unavailableSheetProps} />
      {editor.item && <SavedEditSheet key={editor.key} saved={editor.item} {...editor.props} />}
    </>
  );
}
