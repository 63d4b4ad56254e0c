import { readSharedFile } from "../support/accounts";
import {
  getFirstCard,
  issueBilledCard,
  issueCreditCard,
  openCardsTab,
  sendCardMessage,
  waitForShippedDigits,
} from "../support/cards";
import { SCREENSHOT_DIRECTORY, test } from "../support/gallery";
import { callApi, createCustomer } from "../support/server";

test("a card's statement", async ({ app, page, capture }) => {
  const customer = await createCustomer("41068.20");
  await issueBilledCard(customer);
  const cardId = (await getFirstCard(await app.signIn(customer))).id;
  await openCardsTab(app);
  await app.expectText("Kalan dönem borcu");
  await capture("CardsTab", "statement-due");
  await app.getButton(/^Kayıp veya çalıntı/).scrollIntoViewIfNeeded();
  await capture("CardsTab", "menu");

  await app.pressButton("Ekstreler");
  await app.getButton(/Ödenmedi/).waitFor();
  await capture("CardStatements", "loaded");
  await app.pressButton(/Ödenmedi/);
  await app.expectText("Dönem hareketleri");
  await capture("CardStatement", "unpaid");
  await app.getText("Sonraki son ödeme tarihi").scrollIntoViewIfNeeded();
  await capture("CardStatement", "scrolled");
  const printPage = await page.context().newPage();
  await printPage.setContent(await readSharedFile(app, "PDF paylaş"));
  await printPage.pdf({
    path: `${SCREENSHOT_DIRECTORY}/card-statement.pdf`,
    preferCSSPageSize: true,
  });
  await printPage.close();
  await app.pressButton("Öde");
  await page.getByRole("radio", { name: /Asgari ödeme/ }).click();
  await capture("CardPayment", "minimum");

  await app.navigate("CardBilling", { cardId });
  await app.pressButton(/^Otomatik ödeme/);
  await app.getText("Dönem borcunun tamamı").click();
  await app.getButton(/^Otomatik ödeme: Dönem/).waitFor();
  await app.getText("Ayar kaydedildi").waitFor({ state: "hidden" });
  await capture("CardBilling", "automatic");
  await app.navigate("CardPoints", { cardId });
  await app.expectText("Puanlarınız");
  await capture("CardPoints", "loaded");
  await app.navigate("CardLimit", { cardId });
  await app.expectText("Mevcut limit");
  await capture("CardLimit", "loaded");
  await app.pressButton("Limit artışı iste");
  await app.fillFields({ "İstediğiniz limit": "120.000", "Aylık net gelir": "45.000" });
  await app.pressButton("Başvur");
  await app.expectText("yasal olarak en fazla");
  await capture("CardLimitIncrease", "above-income");
});

test("an overdue card that is then lost", async ({ app, capture }) => {
  const customer = await createCustomer();
  await issueBilledCard(customer, 25);
  const token = await app.signIn(customer);
  await openCardsTab(app);
  await app.expectText("Gecikti");
  await capture("CardsTab", "overdue");

  await app.pressButton(/^Kayıp veya çalıntı/);
  await app.expectText("Kayboldu");
  await capture("CardLoss", "loaded");
  await app.pressButton("Kartı kapat ve yenisini iste");
  const digits = await waitForShippedDigits(token);
  await app.signIn(customer);
  await openCardsTab(app);
  await app.expectText("şu adrese gönderildi");
  await capture("CardsTab", "replacement-shipped");

  await app.pressButton("Kartı etkinleştir");
  await app.fillFields({ "Son 6 hane": digits === "000000" ? "111111" : "000000" });
  await app.expectText("eşleşmiyor");
  await capture("CardActivation", "wrong-digits");
  await app.fillFields({ "Son 6 hane": digits });
  await app.expectText("Kartınız kullanıma hazır");
  await app.expectText(digits.slice(-4));
  await capture("CardActivation", "activated");
});

test("new cards", async ({ app, capture }) => {
  const customer = await createCustomer("12400.00");
  await app.signIn(customer);
  await app.navigate("NewCard");
  await app.expectText("Sanal kart oluştur");
  await capture("NewCard", "loaded");
  await app.pressButton(/^Sanal kart oluştur/);
  await app.fillFields({ "Kart adı": "Abonelikler", "Aylık harcama limiti": "2.500" });
  await capture("NewVirtualCard", "filled");
  await app.pressButton("Kartı oluştur");
  await app.expectText("Bu ay harcanabilir");
  await app.getText("Sanal kartınız hazır").waitFor({ state: "hidden" });
  await capture("Cards", "virtual");
  await app.pressButton("Ad ve limit");
  await app.expectText("Her ayın başında");
  await capture("VirtualCardSettings", "loaded");
  await app.pressButton("Kaydet");
  await app.pressButton("Numara");
  await app.enterCode(customer.phone);
  await app.expectText("Güvenlik kodu");
  await app.getText("Sanal kart güncellendi").waitFor({ state: "hidden" });
  await capture("CardNumber", "shown");
  await app.getText("Kart bilgileri gizlendi").waitFor({ timeout: 40_000 });
  await capture("CardNumber", "hidden");

  await app.navigate("DebitCardOrder");
  await app.expectText("kayıtlı adresinize");
  await capture("DebitCardOrder", "loaded");
  await app.navigate("CardApplication");
  await app.fillFields({ "İstediğiniz limit": "40.000", "Aylık net gelir": "45.000" });
  await capture("CardApplication", "filled");
  await app.pressButton("Başvur");
  await app.expectText("İnceleniyor");
  await app.getText("Başvurunuz alındı").waitFor({ state: "hidden" });
  await capture("Cards", "application-pending");
});

test("a pending purchase and its dispute", async ({ app, capture }) => {
  const customer = await createCustomer();
  const cardToken = await issueCreditCard(customer);
  await sendCardMessage("capture", cardToken, "3450", `C${cardToken}`);
  await sendCardMessage("pre-authorization", cardToken, "4500", cardToken);
  const token = await app.signIn(customer);
  const card = await getFirstCard(token);
  await app.navigate("CardStatements", { cardId: card.id });
  await app.expectText("Henüz ekstre yok");
  await capture("CardStatements", "empty");

  await app.pressButton("Kart hareketleri");
  await app.pressButton(/Provizyonda/);
  await app.expectText("Tutar bloke edildi");
  await capture("CardTransactions", "pending");
  await app.pressButton("Kapat");
  await app.getButton("Kapat").waitFor({ state: "detached" });
  await app.pressButton(/3\.450,00/);
  await app.pressButton("Harcamaya itiraz et");
  await app.fillFields({ "Ne oldu?": "Odanın ücreti 3.000 TL idi; minibarı kullanmadım." });
  await capture("CardDispute", "filled");
});

test("a card with a positive balance", async ({ app, capture }) => {
  const customer = await createCustomer("5000.00");
  const cardToken = await issueCreditCard(customer);
  await sendCardMessage("capture", cardToken, "840", cardToken);
  const token = await app.signIn(customer);
  const cardId = (await getFirstCard(token)).id;
  const [account] = (await callApi("GET", "/accounts", undefined, token)).items;
  const payment = { cardId, fromAccountId: account.id, amount: "840" };
  const draft = await callApi("POST", "/card-payments/drafts", payment, token);
  await callApi("POST", "/card-payments", { draftId: draft.id }, token);
  await sendCardMessage("refund", cardToken, "840", cardToken);

  await openCardsTab(app);
  await app.getButton(/^Karttaki paranız/).scrollIntoViewIfNeeded();
  await capture("CardsTab", "credit-balance");
  await app.pressButton(/^Karttaki paranız/);
  await app.getButton("Hesaba aktar").waitFor();
  await capture("CardCreditBalance", "loaded");
});
