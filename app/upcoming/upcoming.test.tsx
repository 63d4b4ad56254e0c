import { fireEvent, screen } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildAccount } from "@/dev/api/state";
import { renderApp } from "@/dev/testing/renderApp";
import { navigationRef } from "@/lib/navigation";

const CARD_STATEMENT = {
  kind: "card_statement",
  subjectId: "credit-card",
  counterparty: "Kervan Kart",
  dueDate: "2999-01-15",
  amount: "800.00",
  currency: "TRY",
  accountId: "try-account",
  isAutomatic: false,
  shortfall: "300.00",
};
const PROJECTION = {
  accountId: "try-account",
  currency: "TRY",
  available: "500.00",
  balances: [{ date: "2999-01-15", balance: "-300.00" }],
  firstShortfall: { date: "2999-01-15", amount: "300.00" },
};

function createApiWithShortfall(payment = CARD_STATEMENT) {
  const api = createInMemoryApi();
  api.setResponse("GET /upcoming-payments", { items: [payment], accounts: [PROJECTION] });
  return api;
}

test("the shortfall banner prefills a transfer from an account with enough funds", async () => {
  const api = createApiWithShortfall();
  api.state.accounts.push(buildAccount({ id: "savings", available: "9000.00" }));
  await renderApp({ api });

  fireEvent.press(await screen.findByText("Para aktar"));

  const expected = { fromAccountId: "savings", amount: "300.00" };
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: "TransferForm", params: expected });
});

test("without another account, the shortfall banner opens the receive-money screen", async () => {
  await renderApp({ api: createApiWithShortfall() });

  fireEvent.press(await screen.findByText("Hesaba para getir"));

  expect(navigationRef.getCurrentRoute().name).toBe("ReceiveQr");
});

test("an account whose projected balance is below the shortfall is not used as the source", async () => {
  const api = createInMemoryApi();
  api.state.accounts.push(buildAccount({ id: "rent", available: "9000.00" }));
  const balances = [{ date: "2999-01-15", balance: "100.00" }];
  const accounts = [
    PROJECTION,
    { ...PROJECTION, accountId: "rent", balances, firstShortfall: null },
  ];
  api.setResponse("GET /upcoming-payments", { items: [CARD_STATEMENT], accounts });

  await renderApp({ api });

  expect(await screen.findByText("Hesaba para getir")).toBeOnTheScreen();
});

test.each([
  [false, "CardPayment"],
  [true, "Cards"],
])("an item with isAutomatic=%s opens %s", async (isAutomatic, expectedName) => {
  await renderApp({ api: createApiWithShortfall({ ...CARD_STATEMENT, isAutomatic }) });

  fireEvent.press(await screen.findByText("Kervan Kart"));

  expect(navigationRef.getCurrentRoute().name).toBe(expectedName);
});

test("hiding balances hides the shortfall", async () => {
  await renderApp({ api: createApiWithShortfall() });
  await screen.findByText("₺300,00 eksik");

  fireEvent.press(screen.getByRole("button", { name: "Bakiyeleri gizle" }));

  expect(screen.queryAllByText(/₺[38]00/)).toEqual([]);
});

test("Home shows an error when the upcoming payments fail to load", async () => {
  const api = createInMemoryApi();
  api.injectFault("GET /upcoming-payments", { status: 503 });

  await renderApp({ api });

  expect(await screen.findByText(/hizmet veremiyoruz/)).toBeOnTheScreen();
});

test("the upcoming payments show an error when the accounts fail to load", async () => {
  const api = createApiWithShortfall();
  api.injectFault("GET /accounts", { status: 503 });

  await renderApp({ api, screen: { name: "UpcomingPayments" } });

  expect(await screen.findByRole("heading", { name: "Hesaplarım" })).toBeOnTheScreen();
});
