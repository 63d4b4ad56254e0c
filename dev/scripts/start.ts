// Starts the server and Expo. With --lan, a phone on the same network can reach both.
import concurrently from "concurrently";

const isLan = process.argv.includes("--lan");
const apiPort = process.env.PORT ?? "8000";
const previewPort = process.env.PREVIEW_PORT ?? "8081";
const callPort = process.env.CALL_PORT ?? "8443";

console.log(`App preview    http://localhost:${previewPort}`);
console.log("Test logins    dev/README.md");
if (isLan)
  console.log(`Video call     HTTPS port ${callPort}; accept its certificate on the phone`);

const { result } = concurrently(
  [
    {
      command: "poetry -C server run python -m dev",
      env: isLan ? { API_HOST: "0.0.0.0", CALL_PORT: callPort } : { API_HOST: "127.0.0.1" },
    },
    {
      command: `expo start --port ${previewPort} ${isLan ? "--lan" : "--localhost"} --dev-client`,
      cwd: "dev",
      env: {
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
        EXPO_PUBLIC_API_PORT: apiPort,
      },
    },
  ],
  { raw: true, killOthersOn: ["failure", "success"] },
);
result.catch(() => process.exit(1));
