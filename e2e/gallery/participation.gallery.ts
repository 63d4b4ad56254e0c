import { createSaver, selectOption } from "../support/accounts";
import { test } from "../support/gallery";
import { createCustomer } from "../support/server";

test("opening a participation account", async ({ app, capture }) => {
  await app.signIn(await createCustomer("180000.00"));
  await app.navigate("OpenAccount", { type: "participation", currency: "EUR" });
  await app.expectText("cari hesabınız yok");
  await capture("OpenAccount", "participation-without-source");

  await selectOption(app, "Para birimi", /Türk lirası/);
  await selectOption(app, "Şube", /Kadıköy/);
  await app.fillFields({ "Açılış tutarı": "150.000" });
  await app.expectText("Tahmini net kâr payı");
  await capture("OpenAccount", "participation");
  await app.getText("anapara garanti edilmez").scrollIntoViewIfNeeded();
  await capture("OpenAccount", "participation-estimate");

  await app.pressButton("Devam");
  await app.expectText("vade yenilenir");
  await capture("ParticipationReview", "loaded");

  await app.pressButton("Hesabı aç");
  await app.expectText("Hesabınız açıldı");
  await app.expectText("IBAN");
  await capture("ParticipationResult", "opened");

  await app.pressButton("Hesaba git");
  await app.expectText("İlk vadeniz sürüyor");
  await capture("ParticipationDetail", "first-term");

  await app.pressButton(/^Vade sonunda/);
  await app.expectText("Kâr payını aktar");
  await capture("ParticipationDetail", "instructions");
  await app.page.getByRole("radio", { name: /^Kâr payını aktar/ }).click();
  await app.getButton("Vade sonunda: Kâr payını aktar").waitFor();
  await capture("ParticipationDetail", "profit-paid-out");
});

test("payouts and early withdrawal", async ({ app, capture }) => {
  const saver = await createSaver();
  await app.signIn(saver);
  await app.pressButton(/^Katılma hesabı Vadeye/);
  await app.expectText("GEÇMİŞ VADELER");
  await capture("ParticipationDetail", "loaded");

  await app.pressButton(/^Net kâr payı/);
  await app.expectText("Birim sayısı");
  await capture("ParticipationDetail", "payout-breakdown");
  await app.pressButton("Kapat");

  await app.pressButton("Vadeyi boz");
  await app.expectText("kâr payını alamazsınız");
  await capture("ParticipationWithdrawal", "loaded");

  await app.pressButton("Çek ve hesabı kapat");
  await app.expectText("Paranız hesabınıza aktarıldı");
  await capture("ParticipationResult", "withdrawn");

  await app.navigate("ParticipationDetail", { accountId: saver.participationAccountId });
  await app.expectText("Vadeden önce çekildi");
  await capture("ParticipationDetail", "closed");
});

test("a pool at a loss", async ({ app, capture }) => {
  await app.interceptRequests(/\/withdrawal$/, {
    principal: "250000.00",
    forfeitedProfit: "0.00",
    loss: "1240.50",
    payoutAmount: "248759.50",
  });
  await app.signIn(await createSaver());
  await app.pressButton(/^Katılma hesabı Vadeye/);
  await app.pressButton("Vadeyi boz");
  await app.expectText("Havuz şu an zararda");
  await capture("ParticipationWithdrawal", "loss");
});

test("a slow load", async ({ app, capture }) => {
  await app.interceptRequests(/\/participation$/, "hang");
  await app.signIn(await createSaver());
  await app.pressButton(/^Katılma hesabı Vadeye/);
  await app.getButton("Hesap işlemleri").waitFor();
  await capture("ParticipationDetail", "loading");
});

test("a failed load", async ({ app, capture }) => {
  await app.interceptRequests(/\/participation$/, "fail");
  await app.signIn(await createSaver());
  await app.pressButton(/^Katılma hesabı Vadeye/);
  await app.expectText("hizmet veremiyoruz");
  await capture("ParticipationDetail", "error");
});
