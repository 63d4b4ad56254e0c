import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ConfirmSheet";
import { useAfterDismissal } from "@/components/useAfterDismissal";
import { getAccountName, useHolderName } from "@/lib/accounts/names";
import { useAccounts } from "@/lib/accounts/useAccounts";
import { getData } from "@/lib/api/client";
import { hasErrorCode, isClientError } from "@/lib/api/errors";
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
  const balanceAction = useBalanceAction(account);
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
    deferCallback(balanceAction.openForm);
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
          ? { label: balanceAction.label, onPress: moveBalance }
          : {
              variant: "danger",
              label: t("accounts.close.title"),
              disabled: isClientError(closure.error),
              isLoading: closure.isRunning,
              onPress: closure.run,
            }
      }
    />
  );
}

/** Returns the action that empties `account`: a transfer to another own account, or else a sale. */
function useBalanceAction(account: Account): { label: string; openForm: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accounts = useAccounts().data ?? [];
  const transferParams = buildOwnTransferParams(accounts, account, useHolderName());
  const amount = account.available;

  if (transferParams) {
    return {
      label: t("accounts.close.moveBalance"),
      openForm: () => navigation.navigate("TransferForm", { ...transferParams, amount }),
    };
  }
  return {
    label: t("accounts.close.sellBalance"),
    openForm: () => navigation.navigate("Trade", { fromAccountId: account.id, fromAmount: amount }),
  };
}
