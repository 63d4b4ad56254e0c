// Starts the server and Expo. With --lan, a phone on the same network can reach both.
import concurrently from "concurrently";

const isLan = process.argv.includes("--lan");
const apiPort = process.env.PORT ?? "8000";
const previewPort = process.env.PREVIEW_PORT ?? "8081";

console.log(`App preview    http://localhost:${previewPort}`);
console.log("Test logins    dev/README.md");
if (isLan) console.log("Video call     Unavailable over plain HTTP; see docs/development.md");

const { result } = concurrently(
  [
    {
      command: "poetry -C server run python -m dev",
      env: { PORT: apiPort, API_HOST: isLan ? "0.0.0.0" : "127.0.0.1" },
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
