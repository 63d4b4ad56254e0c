import { openParticipationAccount } from "./support/accounts";
import { expect, test } from "./support/app";
import { advanceClock, callApi, createCustomer, createSession } from "./support/server";

const DAY_SECONDS = 24 * 60 * 60;

test("the worker pays the profit share at maturity", async ({ app }) => {
  const customer = await createCustomer("30000.00");
  await app.signIn(customer);
  await openParticipationAccount(app, "10.000");

  await advanceClock(32 * DAY_SECONDS);

  const { token } = await createSession(customer);
  await expect
    .poll(async () => (await callApi("GET", "/accounts", undefined, token)).items.at(-1).balance)
    .not.toBe("10000.00");
  await app.page.evaluate(() => localStorage.clear());
  await app.signIn(customer);
  await app.pressButton(/^Katılma hesabı Vadeye/);
  await app.pressButton(/^Net kâr payı/);
  await app.expectText("Stopaj (%17,5)");
});
