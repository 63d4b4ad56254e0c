import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { getErrorField } from "@/lib/api/errors";
import { useAction } from "@/lib/api/useAction";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { showToast } from "@/lib/toast";
import { type TransferInputs, useCreateTransferDraft } from "@/lib/transfers/useTransfer";

import type { SavedTransaction } from "./useSavedTransactions";

/** Opens a saved transaction at its review step, with the current fee or rate. */
export function useRunSavedTransaction() {
  const navigation = useNavigation();
  const createDraft = useCreateTransferDraft();
  const [selected, setSelected] = useState<SavedTransaction>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function reviewTransfer(inputs: TransferInputs) {
    try {
      const draft = await createDraft(inputs);
      navigation.navigate("TransferReview", { draftId: draft.id, isEditable: true });
    } catch (error) {
      const field = getErrorField(error);
      if (field === "easyAddress") {
        // Omitting `toIban` makes the user look up the address again and see its current holder.
        const params = { ...inputs, toIban: undefined, recipientMode: "easyAddress" } as const;
        navigation.navigate("TransferForm", params);
      } else if (field) {
        navigation.navigate("TransferForm", inputs);
      }
      // The form shows `amount` and `toIban` errors inline, so they need no toast.
      if (field !== "amount" && field !== "toIban") showToast(getErrorMessage(error), "negative");
    }
  }

  const action = useAction(
    async (saved: SavedTransaction) => {
      setSelected(saved);
      if (saved.availability !== "available") return setIsSheetOpen(true);
      if (saved.kind === "transfer") return reviewTransfer(saved.payload);
      if (saved.kind === "loan_repay") return navigation.navigate("RepaymentReview", saved.payload);
      const { fromAmount, toAmount, ...accountIds } = saved.payload;
      navigation.navigate("Trade", {
        ...accountIds,
        fromAmount: fromAmount ?? undefined,
        toAmount: toAmount ?? undefined,
      });
    },
    { changesData: false },
  );

  return {
    runSavedTransaction: action.run,
    runningId: action.isRunning ? selected?.id : undefined,
    unavailableSheetProps: {
      saved: selected,
      isOpen: isSheetOpen,
      onClose: () => setIsSheetOpen(false),
    },
  };
}
