let offsetMilliseconds = 0;

export function synchronizeServerClock(serverTime: number): void {
  offsetMilliseconds = serverTime - Date.now();
}

/** Returns the server's time in epoch milliseconds, however the phone's clock is set. */
export function getServerTime(): number {
  return Date.now() + offsetMilliseconds;
}
