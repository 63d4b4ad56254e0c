import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { ListScreen } from "@/components/ListScreen";
import { createInMemoryApi } from "@/dev/api";
import { buildStatementLine, setStatement } from "@/dev/api/accounts";
import { buildUser } from "@/dev/api/state";
import { sharedItems } from "@/dev/device/share";
import { renderApp } from "@/dev/testing/renderApp";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const STATEMENT_ROUTE = "GET /accounts/try-account/statements";

function openScreen(name, api = createInMemoryApi()) {
  return renderApp({ api, screen: { name, params: { accountId: "try-account" } } });
}

async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole("button", { name })).at(-1));
}

function buildLines(count) {
  return Array.from({ length: count }, (_, index) =>
    buildStatementLine({ id: `${count - index}` }),
  );
}

async function selectRange(from, to) {
  await pressButton("Son 1 ay");
  fireEvent.press(await screen.findByRole("checkbox", { name: "Tarih seç" }));
  for (const [field, day] of [
    [/^Başlangıç:/, from],
    [/^Bitiş:/, to],
  ]) {
    await pressButton(field);
    fireEvent.changeText(screen.getByLabelText("YYYY-MM-DD"), day);
  }
}

test("the IBAN is copied without spaces", async () => {
  await openScreen("AccountDetail");

  await pressButton(/IBAN'ı kopyala/);

  await screen.findByText("IBAN kopyalandı.");
  expect(setStringAsync).toHaveBeenCalledWith("TR090999000000104827300001");
});

test("sharing sends the holder with the IBAN", async () => {
  await openScreen("AccountDetail");

  await pressButton("Paylaş");

  expect(sharedItems.at(-1).text).toBe(
    "Elif Yıldız\nKervan Katılım\nTR09 0999 0000 0010 4827 3000 01",
  );
});

test("a custom range is sent as dates without a time zone", async () => {
  const { api } = await openScreen("AccountDetail");
  await selectRange("2025-01-01", "2025-01-31");

  await pressButton("Uygula");

  await waitFor(() =>
    expect(api.listRequests(STATEMENT_ROUTE).at(-1).url).toContain("from=2025-01-01&to=2025-01-31"),
  );
});

test("a range above one year cannot be applied", async () => {
  await openScreen("AccountDetail");

  await selectRange("2024-01-01", "2025-01-02");

  expect(screen.getByText("En fazla 1 yıllık bir aralık seçin.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Uygula" })).toBeDisabled();
});

test("a refresh while paging, with new lines, leaves no gap or duplicate", async () => {
  const api = createInMemoryApi();
  setStatement(api.state, buildLines(70));
  await openScreen("AccountDetail", api);
  await screen.findAllByText("Mehmet Işık");
  const getQuery = () => screen.UNSAFE_getByType(ListScreen).props.query;

  await act(async () => {
    getQuery().loadMore();
    setStatement(api.state, buildLines(73));
    await getQuery().refresh();
  });

  await waitFor(() => expect(getQuery().data).toEqual(buildLines(73)));
  expect(api.listRequests(STATEMENT_ROUTE).length).toBeLessThanOrEqual(5);
});

test("a statement that fails to load shows an error instead of the empty state", async () => {
  const api = createInMemoryApi();
  api.injectFault(STATEMENT_ROUTE, { status: 503 });

  await openScreen("AccountDetail", api);

  expect(await screen.findByRole("button", { name: "Tekrar dene" })).toBeOnTheScreen();
  expect(screen.queryByText("Bu dönemde hareket yok")).toBeNull();
});

test("an export above the line limit asks for a shorter range", async () => {
  const api = createInMemoryApi();
  api.injectFault("GET /accounts/try-account/statement-summary", {
    status: 422,
    problem: { errorCode: "statement_too_long", values: { maxLineCount: "5000" } },
  });

  await openScreen("StatementExport", api);

  expect(await screen.findByText(/en fazla 5\.000 hareket.*kısa bir dönem/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "PDF olarak paylaş" })).toBeDisabled();
});

test("a viewer can neither rename nor close an account", async () => {
  const api = createInMemoryApi();
  api.state.user = buildUser({ kind: "corporate", role: "viewer", capabilities: ["view"] });

  await openScreen("AccountOptions", api);

  await screen.findByText("Açılış tarihi");
  expect(screen.queryByText(/Hesabı kapat|adını değiştir/)).toBeNull();
});

test("cancelling an edited account name asks for confirmation", async () => {
  await openScreen("AccountOptions");
  await pressButton("Hesabın adını değiştir");
  fireEvent.changeText(await screen.findByLabelText("Hesap adı"), "Maaş");

  await pressButton("Vazgeç");

  expect(screen.getByRole("button", { name: "Düzenlemeye devam et" })).toBeOnTheScreen();
});

test("a kind outside the common ones filters the statement", async () => {
  const { api } = await openScreen("AccountDetail");
  await pressButton("Son 1 ay");
  await pressButton("Diğer");
  fireEvent.press(screen.getByRole("checkbox", { name: "Kâr payı" }));

  await pressButton("Uygula");

  await waitFor(() =>
    expect(api.listRequests(STATEMENT_ROUTE).at(-1).url).toContain("kind=profit_share"),
  );
});

test("the account list shows an error when the closed accounts fail to load", async () => {
  const api = createInMemoryApi();
  api.injectFault("GET /closed-accounts", { status: 503 });

  await renderApp({ api, screen: { name: "Accounts" } });

  expect(await screen.findByRole("heading", { name: "Kapatılan hesaplar" })).toBeOnTheScreen();
});

test("the export shows an error when its account fails to load", async () => {
  const api = createInMemoryApi();
  api.state.accounts = [];
  api.injectFault("GET /accounts/try-account", { status: 503 });

  await openScreen("StatementExport", api);

  expect(await screen.findByText(/hizmet veremiyoruz/)).toBeOnTheScreen();
});

test("a debit whose transfer fails to load is resent with the line's amount", async () => {
  const api = createInMemoryApi();
  const line = buildStatementLine({ isCounterpartyPayable: true });
  setStatement(api.state, [line]);
  api.injectFault("GET /transfers/transfer", { status: 503 });
  const params = { accountId: "try-account", lineId: line.id };
  await renderApp({ api, screen: { name: "StatementLine", params } });

  fireEvent.press(await screen.findByRole("button", { name: "Yeniden gönder", disabled: false }));

  expect(await screen.findByDisplayValue("70,00")).toBeOnTheScreen();
});

test("a card purchase's detail names its spending category", async () => {
  const api = createInMemoryApi();
  const line = buildStatementLine({ kind: "card_purchase", category: "health" });
  setStatement(api.state, [line]);
  const params = { accountId: "try-account", lineId: line.id };

  await renderApp({ api, screen: { name: "StatementLine", params } });

  expect(await screen.findByText("Sağlık")).toBeOnTheScreen();
});
