import { defineConfig } from "@playwright/test";

import {
  API_PORT,
  API_URL,
  CALL_PORT,
  findChromium,
  LAN_HOST,
  PREVIEW_PORT,
  SERVER_LOG_PATH,
} from "./e2e/support/environment";

const PYTHON = "poetry -C server run python";
const STARTUP_TIMEOUT_MILLISECONDS = 600_000;

export default defineConfig({
  testDir: "e2e",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: Number(process.env.VIEWPORT_WIDTH ?? 390), height: 844 },
    locale: "tr-TR",
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--use-fake-device-for-media-stream",
        "--use-fake-ui-for-media-stream",
        "--disable-features=WebRtcHideLocalIpsWithMdns",
        `--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`,
      ],
    },
  },
  projects: [
    { name: "flows", testMatch: /(?<!\.clock)\.spec\.ts$/ },
    // These move the server's clock, which ends every session, so they run alone and last.
    { name: "clock", testMatch: "*.clock.spec.ts", workers: 1, dependencies: ["flows"] },
    { name: "secrets", testMatch: "secrets.audit.ts", dependencies: ["clock"] },
    {
      name: "gallery",
      testMatch: "*.gallery.ts",
      timeout: 600_000,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2) },
    },
    { name: "benchmark", testMatch: "*.benchmark.ts", timeout: 600_000, workers: 1 },
  ],
  webServer: [
    {
      command: `${PYTHON} -m dev --port ${API_PORT} --call-port ${CALL_PORT} --database-suffix _e2e --reset --audit-log ${SERVER_LOG_PATH}`,
      url: `${API_URL}/ready`,
      timeout: STARTUP_TIMEOUT_MILLISECONDS,
    },
    {
      command: `npm run --silent build:preview && ${PYTHON} -m http.server ${PREVIEW_PORT} --bind 127.0.0.1 --directory ../dev/.cache/preview 2>/dev/null`,
      port: PREVIEW_PORT,
      timeout: STARTUP_TIMEOUT_MILLISECONDS,
    },
  ],
});
