import { spawn } from "node:child_process";
import { once } from "node:events";

import { AppDriver, expect, test as appTest } from "./app";
import { API_PORT } from "./environment";
import { readLatestCode } from "./staff";

const PORT = API_PORT + 4;
const STARTUP_TIMEOUT_MILLISECONDS = 120_000;
export const EMPTY_BANK_URL = `http://127.0.0.1:${PORT}`;

class EmptyBankDriver extends AppDriver {
  override async open(): Promise<void> {
    await this.page.goto(`/?automation&apiPort=${PORT}`);
  }

  override async enterCode(phone: string): Promise<void> {
    const input = this.getField("Onay kodu");
    await input.waitFor();
    await input.fill(await readLatestCode(EMPTY_BANK_URL, phone));
  }
}

async function checkReadiness(): Promise<boolean> {
  const response = await fetch(`${EMPTY_BANK_URL}/ready`).catch(() => undefined);
  return response?.ok ?? false;
}

/** Connects `app` to a second server, whose database is migrated but not seeded. */
export const test = appTest.extend({
  app: async ({ app }, use) => {
    const command = `-C server run python -m dev --port ${PORT} --database-suffix _e2e_empty --reset --no-seed`;
    const server = spawn("poetry", command.split(" "), { stdio: ["ignore", "ignore", "inherit"] });
    const exit = once(server, "exit");
    try {
      await expect.poll(checkReadiness, { timeout: STARTUP_TIMEOUT_MILLISECONDS }).toBe(true);
      await use(new EmptyBankDriver(app.page));
    } finally {
      server.kill();
      await exit;
    }
  },
});
