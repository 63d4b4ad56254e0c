let offsetMilliseconds = 0;

export function synchronizeServerClock(serverTime: number): void {
  offsetMilliseconds = serverTime - Date.now();
}

/** Returns the server's time in epoch milliseconds, independent of the device clock's offset. */
export function getServerTime(): number {
  return Date.now() + offsetMilliseconds;
}
