import { createSaver, selectOption } from "./support/accounts";
import { expect, test } from "./support/app";

test("a maturity instruction is stored and shown after signing in again", async ({ app }) => {
  const saver = await createSaver();
  await app.signIn(saver);
  await app.pressButton(/^Katılma hesabı Vadeye/);

  await selectOption(app, "Vade sonunda", /^Hesabı kapat/);
  await app.expectText("Talimatınız kaydedildi");

  await app.signIn(saver);
  await app.pressButton(/^Katılma hesabı Vadeye/);
  await expect(app.getButton("Vade sonunda: Hesabı kapat")).toBeVisible();
});
