import { fireEvent, screen } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { renderApp } from "@/dev/testing/renderApp";

test("the customer's own branch is preselected", async () => {
  const api = createInMemoryApi();
  const items = [
    { id: "other-branch", name: "Ulus Şubesi", city: "Ankara" },
    { id: "branch", name: "Kadıköy Şubesi", city: "İstanbul" },
  ];
  api.setResponse("GET /branches", { items, nextCursor: null });

  await renderApp({ api, screen: { name: "OpenAccount" } });

  expect(await screen.findByRole("button", { name: "Şube: Kadıköy Şubesi" })).toBeOnTheScreen();
});

test("a lost response to opening an account is repeated under the same key", async () => {
  const params = { currency: "EUR", branchId: "branch" };
  const { api } = await renderApp({ screen: { name: "OpenAccountReview", params } });
  api.injectFault("POST /accounts", { lose: "response" });

  fireEvent.press(await screen.findByRole("button", { name: "Hesabı aç" }));

  await screen.findByText("İşleminizin sonucu bekleniyor");
  const keys = api
    .listRequests("POST /accounts")
    .map((item) => item.headers.get("Idempotency-Key"));
  expect(keys.length).toBeGreaterThan(1);
  expect(new Set(keys).size).toBe(1);
});
