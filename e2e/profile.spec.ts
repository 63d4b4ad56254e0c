import { expect, test } from "./support/app";
import { callApi, createCustomer } from "./support/server";

test("a photo from the gallery appears on the profile", async ({ app, page }) => {
  await app.signIn(await createCustomer());
  await app.navigate("Profile");
  await app.pressButton("Profil fotoğrafını değiştir");
  const chooser = page.waitForEvent("filechooser");

  await app.pressButton("Galeriden seç");
  await (await chooser).setFiles("assets/icon.png");

  const photo = app.getButton("Profil fotoğrafını değiştir").locator("img");
  await expect(photo).toHaveJSProperty("naturalWidth", 512);
});

test("the chosen language is saved on the user", async ({ app, page }) => {
  const token = await app.signIn(await createCustomer());
  await app.navigate("Profile");

  await app.pressButton(/^Dil/);
  await page.getByRole("radio", { name: "English" }).click();

  await app.expectText("Hide balances");
  await expect
    .poll(async () => (await callApi("GET", "/auth/user", undefined, token)).lang)
    .toBe("en");
});

test("a password change is confirmed in the inbox", async ({ app }) => {
  const customer = await createCustomer();
  await app.signIn(customer);
  await app.navigate("PasswordChange");

  await app.fillFields({
    "Mevcut şifre": customer.password,
    "Yeni şifre": "583920",
    "Yeni şifre (tekrar)": "583920",
  });
  await app.pressButton("Şifreyi kaydet");
  await app.expectText("Şifreniz değiştirildi.");
  await app.navigate("Notifications");

  await expect(app.getButton(/^Okunmadı, Şifreniz değiştirildi/)).toBeVisible();
});

test("marking all as read clears the unread items", async ({ app }) => {
  const customer = await createCustomer();
  await callApi("POST", "/dev/notifications", { identifier: customer.customerNo });
  await app.signIn(customer);
  await app.navigate("Notifications");

  await app.pressButton("Tümünü okundu olarak işaretle");

  await expect(app.getButton(/^Şifreniz değiştirildi/)).toBeVisible();
});
