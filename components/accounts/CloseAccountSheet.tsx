import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ConfirmSheet";
import { useAfterDismissal } from "@/components/useAfterDismissal";
import { getAccountName, useHolderName } from "@/lib/accounts/names";
import { useAccounts } from "@/lib/accounts/useAccounts";
import { getData } from "@/lib/api/client";
import { hasErrorCode, isRefusal } from "@/lib/api/errors";
import type { Account } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { playResultHaptic } from "@/lib/haptics";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";
import { buildOwnTransferParams } from "@/lib/transfers/ownAccounts";

interface CloseAccountSheetProps {
  account: Account;
  isOpen: boolean;
  onClose: () => void;
}

export function CloseAccountSheet({ account, isOpen, onClose }: CloseAccountSheetProps) {
  const { t } = useTranslation();
  const api = useApi();
  const openBalanceForm = useOpenBalanceForm(account);
  const { deferCallback, runDeferred } = useAfterDismissal();
  const closure = useAction(async () => {
    await getData(api.POST("/accounts/{id}/close", { params: { path: { id: account.id } } }));
    onClose();
    playResultHaptic("success");
    showToast(t("accounts.close.done"));
  });
  const sentences: string[] = [t("accounts.close.message", { name: getAccountName(account, t) })];
  if (account.currency === "TRY") sentences.push(t("accounts.close.cardNotice"));

  function closeSheet() {
    closure.clearError();
    onClose();
  }

  function moveBalance() {
    deferCallback(openBalanceForm);
    closeSheet();
  }

  return (
    <ConfirmSheet
      title={t("accounts.close.title")}
      message={sentences.join(" ")}
      isOpen={isOpen}
      onClose={closeSheet}
      onDismissed={runDeferred}
      error={closure.error}
      confirm={
        hasErrorCode(closure.error, "account_has_balance")
          ? { label: t("accounts.close.moveBalance"), onPress: moveBalance }
          : {
              variant: "danger",
              label: t("accounts.close.title"),
              disabled: isRefusal(closure.error),
              isLoading: closure.isRunning,
              onPress: closure.run,
            }
      }
    />
  );
}

/** Returns a function that prefills a transfer of the balance to an own account, or else its sale. */
function useOpenBalanceForm(account: Account): () => void {
  const navigation = useNavigation();
  const accounts = useAccounts().data ?? [];
  const transferParams = buildOwnTransferParams(accounts, account, useHolderName());

  return () => {
    const amount = account.available;
    if (transferParams) navigation.navigate("TransferForm", { ...transferParams, amount });
    else navigation.navigate("Trade", { fromAccountId: account.id, fromAmount: amount });
  };
}
