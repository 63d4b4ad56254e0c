import useSWR from "swr";
import { useDebounce } from "use-debounce";

import { getData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useApi } from "@/lib/services";

const DEBOUNCE_MILLISECONDS = 300;

/** The server's type, fee and shortfall for the form as it stands. Null asks nothing. */
export function useTransferPreview(request: Schemas["TransferPreviewRequest"] | null) {
  const api = useApi();
  const currentJson = request && JSON.stringify(request);
  const [json] = useDebounce(currentJson, DEBOUNCE_MILLISECONDS);
  const { data, error } = useSWR<Schemas["TransferPreviewResponse"]>(
    json ? (["/transfers/preview", json] as const) : null,
    () => getData(api.POST("/transfers/preview", { body: JSON.parse(String(json)) })),
    { keepPreviousData: true },
  );
  return request ? { preview: error ? undefined : data, error } : {};
}
