import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";

import { getData } from "@/lib/api/client";
import { getErrorField } from "@/lib/api/errors";
import { useAction } from "@/lib/api/useAction";
import { useApiQuery, usePrimeQuery } from "@/lib/api/useApiQuery";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { useFormat } from "@/lib/i18n/useFormat";
import { TERM_MONTHS, type TermMonths } from "@/lib/participation/labels";
import { useApi } from "@/lib/services";
import { parseAmount } from "@/utils/amountInput";
import type { Currency } from "@/utils/money";

import { useAccounts } from "./useAccounts";

export interface OpenAccountValues {
  type: "current" | "participation";
  currency: Currency;
  branchId: string;
  sourceId: string;
  amount: string;
  termMonths: TermMonths;
}

export interface OpenAccountDefaults extends Partial<Pick<OpenAccountValues, "type" | "currency">> {
  amount?: string;
  termMonths?: number;
}

/** Holds the form for a current or participation account. Submitting opens its review screen. */
export function useOpenAccountForm(defaults: OpenAccountDefaults) {
  const { language, formatNumber } = useFormat();
  const api = useApi();
  const navigation = useNavigation();
  const primeQuery = usePrimeQuery();
  const form = useForm<OpenAccountValues>({
    mode: "onTouched",
    defaultValues: {
      type: defaults.type ?? "current",
      currency: defaults.currency ?? "TRY",
      branchId: "",
      sourceId: "",
      amount: defaults.amount ? formatNumber(defaults.amount) : "",
      termMonths: TERM_MONTHS.find((months) => months === defaults.termMonths) ?? 1,
    },
  });
  const [type, currency, sourceId] = useWatch({
    control: form.control,
    name: ["type", "currency", "sourceId"],
  });
  const accounts = useAccounts();
  const sources = (accounts.data ?? []).filter(
    (account) => account.canInitiate && account.currency === currency,
  );
  const source = sources.find((account) => account.id === sourceId) ?? sources[0];

  const homeBranchId = useHomeBranchId();
  useEffect(() => {
    if (homeBranchId && !form.getValues("branchId")) {
      form.setValue("branchId", homeBranchId, { shouldValidate: true });
    }
  }, [form, homeBranchId]);

  async function createDraft({ amount: amountText, termMonths, branchId }: OpenAccountValues) {
    const amount = parseAmount(amountText, language);
    if (!source || !amount) return;
    try {
      const body = { fromAccountId: source.id, amount, termMonths, branchId };
      const draft = await getData(api.POST("/participations/drafts", { body }));
      primeQuery("/participations/{id}", { path: { id: draft.id } }, draft);
      navigation.navigate("ParticipationReview", { draftId: draft.id });
    } catch (error) {
      if (getErrorField(error) !== "amount") throw error;
      form.setError("amount", { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  const submission = useAction(
    async (values: OpenAccountValues) => {
      if (values.type === "participation") return createDraft(values);
      navigation.navigate("OpenAccountReview", { currency, branchId: values.branchId });
    },
    { changesData: false },
  );
  return { form, type, accounts, sources, source, submission };
}

/** Returns the branch ID of the customer's first listed account. */
function useHomeBranchId(): string | null | undefined {
  const id = useAccounts().data?.[0]?.id;
  return useApiQuery("/accounts/{id}", id ? { path: { id } } : null).data?.branchId;
}
