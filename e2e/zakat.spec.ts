import { expect, test } from "./support/app";
import { createCustomer } from "./support/server";

test("the zakat on bank and outside assets prefills a transfer", async ({ app }) => {
  await app.signIn(await createCustomer("9000000.00"));
  await app.navigate("Zakat");
  await app.fillFields({ "Nakit ve diğer bankalar": "1.000.000" });
  await app.expectText("₺250.000,00");

  await app.pressButton("Zekâtımı gönder");
  await app.pressButton("Başka bir IBAN'a gönder");

  await expect(app.getField("Tutar")).toHaveValue("250.000,00");
});
