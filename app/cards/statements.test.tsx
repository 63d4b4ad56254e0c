import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildBilling, buildCard, CARD_STATEMENT } from "@/dev/api/cards";
import { renderApp } from "@/dev/testing/renderApp";
import { buildCardStatementHtml } from "@/lib/cards/statementHtml";
import { i18n } from "@/lib/i18n";

const BILLED_CARD = buildCard({ billing: buildBilling({ latestStatement: CARD_STATEMENT }) });

function renderCardScreen(name, card = BILLED_CARD) {
  const api = createInMemoryApi();
  api.setResponse("GET /cards", { items: [card], nextCursor: null });
  return renderApp({ api, screen: { name, params: { cardId: card.id } } });
}

const buildHtml = (statement) => buildCardStatementHtml(statement, i18n.getFixedT("en"), "en");

test("My Cards shows the statement's due date", async () => {
  await renderCardScreen("Cards");

  expect(await screen.findByText("Son ödeme 4 Şub")).toBeOnTheScreen();
});

test("the points total keeps its fraction", async () => {
  await renderCardScreen("Cards");

  expect(await screen.findByText("1.284,75")).toBeOnTheScreen();
});

test("an overdue card shows its restriction", async () => {
  await renderCardScreen("Cards", buildCard({ restriction: "payment_overdue" }));

  expect(await screen.findByText(/harcamalar reddediliyor/)).toBeOnTheScreen();
});

test("choosing the minimum fills in its amount", async () => {
  await renderCardScreen("CardPayment");

  fireEvent.press(await screen.findByRole("radio", { name: /Asgari ödeme/ }));

  await waitFor(() => expect(screen.getByLabelText("Tutar")).toHaveDisplayValue("50,00"));
});

test("automatic payment is saved with an account", async () => {
  const { api } = await renderCardScreen("CardBilling");

  fireEvent.press(await screen.findByRole("button", { name: "Otomatik ödeme: Kapalı" }));
  fireEvent.press(await screen.findByText("Asgari tutar"));

  await screen.findByText("Ayar kaydedildi");
  const [request] = api.listRequests("PUT /cards/credit-card/automatic-payment");
  expect(request.body).toEqual({ mode: "minimum", accountId: "try-account" });
});

test("the PDF has both amounts of a foreign purchase", () => {
  expect(buildHtml(CARD_STATEMENT)).toMatch(/4\.50\sEUR<\/td>\s*<td[^>]*>[^<]*250\.00/);
});

test("a merchant's name is escaped in the PDF", () => {
  const lines = [{ ...CARD_STATEMENT.lines[0], merchantName: "<img src=x>" }];

  expect(buildHtml({ ...CARD_STATEMENT, lines })).not.toContain("<img");
});

test.each([
  ["CardLimit", "PUT /cards/credit-card/limit", "limit", "Yeni limit", "Limiti düşür"],
  ["CardPoints", "POST /cards/credit-card/point-redemptions", "amount", "Tutar", "Borçtan düş"],
])(
  "%s clears the server's field error when the field changes",
  async (name, route, field, label, button) => {
    const { api } = await renderCardScreen(name);
    const problem = { errorCode: "payment_exceeds_debt", fieldErrors: [{ field, detail: "" }] };
    api.injectFault(route, { status: 422, problem });
    fireEvent.changeText(await screen.findByLabelText(label), "950");
    fireEvent.press(screen.getByRole("button", { name: button }));
    await screen.findByText(/kart borcunuzdan fazla olamaz/);

    fireEvent.changeText(screen.getByLabelText(label), "95");

    await waitFor(() => expect(screen.queryByText(/kart borcunuzdan fazla olamaz/)).toBeNull());
  },
);
