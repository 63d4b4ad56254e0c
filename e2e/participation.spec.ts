import { createSaver, openParticipationAccount } from "./support/accounts";
import { expect, test } from "./support/app";
import { createCustomer } from "./support/server";

test("opening moves the amount out of the current account", async ({ app }) => {
  await app.signIn(await createCustomer("30000.00"));

  await openParticipationAccount(app, "10.000");

  await app.pressButton("Tamam");
  await expect(app.getButton(/^Cari hesap.*₺20\.000,00/)).toBeVisible();
  await expect(app.getButton(/^Katılma hesabı Vadeye \d+ gün ₺10\.000,00/)).toBeVisible();
});

test("early withdrawal shows its cost, then closes the account", async ({ app }) => {
  await app.signIn(await createSaver());
  await app.pressButton(/^Katılma hesabı Vadeye/);
  await app.pressButton("Vadeyi boz");
  await app.expectText(/kâr payını alamazsınız/);

  await app.pressButton("Çek ve hesabı kapat");

  await app.expectText("Paranız hesabınıza aktarıldı");
  await app.pressButton("Tamam");
  await expect(app.getButton(/^Katılma hesabı Vadeye/)).toBeHidden();
});
