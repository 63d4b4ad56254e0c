import { StackActions, useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useRef } from "react";

import { getData } from "@/lib/api/client";
import { useAction } from "@/lib/api/useAction";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import { playResultHaptic, playSelectionHaptic } from "@/lib/haptics";
import { useApi } from "@/lib/services";
import type { ScannedPayment } from "@/lib/transfers/formValues";

import type { QrSession } from "./useQrSession";

/** Creates one session for each distinct code that the camera detects, and opens its screen. */
export function useScanHandler(isFromTransferForm: boolean) {
  const api = useApi();
  const navigation = useNavigation();
  const primeQuery = usePrimeQuery();
  // A rejected code stays in the camera's view, and must not be sent again on every frame.
  const sentPayloads = useRef(new Set<string>());

  function openTransferForm(scannedPayment: ScannedPayment) {
    if (isFromTransferForm) {
      navigation.dispatch(StackActions.popTo("TransferForm", { scannedPayment }, { merge: true }));
    } else {
      navigation.navigate("TransferForm", scannedPayment);
    }
  }

  function openSession(session: QrSession) {
    const { id: sessionId, kind, toIban, name, amount } = session;
    if (kind === "transfer") {
      const recipient = { toIban: toIban ?? undefined, toName: name };
      openTransferForm({ ...recipient, amount: amount ?? undefined, qrSessionId: sessionId });
    } else {
      primeQuery("/qr/sessions/{id}", { path: { id: sessionId } }, session);
      navigation.navigate(kind === "merchant" ? "QrMerchant" : "QrAtm", { sessionId });
    }
  }

  const scan = useAction(
    async (payload: string) => {
      sentPayloads.current.add(payload);
      playSelectionHaptic();
      try {
        const session = await getData(api.POST("/qr/sessions", { body: { payload } }));
        if (navigation.isFocused()) openSession(session);
      } catch (error) {
        playResultHaptic("error");
        throw error;
      }
    },
    { changesData: false },
  );

  useFocusEffect(useCallback(() => sentPayloads.current.clear(), []));

  return {
    isReading: scan.isRunning,
    error: scan.error,
    handleScan(payload: string) {
      if (navigation.isFocused() && !sentPayloads.current.has(payload)) void scan.run(payload);
    },
    resetScanner() {
      sentPayloads.current.clear();
      scan.clearError();
    },
  };
}
