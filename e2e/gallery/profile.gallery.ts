import { buildNotification } from "@/dev/api/profile";

import { goBack } from "../support/corporate";
import { test } from "../support/gallery";
import {
  callApi,
  createCompany,
  createCustomer,
  createSession,
  sendRequest,
  sendTransfer,
} from "../support/server";

test("profile", async ({ app, capture }) => {
  await app.signIn(await createCustomer());
  await app.navigate("Profile");
  await app.expectText("Bireysel müşteri");
  await capture("Profile", "individual");
  await app.pressButton("Profil fotoğrafını değiştir");
  await app.expectText("Galeriden seç");
  await capture("Profile", "photo-sheet");
  await app.pressButton("Kapat");
  await app.pressButton(/^Dil/);
  await capture("Profile", "language-sheet");
  await app.pressButton("Kapat");
  await app.pressButton(/^Görünüm/);
  await capture("Profile", "theme-sheet");
  await app.pressButton("Kapat");

  await app.getButton("Güvenli Çıkış").scrollIntoViewIfNeeded();
  await capture("Profile", "security");

  await app.pressButton("Şifre değiştir");
  await app.fillFields({
    "Mevcut şifre": "902817",
    "Yeni şifre": "583920",
    "Yeni şifre (tekrar)": "583920",
  });
  await app.pressButton("Şifreyi kaydet");
  await app.expectText("Mevcut şifreniz hatalı");
  await capture("PasswordChange", "wrong-current-password");
});

test("profile of a company user, offline", async ({ app, context, capture }) => {
  await app.signIn((await createCompany()).users.admin);
  await app.navigate("Profile");
  await app.expectText("Şirket müşteri numarası");
  await context.setOffline(true);
  await app.expectText("Çevrimdışısınız");
  await capture("Profile", "corporate-offline");
});

test("inbox and sign-in history", async ({ app, capture }) => {
  const [customer, sender] = await Promise.all([
    createCustomer(),
    createCustomer("9000.00", "Ayşe Yıldız"),
  ]);
  const { token } = await createSession(sender);
  for (const amount of ["1250.00", "4800.50"]) {
    await sendTransfer(token, sender.phone, {
      toIban: customer.iban,
      toName: "Elif Yıldız",
      amount,
    });
  }
  await callApi("POST", "/dev/notifications", { identifier: customer.customerNo });
  await createSession(customer);
  await sendRequest("POST", "/auth/login", { identifier: customer.customerNo, password: "902817" });

  await app.signIn(customer);
  await app.expectText("₺6.550,50");
  await capture("HomeTab", "failed-sign-in");
  await app.navigate("Notifications");
  await app.pressButton(/^Okunmadı, Şifreniz/);
  await goBack(app);
  await app.getButton(/^Şifreniz/).waitFor();
  await capture("Notifications", "default");
  await app.navigate("SignInHistory");
  await app.expectText("Hatalı şifre");
  await capture("SignInHistory", "default");
});

test("empty inbox and failed history", async ({ app, capture }) => {
  await app.interceptRequests("/auth/sign-ins", "fail");
  await app.signIn(await createCustomer());
  await app.navigate("Notifications");
  await app.expectText("Bildiriminiz yok");
  await capture("Notifications", "empty");
  await app.navigate("SignInHistory");
  await app.expectText("Tekrar dene");
  await capture("SignInHistory", "error");
});

test("an inbox with several kinds of notification", async ({ app, capture }) => {
  const notices = [
    ["rate", "Kur alarmı", "Gram altın hedefinize yükseldi: 6.000,00 TL. Güncel kur 6.004,25 TL."],
    ["card", "Kartınızla harcama yapıldı", "Çınar Market, 386,50 TL"],
    ["gold_order", "Siparişiniz hazırlanıyor", "10 gr külçe altınınız kasadan çıkarılıyor."],
    ["bill_payment", "Faturanız ödendi", "Elektrik faturanız için 842,10 TL ödendi."],
    ["support_case", "Talebinize yanıt geldi", "Yanıtımızı okuyabilirsiniz."],
  ] as const;
  const items = notices.map(([target, title, body], index) =>
    buildNotification({ id: target, target, title, body, isRead: index > 1 }),
  );
  await app.interceptRequests("/notifications", { items, nextCursor: null });
  await app.signIn(await createCustomer());
  await app.navigate("Notifications");
  await app.expectText("Kur alarmı");
  await capture("Notifications", "several-kinds");
});
