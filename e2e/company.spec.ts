import { type AppDriver, expect, test } from "./support/app";
import { goBack } from "./support/corporate";
import {
  callApi,
  createCompany,
  createSession,
  getLatestCode,
  OTHER_BANK_IBAN,
  sendRequest,
  sendTransfer,
} from "./support/server";

/** Opens Account Detail, then its options, and counts the transfer and close buttons on them. */
async function countMoneyButtons(app: AppDriver, accountId: string) {
  await app.navigate("AccountDetail", { accountId });
  await app.getButton("Ekstre").waitFor();
  const transfer = await app.getButton("Gönder").count();
  await app.pressButton("Hesap işlemleri");
  await app.expectText("Hesap sahibi");
  return { transfer, close: await app.getButton(/Hesabı kapat/).count() };
}

test("Viewer restrictions", async ({ app }) => {
  const { admin, viewer } = (await createCompany()).users;
  const { items } = await callApi("GET", "/accounts", undefined, await app.signIn(admin));
  const accountId = items[0].id;
  expect(await countMoneyButtons(app, accountId)).toEqual({ transfer: 1, close: 1 });

  const token = await app.signIn(viewer);

  expect(await countMoneyButtons(app, accountId)).toEqual({ transfer: 0, close: 0 });
  const draft = {
    fromAccountId: accountId,
    toIban: OTHER_BANK_IBAN,
    toName: "Ali",
    amount: "1.00",
  };
  expect((await sendRequest("POST", "/transfers/drafts", draft, token)).status).toBe(403);
  expect((await sendRequest("POST", `/accounts/${accountId}/close`, {}, token)).status).toBe(403);
});

test("an added user signs in with the temporary password", async ({ app, page }) => {
  const { companyNo, users } = await createCompany();
  const newUser = { companyNo, nationalId: "19090909018", phone: `55${companyNo.slice(1)}` };
  await app.signIn(users.admin);
  await app.navigate("CompanyUsers");

  await app.pressButton("Kullanıcı ekle");
  await app.fillFields({
    "Ad soyad": "Deniz Aydın",
    "T.C. kimlik no": newUser.nationalId,
    "Cep telefonu": newUser.phone,
    "Kimlik seri no": "c34d56789",
  });
  await page.getByRole("switch", { name: /Ticari hesap/ }).click();
  await app.pressButton("Devam");
  await app.enterCode(users.admin.phone);

  await app.expectText("Geçici şifresi SMS ile gönderildi");
  const { user } = await createSession({
    ...newUser,
    password: await getLatestCode(newUser.phone),
  });
  expect(user).toMatchObject({ name: "Deniz Aydın", role: "viewer", mustChangePassword: true });
});

test("a lowered limit applies to the maker's next transfer", async ({ app }) => {
  const { admin, maker } = (await createCompany()).users;
  const { token } = await createSession(maker);
  await app.signIn(admin);
  await app.navigate("CompanyUsers");

  await app.pressButton(/Can Öztürk/);
  await app.pressButton("Düzenle");
  await app.getField("İşlem limiti").first().fill("500");
  await app.pressButton("Devam");
  await app.enterCode(admin.phone);

  await app.expectText("Onaysız ödeme limiti ₺500,00");
  const transfer = await sendTransfer(token, maker.phone, { amount: "500.01" });
  expect(transfer.status).toBe("pending_approval");
});

test("going back from the code keeps the form and its code", async ({ app }) => {
  const { admin } = (await createCompany()).users;
  await app.signIn(admin);
  await app.navigate("CompanyUsers");
  await app.pressButton(/Can Öztürk/);
  await app.pressButton("Düzenle");
  await app.fillFields({ "Ad soyad": "Can Yılmaz" });
  await app.pressButton("Devam");
  await app.getField("Onay kodu").waitFor();

  await goBack(app);

  await expect(app.getField("Ad soyad")).toHaveValue("Can Yılmaz");
  await app.pressButton("Devam");
  await app.enterCode(admin.phone);
  await app.expectText("Değişiklikler kaydedildi");
});

test("a deactivation appears in the activity log", async ({ app }) => {
  const { admin } = (await createCompany()).users;
  await app.signIn(admin);
  await app.navigate("CompanyUsers");

  await app.pressButton(/Selin Kaya/);
  await app.pressButton("Erişimi kapat");
  await app.enterCode(admin.phone);
  await app.expectText("Erişim kapatıldı");

  await app.navigate("ActivityLog");
  await app.expectText("Kullanıcının erişimi kapatıldı");
});
