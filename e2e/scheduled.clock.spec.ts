import { expect, test } from "./support/app";
import { advanceClock, callApi, createCustomer, createSession } from "./support/server";
import { createSchedule } from "./support/transfers";

const SECONDS_PER_DAY = 24 * 60 * 60;

test("the worker pays a scheduled transfer on its day", async ({ app }) => {
  const customer = await createCustomer("500.00");
  const { id } = await createSchedule((await createSession(customer)).token, customer.phone, 2);

  await advanceClock(3 * SECONDS_PER_DAY);

  const token = await app.signIn(customer);
  const getSchedule = () => callApi("GET", `/scheduled-transfers/${id}`, undefined, token);
  await expect.poll(getSchedule).toMatchObject({ runs: [{ transferStatus: "sent" }] });
  await app.navigate("ScheduledTransferDetail", { scheduledTransferId: id });
  await app.pressButton(/Gönderildi/);
  await app.expectText("FAST · Gönderildi");
});
