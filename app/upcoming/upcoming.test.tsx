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

function createShortApi(payment = CARD_STATEMENT) {
  const api = createInMemoryApi();
  api.setResponse("GET /upcoming-payments", { items: [payment], accounts: [PROJECTION] });
  return api;
}

test("one tap prepares a transfer of the shortfall from an account that has it", async () => {
  const api = createShortApi();
  api.state.accounts.push(buildAccount({ id: "savings", available: "9000.00" }));
  await renderApp({ api });

  fireEvent.press(await screen.findByText("Para aktar"));

  const expected = { fromAccountId: "savings", amount: "300.00" };
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: "TransferForm", params: expected });
});

test("without another account, the shortfall leads to the account's IBAN", async () => {
  await renderApp({ api: createShortApi() });

  fireEvent.press(await screen.findByText("Hesaba para getir"));

  expect(navigationRef.getCurrentRoute().name).toBe("ReceiveQr");
});

test("an account that needs its money for its own payments is not offered", async () => {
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
  await renderApp({ api: createShortApi({ ...CARD_STATEMENT, isAutomatic }) });

  fireEvent.press(await screen.findByText("Kervan Kart"));

  expect(navigationRef.getCurrentRoute().name).toBe(expectedName);
});

test("hiding balances hides the shortfall", async () => {
  await renderApp({ api: createShortApi() });
  await screen.findByText("₺300,00 eksik");

  fireEvent.press(screen.getByRole("button", { name: "Bakiyeleri gizle" }));

  expect(screen.queryAllByText(/₺[38]00/)).toEqual([]);
});

test("Home says so when the upcoming payments fail to load", async () => {
  const api = createInMemoryApi();
  api.injectFault("GET /upcoming-payments", { status: 503 });

  await renderApp({ api });

  expect(await screen.findByText(/hizmet veremiyoruz/)).toBeOnTheScreen();
});
