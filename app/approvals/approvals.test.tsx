import { act, fireEvent, screen } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildApproval } from "@/dev/api/approvals";
import { buildUser, OTP_CODE } from "@/dev/api/state";
import { renderApp, setConnection } from "@/dev/testing/renderApp";

const TAB = { name: "Tabs", params: { screen: "ApprovalsTab" } };
const DETAIL = { name: "ApprovalDetail", params: { approvalId: "packaging" } };

function createApproverApi() {
  const api = createInMemoryApi();
  api.state.user = buildUser({
    kind: "corporate",
    role: "approver",
    capabilities: ["manage_session", "manage_profile", "view", "approve"],
  });
  return api;
}

async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

async function enterCode() {
  const field = await screen.findByLabelText("Onay kodu");
  await act(async () => fireEvent.changeText(field, OTP_CODE));
}

async function startBatchApproval() {
  await pressButton("Seç");
  await pressButton("Tümünü seç");
  await pressButton("Onayla");
}

test("the pending list names the maker and the source balance", async () => {
  await renderApp({ api: createApproverApi(), screen: TAB });

  const card = await screen.findByRole("button", { name: /Ege Ambalaj/ });

  expect(card).toHaveTextContent(/₺15\.000,00.*Hazırlayan Can Öztürk.*Kullanılabilir ₺100\.000,00/);
});

test("approving shows who approved", async () => {
  await renderApp({ api: createApproverApi(), screen: DETAIL });

  await pressButton("Onayla");
  await enterCode();

  expect(await screen.findByText("Murat Demir onayladı")).toBeOnTheScreen();
});

test("the timeline of a transfer that staff reversed ends with the reversal", async () => {
  const api = createApproverApi();
  const transfer = {
    ...buildApproval().transfer,
    status: "sent",
    correctedAt: "2027-02-02T07:00:00Z",
  };
  api.setResponse("GET /approvals/packaging", buildApproval({ status: "approved", transfer }));

  await renderApp({ api, screen: DETAIL });

  expect(await screen.findByText("Transfer geri alındı")).toBeOnTheScreen();
});

test("a rejection needs a reason", async () => {
  await renderApp({ api: createApproverApi(), screen: DETAIL });

  await pressButton("Reddet");
  await pressButton("Devam");

  expect(await screen.findByText("Bir gerekçe yazın veya seçin.")).toBeOnTheScreen();
});

test("the chosen reason is sent with the rejection", async () => {
  const { api } = await renderApp({ api: createApproverApi(), screen: DETAIL });

  await pressButton("Reddet");
  await act(async () => fireEvent.press(screen.getByRole("checkbox", { name: "Belge eksik" })));
  await pressButton("Devam");
  await enterCode();

  await screen.findByText("İşlem reddedildi");
  const [{ body }] = api.listRequests("POST /approvals/packaging/decision");
  expect(body).toMatchObject({ decision: "reject", reason: "Belge eksik" });
});

test("a decision whose response was lost shows its outcome and is sent once", async () => {
  const { api } = await renderApp({ api: createApproverApi(), screen: DETAIL });
  api.injectFault("POST /approvals/packaging/decision", { lose: "response" });

  await pressButton("Onayla");
  await enterCode();

  await screen.findByText("İşlem onaylandı");
  expect(api.listRequests("POST /approvals/packaging/decision")).toHaveLength(1);
});

test("an item that the account cannot cover cannot be approved", async () => {
  const api = createApproverApi();
  api.setResponse("GET /approvals/packaging", buildApproval({ hasSufficientFunds: false }));

  await renderApp({ api, screen: DETAIL });

  expect(await screen.findByRole("button", { name: "Onayla" })).toBeDisabled();
});

test("nothing can be decided offline", async () => {
  await renderApp({ api: createApproverApi(), screen: DETAIL });
  await screen.findByText("Onayınızı bekliyor");

  await setConnection(false);

  expect(screen.getByRole("button", { name: "Onayla" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Reddet" })).toBeDisabled();
});

test("the code step of a batch shows its total", async () => {
  await renderApp({ api: createApproverApi(), screen: TAB });

  await startBatchApproval();

  expect(await screen.findByText("₺35.000,50")).toBeOnTheScreen();
});

test("the code step of a batch shows its fees", async () => {
  await renderApp({ api: createApproverApi(), screen: TAB });

  await startBatchApproval();

  expect(await screen.findByText("₺33,52")).toBeOnTheScreen();
});

test("a bulk payment shows the fees of its rows", async () => {
  const api = createApproverApi();
  const approval = buildApproval({ kind: "bulk_payment", transfer: null, fee: "8370.00" });
  api.setResponse("GET /approvals/packaging", approval);

  await renderApp({ api, screen: DETAIL });

  expect(await screen.findByText("₺8.370,00")).toBeOnTheScreen();
});

test("a batch result shows the error of a failed item", async () => {
  const { api } = await renderApp({ api: createApproverApi(), screen: TAB });
  const values = { shortfall: "250.00", currency: "TRY" };
  api.setResponse("POST /approvals/batch-decision", {
    results: [
      { approval: buildApproval({ status: "approved" }), problem: null },
      {
        approval: buildApproval({ id: "yarn" }),
        problem: { status: 422, errorCode: "insufficient_funds", values },
      },
    ],
  });

  await startBatchApproval();
  await enterCode();

  expect(await screen.findByText("2 işlemden 1 tanesi onaylandı")).toBeOnTheScreen();
  expect(await screen.findByText("Bakiye yetersiz. ₺250,00 eksik.")).toBeOnTheScreen();
});

test("a failed load shows a retry button and not the empty state", async () => {
  const api = createApproverApi();
  api.injectFault("GET /approvals", { status: 503 });

  await renderApp({ api, screen: TAB });

  expect(await screen.findByRole("button", { name: "Tekrar dene" })).toBeOnTheScreen();
  expect(screen.queryByText("Onay bekleyen işlem yok")).toBeNull();
});
