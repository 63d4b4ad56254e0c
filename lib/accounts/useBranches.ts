import { useApiQuery } from "@/lib/api/useApiQuery";

export function useBranches() {
  const query = useApiQuery("/branches", {});
  return { ...query, data: query.data?.items };
}
