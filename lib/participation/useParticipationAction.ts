import type { Schemas } from "@/lib/api/types";
import type { IdempotencyHeader, MoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { useSubjectAction } from "@/lib/moneyActions/useSubjectAction";

type Participation = Schemas["ParticipationResponse"];

/** Wraps `useSubjectAction` for opening or withdrawing a participation account. */
export function useParticipationAction<Input = void>(
  id: string,
  send: (header: IdempotencyHeader, input: Input) => Promise<Participation>,
): MoneyAction<Input> {
  return useSubjectAction(
    {
      path: "/participations/{id}",
      id,
      resultScreen: { name: "ParticipationResult", params: { participationId: id } },
    },
    send,
  );
}
