import useSWR from "swr";
import { useDebounce } from "use-debounce";

import { getData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useApi } from "@/lib/services";

const DEBOUNCE_MILLISECONDS = 300;

export type TransferType = Schemas["TransferType"];
export type TransferPreview = Schemas["TransferPreviewResponse"];
type PreviewRequest = Schemas["TransferPreviewRequest"];

/**
 * The server's type, fee and shortfall for the form as it stands. Null asks nothing.
 * `type` is the user's `preferredType` while the recipient and amount allow it, and otherwise null.
 */
export function useTransferPreview(
  request: PreviewRequest | null,
  preferredType: TransferType | null,
) {
  const suggestion = useDebouncedPreview(request);
  const alternatives = suggestion.preview?.availableTypes.slice(1) ?? [];
  const type = alternatives.find((alternative) => alternative === preferredType) ?? null;
  const choice = useDebouncedPreview(request && type && { ...request, type });
  return { type, preview: choice.preview ?? suggestion.preview, error: suggestion.error };
}

function useDebouncedPreview(request: PreviewRequest | null) {
  const api = useApi();
  const currentJson = request && JSON.stringify(request);
  const [json] = useDebounce(currentJson, DEBOUNCE_MILLISECONDS);
  const { data, error, isLoading } = useSWR(
    json ? (["/transfers/preview", json] as const) : null,
    ([path, body]) => getData(api.POST(path, { body: JSON.parse(body) })),
    { keepPreviousData: true },
  );
  if (!request) return {};
  // The previous type stays while the next answer loads, but not a complaint about the old amount.
  if (isLoading || json !== currentJson) return { preview: data && { ...data, shortfall: null } };
  return { preview: error ? undefined : data, error: error as unknown };
}
