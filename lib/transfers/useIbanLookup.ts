import useSWRImmutable from "swr/immutable";

import { getData } from "@/lib/api/client";
import { useApi } from "@/lib/services";
import { normalizeIban, validateIban } from "@/utils/iban";

/**
 * Fetches a valid IBAN's bank and masked holder. Lookups are rate-limited, so the result is never
 * revalidated.
 */
export function useIbanLookup(text: string) {
  const api = useApi();
  const { data, error } = useSWRImmutable(
    validateIban(text) ? (["/recipients/iban-lookup", normalizeIban(text)] as const) : null,
    ([path, iban]) => getData(api.POST(path, { body: { iban } })),
  );
  return { lookup: data, error: error as unknown };
}
