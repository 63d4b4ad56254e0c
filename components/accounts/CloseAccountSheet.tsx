import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ConfirmSheet";
import { getAccountName } from "@/lib/accounts/names";
import { getData } from "@/lib/api/client";
import type { Account } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { playResultHaptic } from "@/lib/haptics";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

interface CloseAccountSheetProps {
  account: Account;
  isOpen: boolean;
  onClose: () => void;
}

export function CloseAccountSheet({ account, isOpen, onClose }: CloseAccountSheetProps) {
  const { t } = useTranslation();
  const api = useApi();
  const closing = useAction(async () => {
    await getData(api.POST("/accounts/{id}/close", { params: { path: { id: account.id } } }));
    onClose();
    playResultHaptic("success");
    showToast(t("accounts.close.done"));
  });
  const sentences: string[] = [t("accounts.close.message", { name: getAccountName(account, t) })];
  if (account.currency === "TRY") sentences.push(t("accounts.close.cardNotice"));

  return (
    <ConfirmSheet
      title={t("accounts.close.title")}
      message={sentences.join(" ")}
      isOpen={isOpen}
      onClose={() => {
        closing.clearError();
        onClose();
      }}
      error={closing.error}
      confirm={{
        variant: "danger",
        label: t("accounts.close.title"),
        isLoading: closing.isRunning,
        onPress: closing.run,
      }}
    />
  );
}
