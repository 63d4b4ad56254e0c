import type { Schemas } from "@/lib/api/types";
import { useApiQuery, usePrimeQuery } from "@/lib/api/useApiQuery";
import { useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { showResult } from "@/lib/navigation";

export type QrSession = Schemas["QrSessionResponse"];
export type AtmOrder = Schemas["AtmConfirmationRequest"];

const POLL_MILLISECONDS = 1000;

function getPollInterval(session: QrSession | undefined): number {
  return session?.status === "confirmed" ? POLL_MILLISECONDS : 0;
}

/** Polls while the session waits for its ATM. */
export function useQrSession(sessionId: string) {
  return useApiQuery(
    "/qr/sessions/{id}",
    { path: { id: sessionId } },
    { refreshInterval: getPollInterval, dedupingInterval: POLL_MILLISECONDS / 2 },
  );
}

/** The money action that confirms a session and then shows its result. */
export function useQrConfirmation<Input>(
  sessionId: string,
  send: (
    params: { header: { "Idempotency-Key": string }; path: { id: string } },
    input: Input,
  ) => Promise<QrSession>,
) {
  const primeQuery = usePrimeQuery();
  const path = { id: sessionId };
  const resultScreen = { name: "QrResult", params: { sessionId } } as const;
  return useMoneyAction({
    subject: {
      path: "/qr/sessions/{id}",
      id: sessionId,
      unexecutedStatuses: ["scanned", "expired"],
      resultScreen,
    },
    send: (header, input: Input) => send({ header, path }, input),
    onSuccess: (session) => {
      primeQuery("/qr/sessions/{id}", { path }, session);
      showResult(resultScreen);
    },
  });
}
