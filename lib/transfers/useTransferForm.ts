import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { getServerTime } from "@/lib/api/serverClock";
import type { Account } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { useFormat } from "@/lib/i18n/useFormat";
import { useCreateScheduleDraft } from "@/lib/scheduled/useSchedules";
import { useUser } from "@/lib/session/store";
import { parseAmount } from "@/utils/amountInput";
import { getIstanbulDay, shiftDay } from "@/utils/dates";

import {
  getInitialRecipientValues,
  getRecipient,
  type TransferFormParams,
  type TransferFormValues,
} from "./formValues";
import { useCreateTransferDraft } from "./useTransfer";

/** The transfer form and its submission. It watches no value, so typing does not render its caller. */
export function useTransferForm(params: TransferFormParams, source: Account | undefined) {
  const navigation = useNavigation();
  const { language } = useFormat();
  const createTransferDraft = useCreateTransferDraft();
  const createScheduleDraft = useCreateScheduleDraft();
  const form = useForm({ mode: "onTouched", defaultValues: useInitialValues(params) });

  async function openReview(values: TransferFormValues) {
    const recipient = getRecipient(values);
    const amount = parseAmount(values.amount, language);
    if (!source || !recipient || !amount) return;
    const { timing, startDate, endDate, purpose, description, preferredType } = values;
    const { iban: toIban, name: toName, easyAddress } = recipient;
    const parties = { fromAccountId: source.id, toIban, toName, easyAddress };
    const inputs = { ...parties, amount, purpose, description };
    if (timing === "now") {
      const draft = await createTransferDraft({ ...inputs, type: preferredType });
      navigation.navigate("TransferReview", { draftId: draft.id });
    } else {
      const draft = await createScheduleDraft({ ...inputs, frequency: timing, startDate, endDate });
      navigation.navigate("ScheduleReview", { draftId: draft.id });
    }
  }

  return { form, submission: useAction(openReview, { changesData: false }) };
}

function useInitialValues(params: TransferFormParams): TransferFormValues {
  const { formatNumber } = useFormat();
  const isCorporate = useUser()?.kind === "corporate";
  return {
    ...getInitialRecipientValues(params),
    easyAddressKind: "phone",
    easyAddressText: "",
    amount: params.amount ? formatNumber(params.amount) : "",
    preferredType: params.type ?? null,
    purpose: params.purpose ?? (isCorporate ? "commercial" : "personal"),
    description: params.description ?? "",
    timing: params.timing ?? "now",
    startDate: shiftDay(getIstanbulDay(getServerTime()), 1),
    endDate: null,
  };
}
