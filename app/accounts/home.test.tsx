import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildStatementLine } from "@/dev/api/accounts";
import { PARTICIPATION_ACCOUNT } from "@/dev/api/participation";
import { buildUser } from "@/dev/api/state";
import { renderApp } from "@/dev/testing/renderApp";
import { navigationRef } from "@/lib/navigation";

test("hiding balances hides the total and the accounts' amounts", async () => {
  await renderApp();
  await screen.findByText("₺486.120,45");

  fireEvent.press(screen.getByRole("button", { name: "Bakiyeleri gizle" }));

  expect(screen.queryAllByText(/₺(486|500)/)).toEqual([]);
});

test("pull to refresh shows the new balance", async () => {
  const { api } = await renderApp();
  await screen.findByText("₺500,00");
  api.state.accounts[0].balance = "750.00";

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText("₺750,00")).toBeOnTheScreen();
});

test("a participation account shows its days to maturity", async () => {
  const api = createInMemoryApi();
  api.state.accounts.push(PARTICIPATION_ACCOUNT);

  await renderApp({ api });

  expect(await screen.findByText("Vadeye 12 gün")).toBeOnTheScreen();
});

test("the accounts still show when the total fails to load", async () => {
  const api = createInMemoryApi();
  api.injectFault("GET /assets", { status: 503 });

  await renderApp({ api });

  expect(await screen.findByText(/hizmet veremiyoruz/)).toBeOnTheScreen();
  expect(await screen.findByText("₺500,00")).toBeOnTheScreen();
});

function createCompanyApi(role, capabilities) {
  const api = createInMemoryApi();
  api.state.user = buildUser({ kind: "corporate", role, capabilities });
  return api;
}

test.each([
  ["GET /transactions", "Son hareketler", "viewer", ["view"]],
  ["GET /upcoming-payments", "Yaklaşan ödemeler", "viewer", ["view"]],
  ["GET /transfers", "Bekleyen transferler", "viewer", ["view"]],
  ["GET /approvals", "Onayınızı bekleyenler", "approver", ["view", "approve"]],
  ["GET /company/changes", "Onayınızı bekleyenler", "admin", ["view", "approve", "manage_users"]],
])("a failed %s shows an error under the title %s", async (route, title, role, capabilities) => {
  const api = createCompanyApi(role, capabilities);
  api.injectFault(route, { status: 503 });

  await renderApp({ api });

  expect(await screen.findByRole("alert")).toHaveTextContent(/hizmet veremiyoruz/);
  expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
});

test("retrying a failed section shows its data", async () => {
  const api = createInMemoryApi();
  const line = { ...buildStatementLine(), currency: "TRY", cardId: null };
  api.setResponse("GET /transactions", { items: [line], nextCursor: null });
  api.injectFault("GET /transactions", { status: 503 });
  await renderApp({ api });
  const retryButton = await screen.findByText("Tekrar dene");
  api.clearFaults();

  fireEvent.press(retryButton);

  expect(await screen.findByText("Mehmet Işık")).toBeOnTheScreen();
});

test("an outage of every route shows one error", async () => {
  const api = createInMemoryApi();
  api.injectFault("*", { status: 503 });

  await renderApp({ api });

  await screen.findByText("Bilgiler yüklenemedi");
  expect(screen.getAllByText("Tekrar dene")).toHaveLength(1);
});

test("an admin, who has no Cards tab, opens the cards from a Home tile", async () => {
  await renderApp({ api: createCompanyApi("admin", ["view", "pay", "approve"]) });

  fireEvent.press(await screen.findByRole("button", { name: "Kartlar" }));

  expect(navigationRef.getCurrentRoute().name).toBe("Cards");
});
