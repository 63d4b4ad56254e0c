import { useEffect, useMemo, useState } from "react";

import { getData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useApi } from "@/lib/services";

const DEBOUNCE_MILLISECONDS = 350;

export type Quote = Schemas["QuoteResponse"];

interface QuoteState {
  quote: Quote | undefined;
  error: unknown;
  isLoading: boolean;
  refresh: () => void;
}

/**
 * Returns the quote for the current `request`, never for an earlier one. A null `request` sends
 * nothing. It bypasses SWR, because revalidation could change the price just before the user
 * confirms it.
 */
export function useQuote(request: Schemas["QuoteRequest"] | null): QuoteState {
  const api = useApi();
  const [refreshCount, setRefreshCount] = useState(0);
  const json = request && JSON.stringify(request);
  const attempt = useMemo(() => (json ? { json, refreshCount } : null), [json, refreshCount]);
  const [result, setResult] = useState<{ attempt: object; quote?: Quote; error?: unknown }>();

  useEffect(() => {
    if (!attempt) return;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const outcome = await getData(api.POST("/quotes", { body: JSON.parse(attempt.json) })).then(
        (quote) => ({ quote }),
        (error: unknown) => ({ error }),
      );
      if (isCurrent) setResult({ attempt, ...outcome });
    }, DEBOUNCE_MILLISECONDS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [api, attempt]);

  const current = result?.attempt === attempt ? result : undefined;
  return {
    quote: current?.quote,
    error: current?.error,
    isLoading: attempt !== null && current === undefined,
    refresh: () => setRefreshCount((count) => count + 1),
  };
}
