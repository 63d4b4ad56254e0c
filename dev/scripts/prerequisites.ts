// Exits with a one-line message that names the first missing prerequisite.
import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

if (spawnSync("poetry", ["--version"]).error) {
  exitWithMessage("Poetry is not on PATH; install it, then run `poetry -C server install`.");
}
if (!existsSync("server/.venv")) {
  exitWithMessage("The server's packages are missing; run `poetry -C server install`.");
}
const databaseCheck = spawnSync(
  "poetry",
  ["-C", "server", "run", "python", "-m", "dev.databases"],
  { stdio: "inherit" },
);
process.exit(databaseCheck.status ?? 1);
