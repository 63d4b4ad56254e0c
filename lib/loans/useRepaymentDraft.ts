import { useEffect, useEffectEvent, useState } from "react";

import { getData } from "@/lib/api/client";
import { useAction } from "@/lib/api/useAction";
import type { Query } from "@/lib/api/useApiQuery";
import { useApi } from "@/lib/services";

import type { Repayment } from "./queries";

export type RepaymentRequest = Pick<Repayment, "loanId" | "accountId" | "installmentCount"> & {
  isWithdrawal?: boolean;
};

/**
 * Creates a draft on mount. The draft is not cached, because the same `body` refers to different
 * installments after a payment.
 */
export function useRepaymentDraft(body: RepaymentRequest): Query<Repayment> {
  const api = useApi();
  const [draft, setDraft] = useState<Repayment>();
  const creation = useAction(
    async () => {
      setDraft(undefined);
      setDraft(await getData(api.POST("/loan-repayments/drafts", { body })));
    },
    { changesData: false },
  );

  const createDraft = useEffectEvent(creation.run);
  useEffect(() => void createDraft(), [body]);

  return { data: draft, error: creation.error, updatedAt: undefined, refresh: creation.run };
}
