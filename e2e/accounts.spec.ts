import { createSaver, readSharedFile, selectOption } from "./support/accounts";
import { type AppDriver, expect, test } from "./support/app";
import { callApi, createCustomer, sendTransfer } from "./support/server";
import { confirmTransfer } from "./support/transfers";

async function openStatement(app: AppDriver, lineCount: number) {
  await app.signIn(await createSaver({ lineCount }));
  await app.pressButton(/^Cari hesap/);
}

async function openAccountOptions(app: AppDriver, accountName: RegExp) {
  await app.signIn(await createCustomer());
  await app.pressButton(accountName);
  await app.pressButton("Hesap işlemleri");
}

test("a new account gets an IBAN and appears on Home", async ({ app }) => {
  await app.signIn(await createCustomer());
  await app.pressButton("Hesap aç");
  await selectOption(app, "Para birimi", /Avro/);
  await selectOption(app, "Şube", /Kadıköy/);
  await app.pressButton("Devam");

  await app.pressButton("Hesabı aç");

  await app.expectText("Hesabınız açıldı");
  await app.expectText(/^TR\d\d 0999 00/);
  await app.pressButton("Tamam");
  await app.expectText("Avro hesabı");
});

test("a renamed account keeps its name after going back", async ({ app }) => {
  await openAccountOptions(app, /^Dolar hesabı/);
  await app.pressButton("Hesabın adını değiştir");
  await app.fillFields({ "Hesap adı": "Tatil birikimi" });

  await app.pressButton("Kaydet");

  await app.expectText("Hesap adı güncellendi");
  await app.navigate("Accounts");
  await expect(app.getButton(/^Tatil birikimi/)).toBeVisible();
});

test("a statement reopened from the cache mounts the rows after the initial ones", async ({
  app,
  page,
}) => {
  const lines = app.getButton(/ · \d\d:\d\d/);
  await openStatement(app, 60);
  await expect(lines.nth(5)).toBeAttached();
  await page.evaluate(() => globalThis.kervanAutomation?.resetToScreen("HomeTab"));

  await app.pressButton(/^Cari hesap/);

  await expect(lines.nth(5)).toBeAttached();
});

test("an empty account closes", async ({ app }) => {
  await openAccountOptions(app, /^Dolar hesabı/);
  await app.pressButton("Hesabı kapat");

  await app.page.getByRole("dialog").getByRole("button", { name: "Hesabı kapat" }).click();

  await app.expectText("Bu hesap kapatıldı");
});

test("closing the last TRY account shows the reason", async ({ app }) => {
  await openAccountOptions(app, /^Cari hesap/);
  await app.pressButton("Hesabı kapat");

  await app.page.getByRole("dialog").getByRole("button", { name: "Hesabı kapat" }).click();

  await app.expectText("son TL hesabınız");
});

test("a gold account with a balance offers to sell it before closing", async ({ app }) => {
  await app.signIn(await createSaver());
  await app.pressButton(/^Altın hesabı/);
  await app.pressButton("Hesap işlemleri");
  await app.pressButton("Hesabı kapat");
  await app.page.getByRole("dialog").getByRole("button", { name: "Hesabı kapat" }).click();

  await app.pressButton("Bakiyeyi sat");

  await expect(app.page.getByRole("textbox").first()).toHaveValue("32,50");
});

test("a TRY account with a balance offers to move it to another", async ({ app }) => {
  const customer = await createCustomer("500.00");
  const token = await app.signIn(customer);
  const { items } = await callApi("GET", "/accounts", undefined, token);
  await app.pressButton("Hesap aç");
  await selectOption(app, "Şube", /Kadıköy/);
  await app.pressButton("Devam");
  await app.pressButton("Hesabı aç");
  await app.pressButton("Tamam");
  await app.navigate("AccountOptions", { accountId: items[0].id });
  await app.pressButton("Hesabı kapat");
  await app.page.getByRole("dialog").getByRole("button", { name: "Hesabı kapat" }).click();

  await app.pressButton("Bakiyeyi aktar");
  await confirmTransfer(app, customer);

  await app.expectText("Transfer gönderildi");
  expect((await callApi("GET", `/accounts/${items[0].id}`, undefined, token)).balance).toBe("0.00");
});

test("search finds Iğdır from igdir", async ({ app }) => {
  await openStatement(app, 6);
  await app.expectText("Çınar Market");

  await app.fillFields({ "Hareketlerde ara": "igdir" });

  await expect(app.getText("Çınar Market")).toBeHidden();
  await app.expectText("Iğdır Kuruyemiş");
});

test("a statement line opens its transfer's receipt", async ({ app }) => {
  const customer = await createCustomer();
  await sendTransfer(await app.signIn(customer), customer.phone, { amount: "200.00" });
  await app.pressButton(/^Cari hesap/);
  await app.pressButton(/^Mehmet Işık FAST/);

  await app.pressButton("Dekontu görüntüle");

  await app.expectText("Transfer gönderildi");
});

test("scrolling reaches the oldest line with a bounded number of mounted rows", async ({ app }) => {
  await openStatement(app, 160);
  await app.getText("Çınar Market").hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 4000);
    await expect(app.getText("₺35.613,50")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });

  expect(await app.getButton(/ · \d\d:\d\d/).count()).toBeLessThan(60);
});

test("the PDF prints markup literally in each of its 200 rows", async ({ app, context }) => {
  await openStatement(app, 200);
  await app.pressButton("Ekstre");
  const printPage = await context.newPage();

  await printPage.setContent(await readSharedFile(app, "PDF olarak paylaş"));

  await expect(printPage.locator("tbody tr")).toHaveCount(200);
  await expect(printPage.getByText("<b>A&B</b><!--")).toHaveCount(33);
});

test("the CSV has one row for each movement, with the balance after it", async ({ app }) => {
  await openStatement(app, 4);
  await app.pressButton("Ekstre");

  const rows = (await readSharedFile(app, /^CSV olarak paylaş/)).trim().split("\r\n");

  expect(rows.slice(-4).map((row) => row.split(";").at(-3))).toEqual([
    '"35613,50"',
    '"33213,50"',
    '"42638,50"',
    '"42568,50"',
  ]);
});
