import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ConfirmSheet";
import { useAfterDismissal } from "@/components/useAfterDismissal";
import type { SavedTransaction } from "@/lib/saved/useSavedTransactions";

interface UnavailableSheetProps {
  saved: SavedTransaction | undefined;
  isOpen: boolean;
  onClose: () => void;
}

/** Explains why a saved transaction cannot run, and offers its form with another account. */
export function UnavailableSheet({ saved, isOpen, onClose }: UnavailableSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deferCallback, runDeferred } = useAfterDismissal();
  if (!saved || saved.availability === "available") return null;

  function openForm({ kind, payload }: SavedTransaction) {
    if (kind === "transfer") {
      navigation.navigate("TransferForm", { ...payload, fromAccountId: undefined });
    } else if (kind === "loan_repay") {
      navigation.navigate("LoanRepayment", { loanId: payload.loanId });
    } else {
      navigation.navigate("Trade");
    }
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={runDeferred}
      title={t(`saved.unavailable.${saved.availability}.title`)}
      message={t(`saved.unavailable.${saved.availability}.message`, { name: saved.name })}
      confirm={{
        label: t("saved.useAnotherAccount"),
        onPress: () => {
          deferCallback(() => openForm(saved));
          onClose();
        },
      }}
    />
  );
}
