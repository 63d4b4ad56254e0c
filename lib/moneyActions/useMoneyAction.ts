import { usePreventRemove } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { isRefusal, NetworkError, NotExecutedError } from "@/lib/api/errors";
import { useRefreshCustomerData } from "@/lib/api/refresh";
import { getServerTime } from "@/lib/api/serverClock";
import { useUserId } from "@/lib/api/useApiQuery";
import { useErrorReporter } from "@/lib/api/useErrorReporter";
import { playResultHaptic } from "@/lib/haptics";
import { getIsOffline, useNetworkStore } from "@/lib/network";
import { useApi } from "@/lib/services";

import { fetchOutcome, OUTCOME_POLL_MILLISECONDS } from "./outcome";
import {
  type ActionSubject,
  type PendingAction,
  removePendingAction,
  savePendingAction,
  watchedSubjectIds,
} from "./pendingActions";

export type IdempotencyHeader = { "Idempotency-Key": string };

interface MoneyActionOptions<Input, Result> {
  /** Without a subject, an unknown outcome is resolved by repeating the request under its key. */
  subject?: ActionSubject;
  send: (header: IdempotencyHeader, input: Input) => Promise<Result>;
  /** `result` is undefined when the response was lost and the subject showed the outcome. */
  onSuccess: (result: Result | undefined) => void;
}

export interface MoneyAction<Input = void> {
  status: "idle" | "submitting" | "unknown" | "checking" | "succeeded";
  error: unknown;
  submit: (input: Input) => Promise<void>;
  checkOutcome: () => Promise<void>;
}

/** A request that has been sent, until its outcome is known. */
interface Attempt<Result> {
  sendRequest: () => Promise<Result>;
  pendingAction: PendingAction | undefined;
}

type State<Result> = { status: MoneyAction["status"]; error?: unknown; result?: Result };

/** The only way the app moves money: exactly once, and never reported as failed on a guess. */
export function useMoneyAction<Result, Input = void>({
  subject,
  send,
  onSuccess,
}: MoneyActionOptions<Input, Result>): MoneyAction<Input> {
  const api = useApi();
  const userId = useUserId();
  const refreshCustomerData = useRefreshCustomerData();
  const reportError = useErrorReporter();
  const [state, setState] = useState<State<Result>>({ status: "idle" });
  // Refs, because the second tap of a double tap arrives before the next render.
  const isBusy = useRef(false);
  const attempt = useRef<Attempt<Result>>(undefined);

  async function finishAttempt(finalState: State<Result>) {
    const pendingAction = attempt.current?.pendingAction;
    attempt.current = undefined;
    if (pendingAction) await removePendingAction(pendingAction.subject);
    playResultHaptic(finalState.status === "succeeded" ? "success" : "error");
    setState(finalState);
  }

  function succeed(result: Result | undefined) {
    refreshCustomerData();
    return finishAttempt({ status: "succeeded", result });
  }

  const fail = (error: unknown) => finishAttempt({ status: "idle", error });

  async function resolveOutcome({ pendingAction, sendRequest }: Attempt<Result>) {
    if (!pendingAction) {
      return sendRequest().then(succeed, (error: unknown) =>
        isRefusal(error) ? fail(error) : setState({ status: "unknown" }),
      );
    }
    const outcome = await fetchOutcome(api, pendingAction);
    if (outcome === "executed") await succeed(undefined);
    else if (outcome === "not_executed") await fail(new NotExecutedError("The request was lost"));
    else setState({ status: "unknown" });
  }

  async function sendAction(input: Input) {
    // The previous attempt's outcome is still unknown.
    if (attempt.current) return;
    if (getIsOffline(useNetworkStore.getState())) return fail(new NetworkError("Offline"));
    const idempotencyKey = randomUUID();
    const sendRequest = () => send({ "Idempotency-Key": idempotencyKey }, input);
    const pendingAction =
      subject && userId ? { userId, idempotencyKey, subject, sentAt: getServerTime() } : undefined;
    attempt.current = { sendRequest, pendingAction };
    setState({ status: "submitting" });
    try {
      if (pendingAction) await savePendingAction(pendingAction);
      await succeed(await sendRequest());
    } catch (error) {
      reportError(error);
      await (isRefusal(error) ? fail(error) : resolveOutcome({ sendRequest, pendingAction }));
    }
  }

  async function runExclusively(task: () => Promise<void>) {
    if (isBusy.current) return;
    isBusy.current = true;
    await task().finally(() => (isBusy.current = false));
  }

  const checkOutcome = () =>
    runExclusively(async () => {
      if (!attempt.current) return;
      setState({ status: "checking" });
      await resolveOutcome(attempt.current);
    });

  usePreventRemove(state.status === "submitting", () => undefined);

  const notifySuccess = useEffectEvent(onSuccess);
  useEffect(() => {
    // After the render, when leaving the screen is allowed again.
    if (state.status === "succeeded") notifySuccess(state.result);
  }, [state]);

  const pollOutcome = useEffectEvent(checkOutcome);
  useEffect(() => {
    if (state.status !== "unknown") return;
    const timer = setInterval(() => void pollOutcome(), OUTCOME_POLL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [state.status]);

  const subjectId = subject?.id;
  useEffect(() => {
    if (subjectId === undefined) return;
    watchedSubjectIds.add(subjectId);
    return () => void watchedSubjectIds.delete(subjectId);
  }, [subjectId]);

  return {
    status: state.status,
    error: state.error,
    submit: (input) => runExclusively(() => sendAction(input)),
    checkOutcome,
  };
}

export function isOutcomeUnknown(action: Pick<MoneyAction, "status">): boolean {
  return action.status === "unknown" || action.status === "checking";
}
