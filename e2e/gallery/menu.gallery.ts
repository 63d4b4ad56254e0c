import { test } from "../support/gallery";
import { createCompany, createCustomer } from "../support/server";

test("menu of an individual", async ({ app, capture }) => {
  await app.signIn(await createCustomer());
  await app.navigate("Tabs", { screen: "MenuTab" });
  await app.expectText("Profil ve ayarlar");
  await capture("MenuTab", "individual");

  await app.getButton("Yardım").scrollIntoViewIfNeeded();
  await capture("MenuTab", "end");
});

test("menu of an admin", async ({ app, capture }) => {
  await app.signIn((await createCompany()).users.admin);
  await app.navigate("Tabs", { screen: "MenuTab" });
  await app.expectText("Şirket kullanıcıları");
  await capture("MenuTab", "admin");
});

test("menu of a viewer", async ({ app, capture }) => {
  await app.signIn((await createCompany()).users.viewer);
  await app.navigate("Tabs", { screen: "MenuTab" });
  await app.expectText("Transfer geçmişi");
  await capture("MenuTab", "viewer");
});
