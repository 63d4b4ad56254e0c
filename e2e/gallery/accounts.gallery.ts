import { createSaver, readSharedFile, selectOption } from "../support/accounts";
import { goBack } from "../support/corporate";
import { SCREENSHOT_DIRECTORY, test } from "../support/gallery";
import { createCompany, createCustomer, createSession } from "../support/server";
import { createSchedule, saveTransfer } from "../support/transfers";

const STATEMENT_PATH = /\/statements$/;

test("home", async ({ app, capture, context }) => {
  await app.signIn(await createSaver());
  await app.expectText(/^Vadeye/);
  await app.expectText(/^≈/);
  await app.pressButton("Öneriyi kapat");
  await capture("HomeTab", "loaded");

  await app.pressButton(/^Grafik dönemi/);
  await capture("HomeTab", "period-sheet");
  await app.pressButton("Kapat");
  await app.pressButton("Bakiyeleri gizle");
  await capture("HomeTab", "hidden-balances");
  await app.pressButton("Bakiyeleri göster");

  await context.setOffline(true);
  await app.expectText("Çevrimdışısınız");
  await capture("HomeTab", "offline");
  await context.setOffline(false);

  await app.pressButton("Hesaplarım: Tümü");
  await app.expectText("KATILMA HESAPLARI");
  await capture("Accounts", "loaded");
});

for (const [state, outcome] of [
  ["loading", "hang"],
  ["error", "fail"],
] as const) {
  test(`home ${state}`, async ({ app, capture }) => {
    await app.interceptRequests(/^\/(accounts|assets)$/, outcome);
    await app.signIn(await createCustomer());
    await app.expectText(outcome === "fail" ? "hizmet veremiyoruz" : "Elif Yıldız");
    await capture("HomeTab", state);
  });

  test(`statement ${state}`, async ({ app, capture }) => {
    await app.interceptRequests(STATEMENT_PATH, outcome);
    await app.signIn(await createCustomer());
    await app.pressButton(/^Cari hesap/);
    await app.expectText(outcome === "fail" ? "hizmet veremiyoruz" : "BAKİYE");
    await capture("AccountDetail", state);
  });
}

test("home with sections that fail to load", async ({ app, capture }) => {
  await app.interceptRequests(/^\/(approvals|transactions|upcoming-payments)$/, "fail");
  await app.signIn((await createCompany()).users.admin);
  await app.expectText("Onayınızı bekleyenler");
  await capture("HomeTab", "approvals-error");

  await app.getButton("Tekrar dene").last().scrollIntoViewIfNeeded();
  await capture("HomeTab", "section-errors");
});

test("home with shortcuts and schedules", async ({ app, capture }) => {
  const customer = await createCustomer("42318.20");
  const { token } = await createSession(customer);
  await saveTransfer(token, "Kira", { purpose: "home_rent" });
  await saveTransfer(token, "Annem");
  await saveTransfer(token, "Aidat", { purpose: "dues" });
  await createSchedule(token, customer.phone, 12, { amount: "27500.00", description: "Kira" });
  await app.signIn(customer);
  await app.getButton(/Transfer · .*Otomatik/).scrollIntoViewIfNeeded();
  await capture("HomeTab", "shortcuts");
});

test("home without accounts", async ({ app, capture }) => {
  await app.interceptRequests("/accounts", { items: [], nextCursor: null });
  await app.signIn((await createCompany()).users.viewer);
  await app.expectText("Görüntüleyebileceğiniz hesap yok");
  await capture("HomeTab", "no-accounts");
});

test("gold account", async ({ app, capture, context }) => {
  await app.signIn(await createSaver());
  await app.pressButton(/^Altın hesabı/);
  await app.expectText("Bu dönemde hareket yok");
  await capture("AccountDetail", "gold");
  await app.pressButton("Hesap işlemleri");
  await app.pressButton("Hesabı kapat");
  await app.page.getByRole("dialog").getByRole("button", { name: "Hesabı kapat" }).click();
  await app.expectText("Bakiyeyi sat");
  await capture("AccountOptions", "close-with-balance");
  await app.pressButton("Vazgeç");
  await goBack(app);
  await context.setOffline(true);
  await app.expectText("Çevrimdışısınız");
  await capture("AccountDetail", "offline");
});

test("closed account", async ({ app, capture }) => {
  await app.signIn(await createCustomer());
  await app.pressButton(/^Dolar hesabı/);
  await app.pressButton("Hesap işlemleri");
  await app.pressButton("Hesabı kapat");
  await capture("AccountOptions", "close");
  await app.page.getByRole("dialog").getByRole("button", { name: "Hesabı kapat" }).click();
  await app.expectText("Bu hesap kapatıldı");
  await app.getText(/^Hesap kapatıldı/).waitFor({ state: "hidden" });
  await goBack(app);
  await capture("AccountDetail", "closed");
  await app.navigate("Accounts");
  await app.expectText("KAPATILAN HESAPLAR");
  await capture("Accounts", "with-closed");
});

test("long name and large amount", async ({ app, capture }) => {
  await app.signIn(
    await createCustomer("987654321098.76", "Abdurrahman Şerafettin Karaosmanoğulları"),
  );
  await app.expectText("TOPLAM VARLIK");
  await capture("HomeTab", "long-values");
  await app.pressButton(/^Cari hesap/);
  await app.expectText("Para yatırma");
  await capture("AccountDetail", "long-values");
  await app.pressButton(/^Para yatırma/);
  await app.expectText("İşlem no");
  await capture("StatementLine", "long-values");
  await app.navigate("Profile");
  await app.expectText("Bireysel müşteri");
  await capture("Profile", "long-name");
});

test("viewer", async ({ app, capture }) => {
  await app.signIn((await createCompany()).users.viewer);
  await app.expectText("TOPLAM VARLIK");
  await capture("HomeTab", "new-viewer");
  await app.pressButton(/^Ticari hesap/);
  await app.expectText("Para yatırma");
  await capture("AccountDetail", "viewer");
});

test("statement", async ({ app, capture }) => {
  const { accountId, ...saver } = await createSaver({ lineCount: 64 });
  await app.signIn(saver);
  await app.pressButton(/^Cari hesap/);
  await app.expectText("Çınar Market");
  await capture("AccountDetail", "loaded");

  await app.pressButton("Son 1 ay");
  await app.page.getByRole("checkbox", { name: "Tarih seç" }).click();
  await capture("AccountDetail", "filter");
  await app.pressButton("Diğer");
  await app.page.getByRole("checkbox", { name: "Karekod" }).click();
  await capture("AccountDetail", "filter-kinds");
  await app.pressButton("Uygula");
  await app.getText("Mehmet Işık").waitFor({ state: "hidden" });
  await app.expectText("Çınar Market");
  await capture("AccountDetail", "filtered");
  await app.pressButton(/ – /);
  await app.pressButton("Filtreyi temizle");

  await app.fillFields({ "Hareketlerde ara": "kırtasiye" });
  await app.expectText("Sonuç bulunamadı");
  await capture("AccountDetail", "no-match");

  await app.fillFields({ "Hareketlerde ara": "" });
  await app.pressButton(/^Mehmet Işık/);
  await app.expectText("İşlem no");
  await capture("StatementLine", "loaded");

  await app.navigate("AccountHolds", { accountId });
  await app.expectText("Moda ATM");
  await capture("AccountHolds", "loaded");
});

test("statement export", async ({ app, capture, context }) => {
  const { accountId, ...saver } = await createSaver({ lineCount: 200 });
  await app.signIn(saver);
  await app.navigate("StatementExport", { accountId });
  await app.expectText("Dönem sonu bakiye");
  await capture("StatementExport", "loaded");

  const printPage = await context.newPage();
  await printPage.setContent(await readSharedFile(app, "PDF olarak paylaş"));
  await printPage.pdf({ path: `${SCREENSHOT_DIRECTORY}/statement.pdf`, preferCSSPageSize: true });
  await printPage.close();

  await app.interceptRequests(STATEMENT_PATH, "hang");
  await app.pressButton("PDF olarak paylaş");
  await app.expectText("Ekstre hazırlanıyor");
  await capture("StatementExport", "preparing");
});

test("account options", async ({ app, capture }) => {
  await app.signIn(await createCustomer());
  await app.pressButton(/^Cari hesap/);
  await app.pressButton("Hesap işlemleri");
  await app.expectText("Açılış tarihi");
  await capture("AccountOptions", "loaded");

  await app.pressButton("Hesabın adını değiştir");
  await app.fillFields({ "Hesap adı": "Maaş hesabım" });
  await capture("AccountOptions", "rename");
  await app.pressButton("Vazgeç");
  await capture("AccountOptions", "rename-discard");
  await app.pressButton("Sil ve kapat");

  await app.pressButton("Hesabı kapat");
  await app.page.getByRole("dialog").getByRole("button", { name: "Hesabı kapat" }).click();
  await app.expectText("son TL hesabınız");
  await capture("AccountOptions", "close-refused");
});

test("opening an account", async ({ app, capture }) => {
  await app.signIn(await createCustomer());
  await app.pressButton("Hesap aç");
  await selectOption(app, "Para birimi", /Avro/);
  await app.pressButton("Devam");
  await app.expectText("şubeyi seçin");
  await capture("OpenAccount", "branch-missing");

  await selectOption(app, "Şube", /Kadıköy/);
  await app.pressButton("Devam");
  await app.expectText("Hesap sahibi");
  await capture("OpenAccountReview", "loaded");

  await app.pressButton("Hesabı aç");
  await app.expectText("Hesabınız açıldı");
  await app.expectText("Kadıköy");
  await capture("AccountOpened", "loaded");

  await app.pressButton("Hesaba git");
  await app.expectText("Bu dönemde hareket yok");
  await capture("AccountDetail", "empty");
});

test("opening a company's account", async ({ app, capture }) => {
  await app.signIn((await createCompany()).users.admin);
  await app.pressButton("Hesap aç");
  await selectOption(app, "Şube", /Kadıköy/);
  await app.pressButton("Devam");
  await app.expectText("Hesap sahibi");
  await capture("OpenAccountReview", "company");

  // With an empty account list, the screen reads `perTxLimit` from `GET /accounts/{id}`.
  await app.overrideFields(/^\/accounts(\/\w+)?$/, { perTxLimit: "0.00", items: [] });
  await app.pressButton("Hesabı aç");
  await app.expectText("işlem limitiniz 0");
  await capture("AccountOpened", "zero-limit");
});

test("no holds, and an export above the line limit", async ({ app, capture }) => {
  const { accountId, ...saver } = await createSaver();
  await app.interceptRequests(/\/holds$/, { items: [], nextCursor: null });
  await app.page.route(/\/statement-summary\?/, (route) =>
    route.fulfill({
      status: 422,
      headers: { "Access-Control-Allow-Origin": "*", "Content-Type": "application/problem+json" },
      json: { status: 422, errorCode: "statement_too_long", values: { maxLineCount: "5000" } },
    }),
  );
  await app.signIn(saver);

  await app.navigate("AccountHolds", { accountId });
  await app.expectText("Bloke tutar yok");
  await capture("AccountHolds", "empty");

  await app.navigate("StatementExport", { accountId });
  await app.expectText("Daha kısa bir dönem");
  await capture("StatementExport", "too-long");
});
