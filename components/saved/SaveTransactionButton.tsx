import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { useCapability } from "@/lib/policies/capabilities";
import type { SavedInputs } from "@/lib/saved/useSavedTransactions";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

import { SavedNameForm } from "./SavedNameForm";

interface SaveTransactionButtonProps {
  transaction: SavedInputs;
  defaultName: string;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
}

/** The save button on a receipt. Renders nothing without the `pay` capability. */
export function SaveTransactionButton({
  transaction,
  defaultName,
  fill,
}: SaveTransactionButtonProps) {
  const { t } = useTranslation();
  const api = useApi();
  const [isOpen, setIsOpen] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  if (!useCapability("pay")) return null;

  async function saveName(name: string) {
    await api.POST("/saved-transactions", { body: { ...transaction, name } });
    setIsOpen(false);
    setIsSaved(true);
    showToast(t("saved.added"));
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={isSaved ? "bookmark" : "bookmark-outline"}
        label={t(isSaved ? "saved.isSaved" : "saved.save")}
        fill={fill}
        disabled={isSaved}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title={t("saved.saveTitle")} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SavedNameForm defaultName={defaultName} autoFocus saveName={saveName} />
      </BottomSheet>
    </>
  );
}
