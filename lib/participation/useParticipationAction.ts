import type { Schemas } from "@/lib/api/types";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import { type MoneyAction, useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { showResult } from "@/lib/navigation";

type Participation = Schemas["ParticipationResponse"];

/** A money action that takes a participation out of `currentStatus`, and then shows the result. */
export function useParticipationAction<Input = void>(
  id: string,
  currentStatus: Participation["status"],
  send: (header: { "Idempotency-Key": string }, input: Input) => Promise<Participation>,
): MoneyAction<Input> {
  const primeQuery = usePrimeQuery();
  const path = "/participations/{id}";
  const resultScreen = { name: "ParticipationResult", params: { participationId: id } } as const;
  return useMoneyAction({
    subject: { path, id, unexecutedStatuses: [currentStatus], resultScreen },
    send,
    onSuccess: (participation) => {
      primeQuery(path, { path: { id } }, participation);
      showResult(resultScreen);
    },
  });
}
