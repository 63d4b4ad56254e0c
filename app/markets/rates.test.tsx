import { act, fireEvent, screen } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildRates } from "@/dev/api/markets";
import { buildUser } from "@/dev/api/state";
import { renderApp } from "@/dev/testing/renderApp";
import { navigationRef } from "@/lib/navigation";

const DOLLAR_ROW = "Dolar, Banka alış 48,1250, Banka satış 48,6140, %0,84 yükseldi";
const DOLLAR_DETAIL = { name: "RateDetail", params: { currency: "USD" } };
const GOLD_DETAIL = { name: "RateDetail", params: { currency: "XAU" } };

beforeEach(() => jest.useFakeTimers());

async function renderRates(api = createInMemoryApi()) {
  await renderApp({ api, isSignedIn: false, screen: { name: "Rates" } });
  await screen.findByRole("button", { name: DOLLAR_ROW });
  return api;
}

function advanceSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

test("rates refresh every 30 seconds", async () => {
  const api = await renderRates();

  await advanceSeconds(65);

  expect(api.listRequests("GET /rates")).toHaveLength(3);
});

test("rates do not refresh while their screen is unfocused", async () => {
  const api = await renderRates();
  await act(async () => navigationRef.dispatch({ type: "PUSH", payload: { name: "Welcome" } }));

  await advanceSeconds(65);

  expect(api.listRequests("GET /rates")).toHaveLength(1);
});

test("a failed refresh keeps the last rates on screen", async () => {
  const api = await renderRates();
  api.injectFault("GET /rates", { status: 503 });

  await advanceSeconds(31);

  expect(screen.getByText(/Bilgiler yenilenemedi/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: DOLLAR_ROW })).toBeOnTheScreen();
});

test("a stale feed shows the time of its last values", async () => {
  const api = createInMemoryApi();
  const items = buildRates({ isStale: true, at: "2025-01-10T09:30:00Z" });
  api.setResponse("GET /rates", { items, nextCursor: null });

  await renderRates(api);

  expect(screen.getByText(/güncellenemiyor.*10 Oca 2025 12:30/)).toBeOnTheScreen();
});

test("a viewer sees a rate without trade buttons", async () => {
  const api = createInMemoryApi();
  api.state.user = buildUser({ role: "viewer", capabilities: ["view", "manage_profile"] });

  await renderApp({ api, screen: DOLLAR_DETAIL });

  await screen.findByText("USD/TRY · ORTA KUR");
  expect(screen.queryByRole("button", { name: "Al" })).toBeNull();
});

test("a target below the mid rate creates an alert with direction=below", async () => {
  const { api } = await renderApp({ screen: DOLLAR_DETAIL });
  fireEvent.press(await screen.findByRole("button", { name: "Alarm kur" }));
  fireEvent.changeText(await screen.findByLabelText("Hedef kur"), "47,5");

  fireEvent.press(screen.getByRole("button", { name: "Alarmı kaydet" }));

  await screen.findByText("₺47,50 veya altı");
  expect(api.listRequests("POST /rate-alerts")[0].body).toEqual({
    currency: "USD",
    direction: "below",
    price: "47.50",
  });
});

test("closing the alert sheet keeps a typed price", async () => {
  await renderApp({ screen: DOLLAR_DETAIL });
  fireEvent.press(await screen.findByRole("button", { name: "Alarm kur" }));
  fireEvent.changeText(await screen.findByLabelText("Hedef kur"), "47,5");
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Kapat" })));

  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Alarm kur" })));

  expect(screen.getByLabelText("Hedef kur")).toHaveDisplayValue("47,5");
});

test("a gold alert with four decimals fails validation", async () => {
  const { api } = await renderApp({ screen: GOLD_DETAIL });
  fireEvent.press(await screen.findByRole("button", { name: "Alarm kur" }));
  fireEvent.changeText(await screen.findByLabelText("Hedef kur"), "6100,1234");

  fireEvent.press(screen.getByRole("button", { name: "Alarmı kaydet" }));

  await screen.findByText("Tutarı 1.250,75 biçiminde yazın.");
  expect(api.listRequests("POST /rate-alerts")).toEqual([]);
});

test("a stored gold alert is listed with two decimals", async () => {
  const api = createInMemoryApi();
  const alert = { id: "alert", currency: "XAU", direction: "above", price: "6100.123400" };
  api.setResponse("GET /rate-alerts", { items: [alert], nextCursor: null });

  await renderApp({ api, screen: GOLD_DETAIL });

  expect(await screen.findByText("₺6.100,12 veya üzeri")).toBeOnTheScreen();
});

test("the gold card shows the change over its chart, with two decimals", async () => {
  await renderRates();

  expect(await screen.findByText("▲ %0,40")).toBeOnTheScreen();
});

test("silver above 100 keeps its four decimals", async () => {
  const api = createInMemoryApi();
  const prices = { buy: "100.123400", mid: "101.123500", sell: "102.123500" };
  const items = buildRates().map((rate) =>
    rate.currency === "XAG" ? { ...rate, ...prices } : rate,
  );
  api.setResponse("GET /rates", { items, nextCursor: null });

  await renderRates(api);

  expect(
    screen.getByRole("button", { name: /alış 100,1234, Banka satış 102,1235/ }),
  ).toBeOnTheScreen();
});
