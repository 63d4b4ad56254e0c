import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildQuote } from "@/dev/api/markets";
import { buildAccount } from "@/dev/api/state";
import { renderApp, setConnection } from "@/dev/testing/renderApp";
import { synchronizeServerClock } from "@/lib/api/serverClock";
import { navigationRef } from "@/lib/navigation";

const CONFIRM_LABEL = /2,00.gr altın al/;
const SAVED_TRADE = { fromAccountId: "try-account", toAccountId: "xau-account", toAmount: "2.00" };
const TEN_MINUTES = 600_000;

afterEach(() => synchronizeServerClock(Date.now()));

function renderTrade(params, api = createInMemoryApi()) {
  return renderApp({ api, screen: { name: "Trade", params } });
}

function renderWithQuote(quote) {
  const api = createInMemoryApi();
  api.setResponse("POST /quotes", quote);
  return renderTrade(SAVED_TRADE, api);
}

function findConfirmButton() {
  return screen.findByRole("button", { name: CONFIRM_LABEL });
}

test("an amount in one leg fills in the other and the tax", async () => {
  const { api } = await renderTrade();

  fireEvent.changeText(await screen.findByLabelText("Alacağınız"), "2");

  expect(await screen.findByDisplayValue("12.022,80")).toBeOnTheScreen();
  expect(screen.getByText("₺24,05")).toBeOnTheScreen();
  expect(api.listRequests("POST /quotes").map(({ body }) => body)).toEqual([SAVED_TRADE]);
});

test("going back with a typed amount opens the discard confirmation", async () => {
  await renderTrade();
  fireEvent.changeText(await screen.findByLabelText("Alacağınız"), "2");

  await act(async () => navigationRef.goBack());

  expect(await screen.findByText("Girdiğiniz bilgiler silinsin mi?")).toBeOnTheScreen();
});

test("going back with an unchanged preset amount needs no confirmation", async () => {
  await renderTrade(SAVED_TRADE);
  await findConfirmButton();

  await act(async () => navigationRef.goBack());

  expect(navigationRef.getCurrentRoute().name).toBe("HomeTab");
});

test("an ambiguous amount is a field error", async () => {
  await renderTrade();

  fireEvent.changeText(await screen.findByLabelText("Ödeyeceğiniz"), "990,098");

  expect(screen.getByText("Tutarı 1.250,75 biçiminde yazın.")).toBeOnTheScreen();
});

test("changing the amount discards the previous quote immediately", async () => {
  await renderTrade(SAVED_TRADE);
  await findConfirmButton();

  fireEvent.changeText(screen.getByLabelText("Alacağınız"), "3");

  expect(screen.getByRole("button", { name: "Fiyat alınıyor" })).toBeDisabled();
});

test("a shortfall is shown inline and blocks the trade", async () => {
  await renderWithQuote(buildQuote({ shortfall: "11546.85" }));

  expect(await findConfirmButton()).toBeDisabled();
  expect(screen.getByText("Bakiye yetersiz. ₺11.546,85 eksik.")).toBeOnTheScreen();
});

test("a quote that is 31 seconds old disables confirm and offers a refresh", async () => {
  await renderTrade(SAVED_TRADE);
  const button = await findConfirmButton();

  await act(async () => synchronizeServerClock(Date.now() + 31_000));

  await screen.findByRole("button", { name: "Fiyatı yenile" });
  expect(button).toBeDisabled();
});

test.each([TEN_MINUTES, -TEN_MINUTES])(
  "a quote lasts 30 seconds on a phone whose clock is off by %d ms",
  async (offset) => {
    const serverTime = Date.now() + offset;
    await renderWithQuote(buildQuote({}, serverTime));

    await act(async () => synchronizeServerClock(serverTime));

    expect(await findConfirmButton()).toBeEnabled();
    expect(await screen.findByText(/^(30|2[0-9]) sn$/)).toBeOnTheScreen();
  },
);

test("a 410 forces a refresh, and the new quote can be traded", async () => {
  const { api } = await renderTrade(SAVED_TRADE);
  api.injectFault("POST /fx-trades", { status: 410, problem: { errorCode: "quote_expired" } });
  fireEvent.press(await findConfirmButton());
  fireEvent.press(await screen.findByRole("button", { name: "Fiyatı yenile" }));
  api.clearFaults();

  fireEvent.press(await findConfirmButton());

  await screen.findByText("Alış tamamlandı");
  expect(api.listRequests("POST /fx-trades").at(-1).body).toEqual({ quoteId: "quote-2" });
});

test("a double tap trades once", async () => {
  const { api } = await renderTrade(SAVED_TRADE);
  const button = await findConfirmButton();

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText("Alış tamamlandı");
  expect(api.listRequests("POST /fx-trades")).toHaveLength(1);
});

test("a lost response still opens the receipt", async () => {
  const { api } = await renderTrade(SAVED_TRADE);
  api.injectFault("POST /fx-trades", { lose: "response" });

  fireEvent.press(await findConfirmButton());

  expect(await screen.findByText("Alış tamamlandı")).toBeOnTheScreen();
});

test("a quote cannot be confirmed offline", async () => {
  await renderTrade(SAVED_TRADE);
  const button = await findConfirmButton();

  await setConnection(false);

  await waitFor(() => expect(button).toBeDisabled());
});

test("a saved trade whose account is closed does not apply its amount to another asset", async () => {
  await renderTrade({ ...SAVED_TRADE, toAccountId: "closed-account", toAmount: "500.00" });

  expect(await screen.findByLabelText("Alacağınız")).toHaveDisplayValue("");
});

test("a typed quantity is kept when buying changes to selling", async () => {
  await renderTrade();
  fireEvent.changeText(await screen.findByLabelText("Alacağınız"), "2");

  fireEvent.press(screen.getByRole("tab", { name: "Sat" }));

  expect(screen.getByLabelText("Satacağınız")).toHaveDisplayValue("2");
});

test("selling from an empty account offers to buy its asset", async () => {
  await renderTrade({ fromCurrency: "USD" });

  fireEvent.press(await screen.findByRole("button", { name: "Satın al" }));

  expect(screen.getByRole("button", { name: /^Alınacak varlık.*Amerikan doları/ })).toBeVisible();
});

test("selling from a funded account does not offer to buy", async () => {
  const api = createInMemoryApi();
  api.state.accounts.push(buildAccount({ id: "funded-account", currency: "USD" }));

  await renderTrade({ fromCurrency: "USD" }, api);

  await screen.findByLabelText("Satacağınız");
  expect(screen.queryByRole("button", { name: "Satın al" })).toBeNull();
});

test("a typed quantity is not applied to another asset", async () => {
  await renderTrade();
  fireEvent.changeText(await screen.findByLabelText("Alacağınız"), "2");

  fireEvent.press(screen.getByRole("button", { name: /^Alınacak varlık/ }));
  fireEvent.press(screen.getByRole("radio", { name: /Amerikan doları/ }));

  expect(screen.getByLabelText("Alacağınız")).toHaveDisplayValue("");
});

test("the cross rate of gold in silver has two decimals", async () => {
  await renderTrade({ fromCurrency: "XAU", toCurrency: "XAG" });

  expect(await screen.findByText(/^1.gr altın = 74,64.gr gümüş$/)).toBeOnTheScreen();
});

test.each([
  ["5743.880000", /^1.gr altın = ₺5\.743,88$/],
  ["5743.874000", /^1.gr altın = ₺5\.743,874$/],
])("a receipt shows the stored gold price %s without rounding it", async (price, expected) => {
  const api = createInMemoryApi();
  const trade = { ...buildQuote({ price }), id: "trade", status: "completed" };
  api.setResponse("GET /fx-trades/trade", trade);

  await renderApp({ api, screen: { name: "TradeReceipt", params: { tradeId: "trade" } } });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("the receipt of a corrected trade says that it was reversed", async () => {
  const api = createInMemoryApi();
  const trade = { ...buildQuote(), id: "trade", status: "completed" };
  api.setResponse("GET /fx-trades/trade", { ...trade, correctedAt: "2027-02-03T09:30:00Z" });

  await renderApp({ api, screen: { name: "TradeReceipt", params: { tradeId: "trade" } } });

  expect(await screen.findByText("İşlem geri alındı")).toBeOnTheScreen();
  expect(screen.queryByText(/tamamlandı/)).not.toBeOnTheScreen();
});
