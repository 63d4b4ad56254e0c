import type { GetResponse } from "@/lib/api/types";
import { useApiQuery } from "@/lib/api/useApiQuery";

export type Transfer = GetResponse<"/transfers/{id}">;

export function useTransfer(id: string) {
  return useApiQuery("/transfers/{id}", { path: { id } });
}
