import { useRef, useState } from "react";

import { useRefreshCustomerData } from "./refresh";
import { useErrorReporter } from "./useErrorReporter";

export interface Action<Arguments extends unknown[]> {
  /** Never rejects: a failure appears in `error`. */
  run: (...args: Arguments) => Promise<void>;
  isRunning: boolean;
  error: unknown;
  clearError: () => void;
}

/**
 * Runs a mutation that moves no money, ignores calls while it runs, and then revalidates the
 * queries.
 */
export function useAction<Arguments extends unknown[]>(
  perform: (...args: Arguments) => Promise<unknown>,
  { changesData = true } = {},
): Action<Arguments> {
  const refreshCustomerData = useRefreshCustomerData();
  const reportError = useErrorReporter();
  const [state, setState] = useState<{ isRunning: boolean; error?: unknown }>({ isRunning: false });
  const isStarted = useRef(false);

  async function run(...args: Arguments) {
    if (isStarted.current) return;
    isStarted.current = true;
    setState({ isRunning: true });
    try {
      await perform(...args);
      if (changesData) refreshCustomerData();
      setState({ isRunning: false });
    } catch (error) {
      reportError(error);
      setState({ isRunning: false, error });
    }
    isStarted.current = false;
  }

  const clearError = () => setState(({ isRunning }) => ({ isRunning }));
  return { run, isRunning: state.isRunning, error: state.error, clearError };
}
