import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { MoneyButton } from "@/components/MoneyButton";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { ItemSheetProps } from "@/components/useItemSheet";
import { useAction } from "@/lib/api/useAction";
import { showToast } from "@/lib/toast";

import { type NamedItemKind, SavedNameForm } from "./SavedNameForm";

interface EditItemSheetProps extends ItemSheetProps {
  kind: NamedItemKind;
  title: string;
  name: string;
  saveName: (name: string) => Promise<unknown>;
  deleteItem: () => Promise<unknown>;
  onDismissed?: () => void;
}

/** Renames a saved transaction, recipient or subscription, or deletes it after a confirmation. */
export function EditItemSheet({
  kind,
  title,
  name,
  saveName,
  deleteItem,
  ...sheet
}: EditItemSheetProps) {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);

  async function saveAndClose(newName: string) {
    await saveName(newName);
    sheet.onClose();
  }

  const deletion = useAction(async () => {
    await deleteItem();
    sheet.onClose();
    showToast(t(`${kind}.deleted`));
  });

  return (
    <BottomSheet title={isDeleting ? t(`${kind}.deleteTitle`) : title} {...sheet}>
      {isDeleting ? (
        <>
          <Text color="textMuted">{t(`${kind}.deleteMessage`, { name })}</Text>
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
          <SavedNameForm kind={kind} defaultName={name} saveName={saveAndClose} />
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
