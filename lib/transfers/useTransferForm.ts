import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useForm, useWatch } from "react-hook-form";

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
import { Decimal } from "@/utils/money";

import {
  getInitialRecipientValues,
  getRecipient,
  type TransferFormParams,
  type TransferFormValues,
} from "./formValues";
import { useCreateTransferDraft } from "./useTransfer";
import { useTransferPreview } from "./useTransferPreview";

/** The state of the transfer form: its values, the server's preview, and the step to a review. */
export function useTransferForm(params: TransferFormParams, source: Account | undefined) {
  const navigation = useNavigation();
  const { language } = useFormat();
  const createTransferDraft = useCreateTransferDraft();
  const createScheduleDraft = useCreateScheduleDraft();
  const form = useForm({ mode: "onTouched", defaultValues: useInitialValues(params) });
  // Only what the preview needs, so that typing a name or a description does not render the screen.
  const { toIban, amount, timing, preferredType } = useWatch({
    control: form.control,
    compute: (values) => ({
      toIban: getRecipient(values)?.iban,
      amount: parseAmount(values.amount, language),
      timing: values.timing,
      preferredType: values.preferredType,
    }),
  });

  const request =
    source && toIban && amount && !new Decimal(amount).isZero()
      ? { fromAccountId: source.id, toIban, amount }
      : null;
  const { preview, type, error } = useTransferPreview(
    // Today's balance, limit and hours say nothing about a later day.
    timing === "now" ? request : null,
    preferredType,
  );

  const drafting = useAction(
    async (values: TransferFormValues) => {
      const recipient = getRecipient(values);
      if (!request || !recipient) return;
      const { startDate, endDate, purpose, description } = values;
      const { name: toName, easyAddress } = recipient;
      const inputs = { ...request, toName, easyAddress, purpose, description };
      if (timing === "now") {
        const draft = await createTransferDraft({ ...inputs, type });
        navigation.navigate("TransferReview", { draftId: draft.id });
      } else {
        const dates = { frequency: timing, startDate, endDate };
        const draft = await createScheduleDraft({ ...inputs, ...dates });
        navigation.navigate("ScheduleReview", { draftId: draft.id });
      }
    },
    { changesData: false },
  );

  const clearRefusal = useEffectEvent(drafting.clearError);
  useEffect(() => clearRefusal(), [source?.id, toIban, amount, timing]);

  const refusal = drafting.error ?? error;
  const refusedField = getErrorField(refusal);
  const getRefusal = (field: string) =>
    refusedField === field ? getErrorMessage(refusal) : undefined;
  const isShownInline = refusedField === "toIban" || refusedField === "amount";

  return {
    form,
    preview,
    recipientError: getRefusal("toIban"),
    amountError: getRefusal("amount"),
    formError: isShownInline ? undefined : drafting.error,
    isSubmitting: drafting.isRunning,
    submit: form.handleSubmit((values) => drafting.run(values)),
  };
}

function useInitialValues(params: TransferFormParams): TransferFormValues {
  const { formatNumber } = useFormat();
  const isCorporate = useUser()?.kind === "corporate";
  return {
    ...getInitialRecipientValues(params),
    amount: params.amount ? formatNumber(params.amount) : "",
    preferredType: params.type ?? null,
    purpose: params.purpose ?? (isCorporate ? "commercial" : "personal"),
    description: params.description ?? "",
    timing: params.timing ?? "now",
    startDate: shiftDay(getIstanbulDay(getServerTime()), 1),
    endDate: null,
  };
}
