import { existsSync } from "node:fs";
import path from "node:path";

export const API_PORT = Number(process.env.E2E_PORT ?? 8200);
export const PREVIEW_PORT = API_PORT + 2;
export const CALL_PORT = API_PORT + 3;
// Chromium resolves this name to loopback, but treats it as a network address, as a phone would.
export const LAN_HOST = "lan.test";
export const API_URL = `http://127.0.0.1:${API_PORT}`;
// Relative to server/, where Poetry runs its commands.
export const SERVER_LOG_PATH = ".cache/e2e.log";

export function findChromium(): string {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory: string) =>
      ["chromium", "chromium-browser"].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error("Chromium was not found on PATH; install it or set CHROMIUM_PATH.");
  return executablePath;
}
