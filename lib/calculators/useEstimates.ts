import useSWR from "swr";
import { useDebounce } from "use-debounce";

import type { GetParameters, GetResponse, Schemas } from "@/lib/api/types";
import { fetchPath, type Query } from "@/lib/api/useApiQuery";
import { useApi } from "@/lib/services";

type EstimatePath = "/calculators/financing" | "/calculators/profit-share";
type EstimateInput<Path extends EstimatePath> =
  GetParameters<Path> extends { query: infer Input } ? Input : never;

export type FinancingEstimate = Schemas["FinancingEstimateResponse"];

export interface Estimate<Data> extends Query<Data> {
  /** False while `data` is the result for a previous input. */
  isCurrent: boolean;
}

const DEBOUNCE_MILLISECONDS = 250;

/** Keeps the previous result while the next one loads, so that typing causes no flicker. */
function useEstimate<Path extends EstimatePath>(
  path: Path,
  input: EstimateInput<Path> | null,
): Estimate<GetResponse<Path>> {
  const api = useApi();
  const currentJson = input === null ? null : JSON.stringify(input);
  const [json] = useDebounce(currentJson, DEBOUNCE_MILLISECONDS);
  const { data, error, mutate } = useSWR(
    json && ([path, json] as const),
    async ([, inputJson]: readonly [Path, string]) => ({
      inputJson,
      result: await fetchPath<GetResponse<Path>>(api, path, { query: JSON.parse(inputJson) }),
    }),
    { keepPreviousData: true },
  );
  const isCurrent = data?.inputJson === currentJson;
  const hasFailed = input !== null && !isCurrent && error !== undefined;
  return {
    data: input === null || hasFailed ? undefined : data?.result,
    error: hasFailed ? error : undefined,
    isCurrent,
    updatedAt: undefined,
    refresh: () => mutate(),
  };
}

export function useFinancingEstimate(input: EstimateInput<"/calculators/financing"> | null) {
  return useEstimate("/calculators/financing", input);
}

/** Returns the published rate from a sample estimate. The rate is equal for any amount and term. */
export function usePublishedProfitRate(
  product: Schemas["FinancingProduct"],
  isCommercial: boolean,
): string | undefined {
  const estimate = useFinancingEstimate({
    product,
    amount: "100000.00",
    termMonths: 12,
    isCommercial,
  });
  return estimate.data?.publishedProfitRate;
}

export function useProfitShareEstimate(input: EstimateInput<"/calculators/profit-share"> | null) {
  return useEstimate("/calculators/profit-share", input);
}
