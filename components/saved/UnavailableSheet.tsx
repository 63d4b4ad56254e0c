import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ConfirmSheet";
import type { SavedTransaction } from "@/lib/saved/useSavedTransactions";

interface UnavailableSheetProps {
  saved: SavedTransaction | undefined;
  isOpen: boolean;
  onClose: () => void;
}

/** Says why a saved transaction cannot run, and offers its form with another account. */
export function UnavailableSheet({ saved, isOpen, onClose }: UnavailableSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isConfirmed = useRef(false);
  if (!saved || saved.availability === "available") return null;

  function openForm() {
    if (!saved || !isConfirmed.current) return;
    isConfirmed.current = false;
    if (saved.kind === "transfer") {
      navigation.navigate("TransferForm", { ...saved.payload, fromAccountId: undefined });
    } else if (saved.kind === "loan_repay") {
      navigation.navigate("LoanRepayment", { loanId: saved.payload.loanId });
    } else {
      navigation.navigate("Trade");
    }
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={openForm}
      title={t(`saved.unavailable.${saved.availability}.title`)}
      message={t(`saved.unavailable.${saved.availability}.message`, { name: saved.name })}
      confirm={{
        label: t("saved.useAnotherAccount"),
        onPress: () => {
          isConfirmed.current = true;
          onClose();
        },
      }}
    />
  );
}
