import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { MoneyButton } from "@/components/MoneyButton";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useAction } from "@/lib/api/useAction";
import type { SavedTransaction } from "@/lib/saved/useSavedTransactions";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

import { SavedNameForm } from "./SavedNameForm";

interface SavedEditSheetProps {
  saved: SavedTransaction;
  isOpen: boolean;
  onClose: () => void;
  onDismissed: () => void;
}

/** Renames a saved transaction, or deletes it after a confirmation. */
export function SavedEditSheet({ saved, ...sheet }: SavedEditSheetProps) {
  const { t } = useTranslation();
  const api = useApi();
  const params = { path: { id: saved.id } };
  const [isDeleting, setIsDeleting] = useState(false);

  async function saveName(name: string) {
    await api.PATCH("/saved-transactions/{id}", { params, body: { name } });
    sheet.onClose();
  }

  const deletion = useAction(async () => {
    await api.DELETE("/saved-transactions/{id}", { params });
    sheet.onClose();
    showToast(t("saved.deleted"));
  });

  return (
    <BottomSheet title={t(isDeleting ? "saved.deleteTitle" : "saved.editTitle")} {...sheet}>
      {isDeleting ? (
        <>
          <Text color="textMuted">{t("saved.deleteMessage", { name: saved.name })}</Text>
          <ErrorBanner error={deletion.error} />
          <Stack gap="sm">
            <MoneyButton
              variant="danger"
              label={t("saved.deleteConfirm")}
              isLoading={deletion.isRunning}
              onPress={deletion.run}
            />
            <Button variant="secondary" label={t("common.dismiss")} onPress={sheet.onClose} />
          </Stack>
        </>
      ) : (
        <>
          <SavedNameForm defaultName={saved.name} saveName={saveName} />
          <Button
            variant="danger"
            icon="trash-outline"
            label={t("common.delete")}
            onPress={() => setIsDeleting(true)}
          />
        </>
      )}
    </BottomSheet>
  );
}
