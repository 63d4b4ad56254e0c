import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildSavedTransfer } from "@/dev/api/saved";
import { buildPreview } from "@/dev/api/transfers";
import { renderApp, setConnection } from "@/dev/testing/renderApp";
import { navigationRef } from "@/lib/navigation";

async function renderList(overrides, api = createInMemoryApi()) {
  api.setResponse("GET /saved-transactions", { items: [buildSavedTransfer(overrides)] });
  await renderApp({ api, screen: { name: "SavedTransactions" } });
  await screen.findByRole("button", { name: "Kira: düzenle" });
  return { api, row: screen.getAllByRole("button", { name: /Kira/ })[0] };
}

test("a closed source account shows a message and creates no draft", async () => {
  const { api, row } = await renderList({ availability: "account_closed" });

  fireEvent.press(row);

  expect(await screen.findByText(/“Kira” işleminin kullandığı hesap kapatıldı/)).toBeOnTheScreen();
  expect(api.listRequests("POST /transfers/drafts")).toEqual([]);
});

test("insufficient funds open the prefilled form with the inline error", async () => {
  const { api, row } = await renderList();
  const problem = { errorCode: "insufficient_funds", fieldErrors: [{ field: "amount" }] };
  api.injectFault("POST /transfers/drafts", { status: 422, problem });
  api.setResponse("POST /transfers/preview", buildPreview({ shortfall: "10.00" }));

  fireEvent.press(row);

  expect(await screen.findByText(/Bakiye yetersiz/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Alıcı adı")).toHaveDisplayValue("Mehmet Işık");
});

test("a double tap creates one draft", async () => {
  const { api, row } = await renderList();

  fireEvent.press(row);
  fireEvent.press(row);

  await screen.findByRole("button", { name: "Onayla ve kod gönder" });
  expect(api.listRequests("POST /transfers/drafts")).toHaveLength(1);
});

test.each([
  ["fx", "Trade", { fromAccountId: "try-account", toAccountId: "xau-account", toAmount: "1.00" }],
  [
    "loan_repay",
    "RepaymentReview",
    { loanId: "loan", accountId: "try-account", installmentCount: 2 },
  ],
])("a saved %s opens %s with its payload", async (kind, name, payload) => {
  const { row } = await renderList({ kind, payload });

  fireEvent.press(row);

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params: payload }),
  );
});

test("saved transactions are disabled offline", async () => {
  await renderList();

  await setConnection(false);

  expect(screen.getAllByRole("button", { name: /Kira/ })[0]).toBeDisabled();
});

test("a duplicate name stays in the field with its error", async () => {
  const { api } = await renderList();
  const problem = { errorCode: "saved_name_taken", fieldErrors: [{ field: "name" }] };
  api.injectFault("PATCH /saved-transactions/saved", { status: 422, problem });
  fireEvent.press(screen.getByRole("button", { name: "Kira: düzenle" }));
  fireEvent.changeText(await screen.findByLabelText("İşlem adı"), "Annem");

  fireEvent.press(screen.getByRole("button", { name: "Kaydet" }));

  expect(await screen.findByText("Bu adla kayıtlı başka bir işleminiz var.")).toBeOnTheScreen();
  expect(screen.getByLabelText("İşlem adı")).toHaveDisplayValue("Annem");
});

test("closing the sheet with a changed name asks for confirmation", async () => {
  await renderList();
  fireEvent.press(screen.getByRole("button", { name: "Kira: düzenle" }));
  fireEvent.changeText(await screen.findByLabelText("İşlem adı"), "Annem");

  fireEvent.press(screen.getByRole("button", { name: "Kapat" }));

  expect(screen.getByRole("button", { name: "Düzenlemeye devam et" })).toBeOnTheScreen();
});
