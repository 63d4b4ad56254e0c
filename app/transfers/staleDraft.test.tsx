import { act, fireEvent, screen } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { OTP_CODE } from "@/dev/api/state";
import { buildTransfer, RECIPIENT } from "@/dev/api/transfers";
import { renderApp } from "@/dev/testing/renderApp";
import { navigationRef } from "@/lib/navigation";

const CHALLENGE_ROUTE = "POST /transfers/drafts/transfer/challenge";
const RENEW_BUTTON = "Yeniden gözden geçir";

async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

/** Confirms a saved transaction's review, with `route` set to fail with `errorCode`. */
async function confirmReview(route, errorCode) {
  const api = createInMemoryApi();
  const newDraft = buildTransfer({ id: "new-draft", fee: "16.76" });
  api.setResponse("POST /transfers/drafts", newDraft);
  api.setResponse("GET /transfers/new-draft", newDraft);
  api.injectFault(route, { status: 409, problem: { errorCode } });
  const params = { draftId: "transfer", isEditable: true };
  await renderApp({ api, screen: { name: "TransferReview", params } });
  await pressButton("Onayla ve kod gönder");
  return api;
}

test("an expired draft is created again from its inputs", async () => {
  const api = await confirmReview(CHALLENGE_ROUTE, "draft_expired");

  await pressButton(RENEW_BUTTON);

  expect(api.listRequests("POST /transfers/drafts")[0].body).toMatchObject({
    fromAccountId: "try-account",
    toIban: RECIPIENT.iban,
    amount: "200.00",
  });
});

test("a draft that changed at submission leads to a review with the new fee", async () => {
  await confirmReview("POST /transfers", "draft_changed");
  fireEvent.changeText(await screen.findByLabelText("Onay kodu"), OTP_CODE);

  await pressButton(RENEW_BUTTON);

  expect(await screen.findByText("₺16,76")).toBeOnTheScreen();
});

test("the new draft's review replaces the stale one on the stack", async () => {
  await confirmReview(CHALLENGE_ROUTE, "draft_changed");

  await pressButton(RENEW_BUTTON);

  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: "Tabs" },
    { name: "TransferReview", params: { draftId: "new-draft", isEditable: true } },
  ]);
});

test("a failed renewal shows its cause", async () => {
  const api = await confirmReview(CHALLENGE_ROUTE, "draft_expired");
  api.injectFault("POST /transfers/drafts", { status: 503 });

  await pressButton(RENEW_BUTTON);

  expect(await screen.findByText(/hizmet veremiyoruz/)).toBeOnTheScreen();
});
