import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildApproval } from "@/dev/api/approvals";
import { buildQuote } from "@/dev/api/markets";
import { buildUser, OTP_CODE } from "@/dev/api/state";
import { renderApp } from "@/dev/testing/renderApp";

const DETAIL = { name: "ApprovalDetail", params: { approvalId: "packaging" } };
const CODE = { name: "ApprovalCode", params: { approvalIds: ["packaging"], decision: "approve" } };
const VIEWER_CAPABILITIES = ["manage_session", "manage_profile", "view"];
const TRADE = {
  kind: "trade",
  transfer: null,
  trade: { toAccountId: "xau-account", toAmount: "2.00", toCurrency: "XAU", isToAmountFixed: true },
};

function createApiWithItem(overrides = {}) {
  const api = createInMemoryApi();
  const capabilities = [...VIEWER_CAPABILITIES, "approve"];
  api.state.user = buildUser({ kind: "corporate", role: "approver", capabilities });
  const approval = buildApproval(overrides);
  api.setResponse("GET /approvals/packaging", approval);
  api.setResponse("GET /approvals/batch", { items: [approval], nextCursor: null });
  return api;
}

test("an item shows who has signed", async () => {
  const signatures = [{ name: "Ece Şahin", signedAt: "2027-02-01T08:00:00Z" }];
  const api = createApiWithItem({ requiredApprovalCount: 2, signatures });

  await renderApp({ api, screen: DETAIL });

  expect(await screen.findByText("Ece Şahin imzaladı")).toBeOnTheScreen();
});

test("an item with an obstacle shows its message and disables approval", async () => {
  const api = createApiWithItem({ obstacle: "approval_limit_exceeded" });

  await renderApp({ api, screen: DETAIL });

  expect(await screen.findByText(/onay limitinizi aşıyor/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Onayla" })).toBeDisabled();
});

test("the code step of a first signature says that a second approval is needed", async () => {
  const api = createApiWithItem({ requiredApprovalCount: 2, isLastApproval: false });

  await renderApp({ api, screen: CODE });

  expect(await screen.findByText(/ikinci onaydan sonra/)).toBeOnTheScreen();
});

test("a trade is approved at the quote that the approver saw", async () => {
  const { api } = await renderApp({ api: createApiWithItem(TRADE), screen: CODE });
  await screen.findByText("₺12.046,85");

  const field = await screen.findByLabelText("Onay kodu");
  await act(async () => fireEvent.changeText(field, OTP_CODE));

  expect(api.listRequests("POST /approvals/packaging/decision")[0].body.quoteId).toBe("quote-1");
});

test("an expired quote offers a new price", async () => {
  const api = createApiWithItem(TRADE);
  api.setResponse("POST /approvals/packaging/quote", buildQuote({}, 0));

  await renderApp({ api, screen: CODE });

  expect(await screen.findByRole("button", { name: /yenile/i })).toBeOnTheScreen();
});

test("a demoted approver loses the Approvals tab", async () => {
  const api = createApiWithItem();
  await renderApp({ api });
  const tab = await screen.findByText("Onaylar");
  api.state.user = buildUser({
    kind: "corporate",
    role: "viewer",
    capabilities: VIEWER_CAPABILITIES,
  });
  api.injectFault("GET /approvals", { status: 403 });

  await act(async () => fireEvent.press(tab));

  await waitFor(() => expect(screen.queryAllByText("Onaylar")).toHaveLength(0));
});
