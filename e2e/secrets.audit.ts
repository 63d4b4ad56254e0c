import { execFileSync } from "node:child_process";

import { expect, test } from "@playwright/test";

import { SERVER_LOG_PATH } from "./support/environment";

const FIELD_NAMES = ["caseToken", "nationalId", "otpCode", "password", "pin", "token"];

test("after every flow, the database and the log hold no secret", () => {
  const command = `-C server run python -m dev.secrets_audit ${SERVER_LOG_PATH} --database-suffix _e2e`;

  const output = execFileSync("poetry", command.split(" "), { encoding: "utf8" });

  console.log(output);
  const { valueCounts, logLineCount, leaks } = JSON.parse(output);
  expect(Object.keys(valueCounts)).toEqual(expect.arrayContaining(FIELD_NAMES));
  expect(logLineCount).toBeGreaterThan(0);
  expect(leaks).toEqual([]);
});
