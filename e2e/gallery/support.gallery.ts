import { buildSupportCase } from "@/dev/api/support";

import { test } from "../support/gallery";
import { callApi, createCustomer, createSession } from "../support/server";
import { openStaffConsole } from "../support/staff";
import { replyToCase, openCase } from "../support/supportCases";

test("help before sign-in", async ({ app, capture }) => {
  await app.open();
  await app.pressButton("Yardım");
  await app.expectText("0850 000 00 00");
  await capture("Help", "signed-out");

  await app.pressButton(/^Dolandırıcılık bildir/);
  await app.expectText("Önce paranızı koruyalım");
  await capture("FraudHelp", "signed-out");
});

test("reporting fraud", async ({ app, capture }) => {
  await app.signIn(await createCustomer());
  await app.navigate("SupportCases");
  await app.expectText("Henüz talebiniz yok");
  await capture("SupportCases", "empty");

  await app.navigate("FraudHelp");
  await capture("FraudHelp", "signed-in");

  await app.pressButton("Yazılı bildirim gönder");
  await app.pressButton("Gönder");
  await app.expectText("Mesajınızı yazın.");
  await capture("SupportCaseForm", "invalid");

  await app.fillFields({ Mesajınız: "Bankadan aradığını söyleyen birine SMS kodumu verdim." });
  await app.pressButton("Gönder");
  await app.expectText(/Mesajınızı aldık/);
  await capture("SupportCase", "open");
});

test("an answered case", async ({ app, browser, capture }) => {
  const customer = await createCustomer("41068.20");
  const { token } = await createSession(customer);
  const [{ id: accountId }] = (await callApi("GET", "/accounts", undefined, token)).items;
  const { items } = await callApi("GET", `/accounts/${accountId}/statements`, undefined, token);
  const line = { accountId, lineId: items[0].id };
  await openCase(token, "complaint", "Şubede bir saat bekledim.");
  const { id } = await openCase(token, "transaction", "Yatırdığım tutar eksik görünüyor.", line);
  const staffPage = await openStaffConsole(browser);
  await replyToCase(staffPage, id, "Kasa kayıtlarını inceledik.\n\nTutar dekontunuzla aynı.");
  await staffPage.close();

  await app.signIn(customer);
  await app.navigate("Help");
  await app.expectText("Yanıtlandı");
  await capture("Help", "signed-in");
  await app.navigate("SupportCases");
  await capture("SupportCases", "loaded");
  await app.navigate("SupportCase", { caseId: id });
  await app.expectText(/Kasa kayıtlarını/);
  await capture("SupportCase", "answered");
  await app.pressButton("Mesaj yaz");
  await capture("SupportReply", "empty");
  await app.navigate("SupportCaseForm", { line });
  await capture("SupportCaseForm", "from-transaction");
});

test("an overdue case, and cases that fail to load", async ({ app, capture }) => {
  const createdAt = "2026-01-05T09:00:00Z";
  const supportCase = buildSupportCase({
    dueAt: "2026-01-08T09:00:00Z",
    messages: [{ id: "message", author: "customer", text: "Kartım ne zaman gelir?", createdAt }],
  });
  await app.interceptRequests(`/support-cases/${supportCase.id}`, supportCase);
  await app.interceptRequests("/support-cases", "fail");
  await app.signIn(await createCustomer());

  await app.navigate("SupportCase", { caseId: supportCase.id });
  await app.expectText("Yanıtımız gecikti");
  await capture("SupportCase", "overdue");

  await app.navigate("Help");
  await app.expectText("Tekrar dene");
  await capture("Help", "cases-error");
});
