import { fireEvent, screen } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { renderApp } from "@/dev/testing/renderApp";

const HOLDS_ROUTE = "GET /accounts/try-account/holds";
const HOLD = {
  id: "hold",
  subjectType: "transfer",
  subjectId: "transfer",
  counterparty: "Gülşen Çağlar",
  amount: "250.00",
  createdAt: "2026-01-05T09:00:00Z",
};

function openHoldsWithServerError() {
  const api = createInMemoryApi();
  api.injectFault(HOLDS_ROUTE, { status: 500 });
  return renderApp({ api, screen: { name: "AccountHolds", params: { accountId: "try-account" } } });
}

test("a failed load of the holds shows an error, not the empty state", async () => {
  await openHoldsWithServerError();

  await screen.findByText("Bilgiler yüklenemedi");

  expect(screen.queryByText("Bloke tutar yok")).not.toBeOnTheScreen();
});

test("a retry after a failed load shows the holds", async () => {
  const { api } = await openHoldsWithServerError();
  const retryButton = await screen.findByRole("button", { name: "Tekrar dene" });
  api.clearFaults();
  api.setResponse(HOLDS_ROUTE, { items: [HOLD], nextCursor: null });

  fireEvent.press(retryButton);

  expect(await screen.findByText("Gülşen Çağlar")).toBeOnTheScreen();
});
