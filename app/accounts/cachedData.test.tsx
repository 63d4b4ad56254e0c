import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildStatementLine } from "@/dev/api/accounts";
import { PARTICIPATION_ACCOUNT } from "@/dev/api/participation";
import { renderApp } from "@/dev/testing/renderApp";
import { navigationRef } from "@/lib/navigation";

const NO_RESPONSE = { delay: new Promise(() => undefined) };
const TOTAL = "₺486.120,45";
const MATURITY = "Vadeye 12 gün";

beforeEach(() => jest.useFakeTimers());

function advanceSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

/** Returns an in-memory API whose `listUrls` returns the requested URLs. */
function createRecordingApi() {
  const api = createInMemoryApi();
  api.state.accounts.push(PARTICIPATION_ACCOUNT);
  const fetch = jest.fn(api.fetch);
  const listUrls = () => [...new Set(fetch.mock.calls.map(([request]) => request.url))].sort();
  return { ...api, fetch, listUrls };
}

/** Loads Home, waits until its cache is stored, and unmounts the app. */
async function cacheHomeData() {
  const api = createRecordingApi();
  const { unmount } = await renderApp({ api });
  await screen.findByText(MATURITY);
  await advanceSeconds(1);
  await waitFor(async () => expect(await AsyncStorage.getItem("cache/customer")).not.toBeNull());
  unmount();
  return api;
}

async function relaunchWithoutResponses() {
  const api = createRecordingApi();
  api.injectFault("*", NO_RESPONSE);
  await renderApp({ api, isSignedIn: false });
  return api;
}

test("Home is drawn from a warm cache before any response", async () => {
  await cacheHomeData();

  await relaunchWithoutResponses();

  for (const text of [TOTAL, "₺500,00", MATURITY]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("on a warm cache no request of Home waits for another's response", async () => {
  const expectedUrls = (await cacheHomeData()).listUrls();

  const api = await relaunchWithoutResponses();

  await waitFor(() => expect(api.listUrls()).toEqual(expectedUrls));
});

test("on a cold cache no request of Home waits for another's response", async () => {
  const expectedUrls = (await cacheHomeData()).listUrls();
  await AsyncStorage.clear();
  const api = createRecordingApi();
  api.injectFault("*", NO_RESPONSE);

  await renderApp({ api });

  await waitFor(() => expect(api.listUrls()).toEqual(expectedUrls));
});

test("an account's header is drawn before any response", async () => {
  const { api } = await renderApp();
  const row = await screen.findByText("₺500,00");
  api.injectFault("*", NO_RESPONSE);

  fireEvent.press(row);

  expect(screen.getByRole("button", { name: /IBAN'ı kopyala/ })).toBeOnTheScreen();
});

test("a card is drawn from the cached list before any response", async () => {
  const { api } = await renderApp({ screen: { name: "Cards" } });
  await screen.findAllByText(/9034/);
  await act(async () => navigationRef.goBack());
  api.injectFault("*", NO_RESPONSE);

  await act(async () => navigationRef.navigate("Cards", { cardId: "credit-card" }));

  expect(screen.getAllByText(/9034/)[0]).toBeOnTheScreen();
});

test("10,000 statement lines mount a bounded number of rows", async () => {
  const api = createInMemoryApi();
  const items = Array.from({ length: 10_000 }, (_, index) =>
    buildStatementLine({ id: `${index}` }),
  );
  api.setResponse("GET /accounts/try-account/statements", { items, nextCursor: null });

  await renderApp({ api, screen: { name: "AccountDetail", params: { accountId: "try-account" } } });
  await screen.findAllByText("Mehmet Işık");
  await advanceSeconds(1);

  expect(screen.getAllByText("Mehmet Işık").length).toBeLessThan(60);
});
