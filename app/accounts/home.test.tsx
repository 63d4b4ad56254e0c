import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { createInMemoryApi } from "@/dev/api";
import { PARTICIPATION_ACCOUNT } from "@/dev/api/participation";
import { renderApp } from "@/dev/testing/renderApp";

test("hiding balances hides the total and the accounts' amounts", async () => {
  await renderApp();
  await screen.findByText("₺486.120,45");

  fireEvent.press(screen.getByRole("button", { name: "Bakiyeleri gizle" }));

  expect(screen.queryAllByText(/₺(486|500)/)).toEqual([]);
});

test("pulling down shows the new balance", async () => {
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
