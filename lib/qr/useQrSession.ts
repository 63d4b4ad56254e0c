import type { Schemas } from "@/lib/api/types";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useConfiguration } from "@/lib/api/useConfiguration";
import type { IdempotencyHeader } from "@/lib/moneyActions/useMoneyAction";
import { useSubjectAction } from "@/lib/moneyActions/useSubjectAction";
import { Decimal } from "@/utils/money";

export type QrSession = Schemas["QrSessionResponse"];
export type AtmOrder = Schemas["AtmConfirmationRequest"];

const POLL_MILLISECONDS = 1000;

export function isAwaitingTill(session: QrSession | undefined): boolean {
  return (
    session?.kind === "merchant" && session.status === "completed" && session.isAccepted === false
  );
}

export function isAwaitingTerminal(session: QrSession | undefined): boolean {
  return session?.status === "confirmed" || isAwaitingTill(session);
}

function getPollInterval(session: QrSession | undefined): number {
  return isAwaitingTerminal(session) ? POLL_MILLISECONDS : 0;
}

/** Polls while the session waits for its ATM or till. */
export function useQrSession(sessionId: string) {
  return useApiQuery(
    "/qr/sessions/{id}",
    { path: { id: sessionId } },
    { refreshInterval: getPollInterval, dedupingInterval: POLL_MILLISECONDS / 2 },
  );
}

/** Returns a predicate: whether paying or withdrawing `amount` needs `QrCodeStep`. */
export function useNeedsConfirmation(): (amount: string) => boolean {
  const { qrConfirmationThreshold } = useConfiguration();
  return (amount) => new Decimal(amount).greaterThan(qrConfirmationThreshold);
}

/** Returns the money action that confirms a session and then opens QrResult. */
export function useQrConfirmation<Input>(
  sessionId: string,
  send: (
    params: { header: IdempotencyHeader; path: { id: string } },
    input: Input,
  ) => Promise<QrSession>,
) {
  const path = { id: sessionId };
  return useSubjectAction(
    {
      path: "/qr/sessions/{id}",
      id: sessionId,
      resultScreen: { name: "QrResult", params: { sessionId } },
    },
    (header, input: Input) => send({ header, path }, input),
  );
}
