import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { getErrorField } from "@/lib/api/errors";
import { getServerTime } from "@/lib/api/serverClock";
import type { Account } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { useFormat } from "@/lib/i18n/useFormat";
import { useCreateScheduleDraft } from "@/lib/scheduled/useSchedules";
import { useUser } from "@/lib/session/store";
import { parseAmount } from "@/utils/amountInput";
import { getIstanbulDay, shiftDay } from "@/utils/dates";
import { normalizeIban } from "@/utils/iban";

import {
  getEasyAddressValues,
  getInitialRecipientValues,
  getRecipient,
  type Recipient,
  type TransferFormParams,
  type TransferFormValues,
} from "./formValues";
import { useCreateTransferDraft } from "./useTransfer";

/**
 * Returns the transfer form and its submission. It watches no field, so typing does not re-render
 * the caller.
 */
export function useTransferForm(params: TransferFormParams, source: Account | undefined) {
  const navigation = useNavigation();
  const { language } = useFormat();
  const createTransferDraft = useCreateTransferDraft();
  const createScheduleDraft = useCreateScheduleDraft();
  const form = useForm({ mode: "onTouched", defaultValues: useInitialValues(params) });

  /**
   * Switches to the fields where `recipient` can be corrected, and shows `error` there. Returns
   * false if `error` is not about `toName` or `easyAddress`.
   */
  function showRecipientError(error: unknown, recipient: Recipient): boolean {
    const field = getErrorField(error);
    if (field !== "toName" && field !== "easyAddress") return false;
    const values =
      field === "toName"
        ? getInitialRecipientValues({ toIban: recipient.iban, toName: recipient.name })
        : {
            ...getInitialRecipientValues({ recipientMode: "easyAddress" }),
            ...getEasyAddressValues(recipient.easyAddress),
          };
    form.reset(
      { ...form.getValues(), ...values },
      { keepDefaultValues: true, keepIsSubmitted: true },
    );
    form.setError(field === "toName" ? field : "recipient", { message: getErrorMessage(error) });
    return true;
  }

  async function submitForm(values: TransferFormValues) {
    const recipient = getRecipient(values);
    const amount = parseAmount(values.amount, language);
    if (!source || !recipient || !amount) return;
    try {
      await openReview(values, recipient, { fromAccountId: source.id, amount });
    } catch (error) {
      if (!showRecipientError(error, recipient)) throw error;
    }
  }

  async function openReview(
    values: TransferFormValues,
    recipient: Recipient,
    payment: { fromAccountId: string; amount: string },
  ) {
    const { timing, startDate, endDate, purpose, description, preferredType } = values;
    const { iban: toIban, name: toName, easyAddress } = recipient;
    const inputs = { ...payment, toIban, toName, easyAddress, purpose, description };
    if (timing === "now") {
      const scanned = params.scannedPayment ?? params;
      const qrSessionId =
        scanned.toIban === normalizeIban(toIban) ? scanned.qrSessionId : undefined;
      const draft = await createTransferDraft({ ...inputs, type: preferredType, qrSessionId });
      navigation.navigate("TransferReview", { draftId: draft.id });
    } else {
      const draft = await createScheduleDraft({ ...inputs, frequency: timing, startDate, endDate });
      navigation.navigate("ScheduleReview", { draftId: draft.id });
    }
  }

  return { form, submission: useAction(submitForm, { changesData: false }) };
}

function useInitialValues(params: TransferFormParams): TransferFormValues {
  const { formatNumber } = useFormat();
  const isCorporate = useUser()?.kind === "corporate";
  return {
    ...getInitialRecipientValues(params),
    ...getEasyAddressValues(params.easyAddress),
    amount: params.amount ? formatNumber(params.amount) : "",
    preferredType: params.type ?? null,
    purpose: params.purpose ?? (isCorporate ? "commercial" : "personal"),
    description: params.description ?? "",
    timing: params.timing ?? "now",
    startDate: shiftDay(getIstanbulDay(getServerTime()), 1),
    endDate: null,
  };
}
