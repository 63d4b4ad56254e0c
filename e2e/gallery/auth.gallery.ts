import { test } from "../support/gallery";

test("welcome and sign-in", async ({ app, capture }) => {
  await app.open();
  await capture("Welcome", "default");
  await app.pressButton("Kurumsal giriş");
  await app.pressButton("Giriş yap");
  await app.expectText("Bu alanı doldurun.");
  await capture("SignIn", "missing-fields");
});
