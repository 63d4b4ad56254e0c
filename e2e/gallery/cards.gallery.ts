import {
  getFirstCard,
  issueCreditCard,
  LONG_NAME,
  makePurchase,
  openCardsTab,
} from "../support/cards";
import { test } from "../support/gallery";
import { callApi, createCompany, createCustomer } from "../support/server";

const PURCHASES: [merchant: string, amount: string, installmentCount?: number][] = [
  ["electronics", "4999.00", 6],
  ["market", "3120.40"],
  ["fuel", "2650.00"],
  ["pharmacy", "412.75"],
  ["phone", "815.00"],
  ["airline", "3840.00", 3],
  ["market", "5371.20"],
  ["hotel_abroad", "4200.00"],
  ["fuel", "2518.80"],
];
const CATEGORIES = [
  "groceries",
  "dining",
  "transport",
  "shopping",
  "bills",
  "health",
  "travel",
  "education",
  "entertainment",
  "gold",
  "other",
];
const EARLIER_TOTALS = ["31420.10", "27310.55", "38950.00", "19875.40", "24160.90"];

async function createCardHolder() {
  const customer = await createCustomer("41068.20");
  const cardToken = await issueCreditCard(customer, "85000");
  for (const purchase of PURCHASES) await makePurchase(cardToken, ...purchase);
  return customer;
}

test("my cards", async ({ app, page, capture }) => {
  await app.signIn(await createCardHolder());
  await openCardsTab(app);
  await app.expectText("Son hareketler");
  await capture("CardsTab", "credit");

  await app.getButton(/Hotel/).scrollIntoViewIfNeeded();
  await capture("CardsTab", "scrolled");
  await app.pressButton(/Hotel/);
  await app.expectText("Yurt dışı kullanımı kapalı olduğu");
  await capture("CardsTab", "declined-purchase");
  await app.pressButton("Kapat");

  // Once the sheet is gone, the browser scrolls back to the row that opened it.
  await app.getButton("Kapat").waitFor({ state: "detached" });
  await app.pressButton("Dondur");
  await app.expectText("Donduruldu");
  await page.getByRole("heading", { name: "Kartlarım" }).scrollIntoViewIfNeeded();
  await capture("CardsTab", "frozen");

  await page.getByRole("tab", { name: /^Kredi kartı/ }).hover();
  await page.mouse.wheel(500, 0);
  await app.expectText("Henüz hareket yok");
  await capture("CardsTab", "debit-without-activity");

  await page.context().setOffline(true);
  await app.expectText("Çevrimdışısınız");
  await capture("CardsTab", "offline");
});

test("a card's history", async ({ app, capture }) => {
  const token = await app.signIn(await createCardHolder());
  const cardId = (await getFirstCard(token)).id;
  const path = `/cards/${cardId}/spending`;
  // The earlier totals are stubbed, because real ones would need a change to the shared clock.
  const spending = await callApi("GET", path, undefined, token);
  EARLIER_TOTALS.forEach((total, index) => (spending.items[index + 1].total = total));
  await app.interceptRequests(path, spending);
  await app.navigate("CardSpending", { cardId });
  await app.expectText("Kategoriler");
  await capture("CardSpending", "loaded");

  await app.navigate("CardTransactions", { cardId });
  await app.expectText("Yolcu Petrol");
  await capture("CardTransactions", "loaded");
  await app.pressButton(/Turna Havayolları/);
  await app.expectText("Kazanılan puan");
  await capture("CardTransactions", "purchase");
  await app.pressButton("Kapat");

  await app.navigate("CardInstallments", { cardId });
  await app.expectText("Taksit 2/6");
  await capture("CardInstallments", "loaded");
});

test("every spending category", async ({ app, capture }) => {
  const customer = await createCustomer();
  await issueCreditCard(customer);
  const cardId = (await getFirstCard(await app.signIn(customer))).id;
  const categories = CATEGORIES.map((category, index) => ({
    category,
    amount: `${(CATEGORIES.length - index) * 100}.00`,
    transactionCount: 2,
  }));
  const items = [{ month: "2027-01-01", total: "6600.00", categories }];
  await app.interceptRequests(`/cards/${cardId}/spending`, { items, nextCursor: null });
  await app.navigate("CardSpending", { cardId });
  await app.getButton(/^Diğer/).scrollIntoViewIfNeeded();
  await capture("CardSpending", "all-categories");
});

test("an unused card", async ({ app, capture }) => {
  const customer = await createCustomer();
  await issueCreditCard(customer);
  const cardId = (await getFirstCard(await app.signIn(customer))).id;
  await app.navigate("CardSpending", { cardId });
  await app.expectText("Seçilen ayda harcama yok");
  await capture("CardSpending", "empty");

  await app.navigate("CardInstallments", { cardId });
  await app.expectText("Gelecek taksit yok");
  await capture("CardInstallments", "empty");

  await app.navigate("CardControls", { cardId });
  await app.expectText("Temassız ödeme");
  await capture("CardControls", "loaded");
  await app.getText("Kartı dondur").click();
  await app.expectText("Kart dondurulduğu için");
  await capture("CardControls", "frozen");
  await app.getText("Kartı dondur").click();
  await app.pressButton("Kartı kapat");
  await app.expectText("Kart kapatılsın mı?");
  await capture("CardControls", "confirm-closing");
  await app.pressButton("Vazgeç");

  await app.navigate("CardTransactions", { cardId });
  await app.expectText("Henüz hareket yok");
  await capture("CardTransactions", "empty");

  await app.navigate("CardPin", { cardId });
  await app.fillFields({ "Yeni şifre": "1234" });
  await capture("CardPin", "weak");
  await app.fillFields({ "Yeni şifre": "7395", "Şifre tekrarı": "73" });
  await capture("CardPin", "repeat");
  await app.fillFields({ "Şifre tekrarı": "7395" });
  await app.getField("Onay kodu").waitFor();
  await capture("CardPin", "code");
  await app.enterCode(customer.phone);
  await app.expectText("Kart şifreniz değişti");
  await capture("CardPin", "saved");
});

test("paying card debt", async ({ app, page, capture }) => {
  const cardId = (await getFirstCard(await app.signIn(await createCardHolder()))).id;
  await app.navigate("CardPayment", { cardId });
  await app.fillFields({ Tutar: "40.000" });
  await app.pressButton("Devam");
  await app.expectText("kart borcunuzdan fazla olamaz");
  await capture("CardPayment", "exceeds-debt");

  await page.getByRole("radio", { name: /Güncel borç/ }).click();
  await capture("CardPayment", "filled");

  await app.pressButton("Devam");
  await app.expectText("Onayla ve öde");
  await capture("CardPaymentReview", "loaded");

  await app.pressButton("Onayla ve öde");
  await app.expectText("Kart ödemesi yapıldı");
  await capture("CardPaymentReceipt", "completed");
});

test("a long name and twelve-digit amounts", async ({ app, capture }) => {
  const customer = await createCustomer("999999999999.99", LONG_NAME);
  const cardToken = await issueCreditCard(customer, "999999999999");
  await makePurchase(cardToken, "electronics", "123456789012.34", 3);
  await app.signIn(customer);
  await openCardsTab(app);
  await app.expectText("Gelecek taksitler");
  await capture("CardsTab", "long-values");

  await app.pressButton("Borç öde");
  await app.expectText("Güncel borç");
  await capture("CardPayment", "long-values");
  await app.pressButton("Devam");
  await app.expectText("Kalan borç");
  await capture("CardPaymentReview", "long-values");
});

test("a company without cards", async ({ app, capture }) => {
  await app.signIn((await createCompany()).users.admin);
  await app.navigate("Cards");
  await app.expectText("Kartınız yok");
  await capture("Cards", "empty");
});

test("cards loading", async ({ app, page, capture }) => {
  await app.interceptRequests("/cards", "hang");
  await app.signIn(await createCustomer());
  await openCardsTab(app);
  await page.getByRole("heading", { name: "Kartlarım" }).waitFor();
  await capture("CardsTab", "loading");
});

test("cards failing to load", async ({ app, capture }) => {
  await app.interceptRequests("/cards", "fail");
  await app.signIn(await createCustomer());
  await openCardsTab(app);
  await app.expectText("Tekrar dene");
  await capture("CardsTab", "error");
});
