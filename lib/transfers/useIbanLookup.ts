import useSWRImmutable from "swr/immutable";

import { getData } from "@/lib/api/client";
import { useApi } from "@/lib/services";
import { normalizeIban, validateIban } from "@/utils/iban";

/** The bank and masked holder of a complete IBAN. Look-ups are rate-limited, so none repeats. */
export function useIbanLookup(text: string) {
  const api = useApi();
  const { data, error } = useSWRImmutable(
    validateIban(text) ? (["/recipients/iban-lookup", normalizeIban(text)] as const) : null,
    ([path, iban]) => getData(api.POST(path, { body: { iban } })),
  );
  return { lookup: data, error: error as unknown };
}
