import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildAccount } from "@/dev/api/state";
import { renderApp } from "@/dev/testing/renderApp";
import { navigationRef } from "@/lib/navigation";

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

const REVIEW_SCREEN = {
  name: "OpenAccountReview",
  params: { currency: "EUR", branchId: "branch" },
};

async function expectOpenedAccount() {
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe("AccountOpened"));
  expect(navigationRef.getCurrentRoute().params).toEqual({ accountId: expect.any(String) });
}

test("a lost POST /accounts response is recovered without a second request", async () => {
  const { api } = await renderApp({ screen: REVIEW_SCREEN });
  api.injectFault("POST /accounts", { lose: "response" });

  fireEvent.press(await screen.findByRole("button", { name: "Hesabı aç" }));

  await expectOpenedAccount();
  expect(api.listRequests("POST /accounts")).toHaveLength(1);
});

test("an account whose response was lost is shown after a restart", async () => {
  const { api, unmount } = await renderApp({ screen: REVIEW_SCREEN });
  const button = await screen.findByRole("button", { name: "Hesabı aç" });
  api.injectFault("*", { lose: "response" });
  fireEvent.press(button);
  await screen.findByText("İşleminizin sonucu bekleniyor");
  unmount();
  api.clearFaults();

  await renderApp({ api });

  await expectOpenedAccount();
});

test.each([
  ["corporate", "USD", "Ticari hesap"],
  ["corporate", "XAU", "Kıymetli maden hesabı"],
  ["individual", "XAG", "Kıymetli maden hesabı"],
  ["individual", "USD", "Cari hesap"],
])("the review of a new %s %s account names its type", async (kind, currency, expectedType) => {
  const api = createInMemoryApi();
  api.state.user.kind = kind;
  const params = { currency, branchId: "branch" };

  await renderApp({ api, screen: { name: "OpenAccountReview", params } });

  expect(await screen.findByText(expectedType)).toBeOnTheScreen();
});

test("the review of a company's lira account has the account's name as its title", async () => {
  const api = createInMemoryApi();
  api.state.user.kind = "corporate";
  const params = { currency: "TRY", branchId: "branch" };

  await renderApp({ api, screen: { name: "OpenAccountReview", params } });

  expect(await screen.findByRole("heading", { name: "Ticari hesap" })).toBeOnTheScreen();
});

async function openResult(perTxLimit) {
  const api = createInMemoryApi();
  api.state.accounts = [buildAccount({ perTxLimit })];
  await renderApp({ api, screen: { name: "AccountOpened", params: { accountId: "try-account" } } });
  await screen.findByText("IBAN");
}

test("a new account with a limit of zero says who can raise it", async () => {
  await openResult("0.00");

  expect(screen.getByText(/başka bir şirket yöneticisi veya şubeniz/)).toBeOnTheScreen();
});

test("a new account without a limit shows no limit notice", async () => {
  await openResult(null);

  expect(screen.queryByText(/limit/)).toBeNull();
});
