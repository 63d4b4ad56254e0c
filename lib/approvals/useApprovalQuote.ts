import { useEffect, useEffectEvent, useState } from "react";

import { getData } from "@/lib/api/client";
import { useAction } from "@/lib/api/useAction";
import type { Quote } from "@/lib/markets/useQuote";
import { useApi } from "@/lib/services";

/** Requests a quote for a pending trade on mount, and again only on `quoting.run`. */
export function useApprovalQuote(approvalId: string) {
  const api = useApi();
  const [quote, setQuote] = useState<Quote>();
  const quoting = useAction(
    async () => {
      const params = { path: { id: approvalId } };
      setQuote(await getData(api.POST("/approvals/{id}/quote", { params })));
    },
    { changesData: false },
  );

  const requestFirstQuote = useEffectEvent(() => void quoting.run());
  useEffect(() => requestFirstQuote(), []);

  return { quote, quoting };
}
