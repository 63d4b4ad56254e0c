import type { GetParameters, GetPath, GetResponse } from "@/lib/api/types";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import { type Destination, showResult } from "@/lib/navigation";

import { type IdempotencyHeader, type MoneyAction, useMoneyAction } from "./useMoneyAction";

/** A `useMoneyAction` that caches its response as `subject` and opens `subject.resultScreen`. */
export function useSubjectAction<Path extends GetPath, Input = void>(
  subject: { path: Path; id: string; resultScreen: Destination },
  send: (header: IdempotencyHeader, input: Input) => Promise<GetResponse<Path>>,
): MoneyAction<Input> {
  const primeQuery = usePrimeQuery();
  return useMoneyAction({
    subject,
    send,
    onSuccess: (record) => {
      const params = { path: { id: subject.id } } as GetParameters<Path>;
      primeQuery<Path>(subject.path, params, record);
      showResult(subject.resultScreen);
    },
  });
}
