import { StackActions, usePreventRemove } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { NetworkError } from "@/lib/api/errors";
import { useRefreshCustomerData } from "@/lib/api/refresh";
import { getServerTime } from "@/lib/api/serverClock";
import { useUserId } from "@/lib/api/useApiQuery";
import { useErrorReporter } from "@/lib/api/useErrorReporter";
import { playResultHaptic } from "@/lib/haptics";
import { navigationRef, useBackInterceptor } from "@/lib/navigation";
import { getIsOffline, useNetworkStore } from "@/lib/network";
import { useApi } from "@/lib/services";

import {
  fetchOutcome,
  getNotExecutedError,
  isDefinitiveClientError,
  OUTCOME_POLL_MILLISECONDS,
} from "./outcome";
import {
  type ActionSubject,
  type PendingAction,
  removePendingAction,
  savePendingAction,
  activeIdempotencyKeys,
} from "./pendingActions";

export type IdempotencyHeader = { "Idempotency-Key": string };

interface MoneyActionOptions<Input, Result> {
  subject: ActionSubject;
  send: (header: IdempotencyHeader, input: Input) => Promise<Result>;
  /** Also called with the stored response when the original one was lost. */
  onSuccess: (result: Result) => void;
}

export interface MoneyAction<Input = void> {
  status: "idle" | "submitting" | "unknown" | "checking" | "succeeded";
  error: unknown;
  submit: (input: Input) => Promise<void>;
  checkOutcome: () => Promise<void>;
  /** Clears `error`. Call it when the user edits the input that caused the error. */
  clearError: () => void;
}

/** A request that was sent and whose outcome is not known yet. */
interface Attempt {
  action: PendingAction;
  error?: unknown;
}

type State<Result> =
  | { status: "succeeded"; result: Result; error?: undefined }
  | { status: Exclude<MoneyAction["status"], "succeeded">; error?: unknown };

/**
 * Sends a non-repeatable request with an idempotency key. After an ambiguous error it polls
 * `/outcomes`, and reports a failure only if the server confirms that nothing was executed.
 */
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
  // These are refs, because the second tap of a double tap arrives before the next render.
  const isBusy = useRef(false);
  const attempt = useRef<Attempt>(undefined);
  const isMounted = useRef(true);

  async function finishAttempt(finalState: State<Result>) {
    const action = attempt.current?.action;
    attempt.current = undefined;
    if (action) {
      await removePendingAction(action);
      activeIdempotencyKeys.delete(action.idempotencyKey);
    }
    playResultHaptic(finalState.status === "succeeded" ? "success" : "error");
    setState(finalState);
  }

  async function handleSuccess(result: Result) {
    refreshCustomerData();
    // After an unmount the action stays stored, and `usePendingActionRecovery` shows the result.
    if (isMounted.current) await finishAttempt({ status: "succeeded", result });
  }

  async function handleFailure(error: unknown) {
    if (isMounted.current) await finishAttempt({ status: "idle", error });
  }

  async function resolveOutcome({ action, error }: Attempt) {
    const outcome = await fetchOutcome(api, action);
    if (outcome?.status === "executed") await handleSuccess(outcome.response as Result);
    else if (outcome?.status === "not_executed") await handleFailure(getNotExecutedError(error));
    else setState({ status: "unknown" });
  }

  async function sendAction(input: Input) {
    // The previous attempt's outcome is still unknown.
    if (attempt.current || !userId) return;
    if (getIsOffline(useNetworkStore.getState())) return handleFailure(new NetworkError("Offline"));
    const action = { userId, idempotencyKey: randomUUID(), subject, sentAt: getServerTime() };
    attempt.current = { action };
    activeIdempotencyKeys.add(action.idempotencyKey);
    setState({ status: "submitting" });
    try {
      await savePendingAction(action);
      await handleSuccess(await send({ "Idempotency-Key": action.idempotencyKey }, input));
    } catch (error) {
      reportError(error);
      if (isDefinitiveClientError(error)) return handleFailure(error);
      attempt.current = { action, error };
      await resolveOutcome(attempt.current);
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
  // While the outcome is unknown, going back pops to the tabs. The previous screen is the filled
  // form, from which the user could pay a second time.
  useBackInterceptor(isOutcomeUnknown(state), () =>
    navigationRef.dispatch(StackActions.popToTop()),
  );

  const notifySuccess = useEffectEvent(onSuccess);
  useEffect(() => {
    // `onSuccess` runs in an effect, because `usePreventRemove` blocks navigation until this
    // render.
    if (state.status === "succeeded") notifySuccess(state.result);
  }, [state]);

  const pollOutcome = useEffectEvent(checkOutcome);
  useEffect(() => {
    if (state.status !== "unknown") return;
    const timer = setInterval(() => void pollOutcome(), OUTCOME_POLL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [state.status]);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      if (attempt.current) activeIdempotencyKeys.delete(attempt.current.action.idempotencyKey);
    };
  }, []);

  return {
    status: state.status,
    error: state.error,
    submit: (input) => runExclusively(() => sendAction(input)),
    checkOutcome,
    clearError: () => setState((current) => (current.error ? { status: "idle" } : current)),
  };
}

export function isOutcomeUnknown(action: Pick<MoneyAction, "status">): boolean {
  return action.status === "unknown" || action.status === "checking";
}
