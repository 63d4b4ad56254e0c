import logins from "@/dev/logins.json";

import { test } from "../support/gallery";
import { createCustomer } from "../support/server";

const SEARCH_FIELD = "İşlem, kişi veya tutar ara";

test("an individual's Home, upcoming payments and search", async ({ app, capture }) => {
  await app.signIn(logins.individual);
  await app.expectText("bakiye yetmeyecek");
  await capture("HomeTab", "shortfall");
  await app.getButton("Son hareketler: Tümü").scrollIntoViewIfNeeded();
  await capture("HomeTab", "upcoming");

  await app.pressButton("Yaklaşan ödemeler: Tümü");
  await app.expectText("TAHMİNİ BAKİYE");
  await capture("UpcomingPayments", "shortfall");
  await app.page.getByRole("checkbox", { name: /^Cari hesap/ }).click();
  await capture("UpcomingPayments", "covered");

  await app.navigate("RecentActivity");
  await app.expectText(/^[−+]₺/);
  await capture("RecentActivity", "loaded");

  await app.navigate("Search");
  await capture("Search", "suggestions");
  await app.fillFields({ [SEARCH_FIELD]: "kira" });
  await app.expectText("−₺27.500,00");
  await capture("Search", "results");
  await app.fillFields({ [SEARCH_FIELD]: "zzz" });
  await app.expectText("gibi bir tutar deneyin");
  await capture("Search", "empty");
});

for (const role of ["admin", "approver", "viewer"] as const) {
  test(`a company ${role}'s Home`, async ({ app, capture }) => {
    await app.signIn({ ...logins.company.users[role], companyNo: logins.company.companyNo });
    await app.expectText("bakiye yetmeyecek");
    await app.expectText("TOPLAM VARLIK");
    await capture("HomeTab", role);
  });
}

test("no upcoming payments, and a search inside a statement", async ({ app, capture }) => {
  await app.signIn(await createCustomer("27500.00"));
  await app.pressButton(/^Cari hesap/);
  await app.fillFields({ "Hareketlerde ara": "27.500" });
  await app.expectText("Aranan dönem");
  await capture("AccountDetail", "search");

  await app.navigate("UpcomingPayments");
  await app.expectText("45 gün içinde ödeme yok");
  await capture("UpcomingPayments", "empty");
});

for (const [state, outcome] of [
  ["loading", "hang"],
  ["error", "fail"],
] as const) {
  test(`upcoming payments and search, ${state}`, async ({ app, capture }) => {
    await app.interceptRequests(/^\/(upcoming-payments|transactions)$/, outcome);
    await app.signIn(await createCustomer());
    await app.navigate("UpcomingPayments");
    if (outcome === "fail") await app.expectText("Bilgiler yüklenemedi");
    await capture("UpcomingPayments", state);

    await app.navigate("Search");
    await app.fillFields({ [SEARCH_FIELD]: "kira" });
    await app.expectText(outcome === "fail" ? "hizmet veremiyoruz" : "TÜM ZAMANLAR");
    await capture("Search", state);
  });
}
