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

import {
  type ActionSubject,
  isSubjectExecuted,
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
  const idempotencyKey = useRef<string>(undefined);
  const repeatRequest = useRef<() => Promise<Result>>(undefined);

  async function succeed(result: Result | undefined) {
    idempotencyKey.current = undefined;
    if (subject) await removePendingAction(subject);
    refreshCustomerData();
    playResultHaptic("success");
    setState({ status: "succeeded", result });
  }

  function fail(error: unknown) {
    playResultHaptic("error");
    setState({ status: "idle", error });
  }

  /** `error` is what to show if the action turns out not to have been executed. */
  async function resolveOutcome(error: unknown) {
    try {
      if (!subject) return await succeed(await repeatRequest.current?.());
      if (await isSubjectExecuted(api, subject)) return await succeed(undefined);
      fail(error);
    } catch (checkError) {
      if (!subject && isRefusal(checkError)) fail(checkError);
      else setState({ status: "unknown" });
    }
  }

  async function sendAction(input: Input) {
    if (getIsOffline(useNetworkStore.getState())) return fail(new NetworkError("Offline"));
    const wasSentBefore = idempotencyKey.current !== undefined;
    const key = (idempotencyKey.current ??= randomUUID());
    repeatRequest.current = () => send({ "Idempotency-Key": key }, input);
    setState({ status: "submitting" });
    try {
      if (subject && userId) {
        await savePendingAction({ userId, idempotencyKey: key, subject, sentAt: getServerTime() });
      }
      await succeed(await repeatRequest.current());
    } catch (error) {
      reportError(error);
      if (!isRefusal(error)) return resolveOutcome(new NotExecutedError("The request was lost"));
      // An earlier attempt may have arrived late and be the cause of this refusal.
      if (subject && wasSentBefore) return resolveOutcome(error);
      idempotencyKey.current = undefined;
      if (subject) await removePendingAction(subject);
      fail(error);
    }
  }

  async function runExclusively(task: () => Promise<void>) {
    if (isBusy.current) return;
    isBusy.current = true;
    await task().finally(() => (isBusy.current = false));
  }

  const checkOutcome = () =>
    runExclusively(() => {
      setState({ status: "checking" });
      return resolveOutcome(new NotExecutedError("The request was lost"));
    });

  usePreventRemove(state.status === "submitting", () => undefined);

  const notifySuccess = useEffectEvent(onSuccess);
  useEffect(() => {
    // After the render, when leaving the screen is allowed again.
    if (state.status === "succeeded") notifySuccess(state.result);
  }, [state]);

  const checkAfterReconnect = useEffectEvent(checkOutcome);
  useEffect(() => {
    if (state.status !== "unknown") return;
    return useNetworkStore.subscribe((network, previous) => {
      if (getIsOffline(previous) && !getIsOffline(network)) void checkAfterReconnect();
    });
  }, [state.status]);

  const subjectId = subject?.id;
  useEffect(() => {
    idempotencyKey.current = undefined;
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
