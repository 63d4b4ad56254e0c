import { fireEvent, screen } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildTerm, PARTICIPATION_ACCOUNT } from "@/dev/api/participation";
import { buildUser } from "@/dev/api/state";
import { renderApp, setConnection } from "@/dev/testing/renderApp";

const PATH = `/accounts/${PARTICIPATION_ACCOUNT.id}/participation`;
const CONFIRM_BUTTON = { name: "Çek ve hesabı kapat" };

function openScreen(name, api = createInMemoryApi()) {
  api.state.accounts.push({ ...PARTICIPATION_ACCOUNT });
  const params = { accountId: PARTICIPATION_ACCOUNT.id, participationId: "participation" };
  return renderApp({ api, screen: { name, params } });
}

test("the detail shows the net profit so far", async () => {
  await openScreen("ParticipationDetail");

  expect(await screen.findByText("+₺82,50")).toBeOnTheScreen();
});

test("a loss is calculated without withholding", async () => {
  const api = createInMemoryApi();
  const term = buildTerm({ status: "matured", grossProfit: "-100.00", netProfit: "-100.00" });
  api.setResponse(`GET ${PATH}/payouts`, { items: [term], nextCursor: null });
  await openScreen("ParticipationDetail", api);

  fireEvent.press(await screen.findByText("Zarar payı"));

  expect(await screen.findByText("Birim sayısı")).toBeOnTheScreen();
  expect(screen.queryByText(/Stopaj/)).toBeNull();
});

test("a viewer cannot withdraw", async () => {
  const api = createInMemoryApi();
  api.state.user = buildUser({ kind: "corporate", role: "viewer", capabilities: ["view"] });

  await openScreen("ParticipationDetail", api);

  await screen.findByRole("button", { name: "Hesaplama" });
  expect(screen.queryByRole("button", { name: "Vadeyi boz" })).toBeNull();
});

test("a withdrawal shows the profit that it forfeits", async () => {
  await openScreen("ParticipationWithdrawal");

  expect(await screen.findByText(/biriken ₺82,50 kâr payını alamazsınız/)).toBeOnTheScreen();
});

test("a changed payout is shown before the customer confirms again", async () => {
  const { api } = await openScreen("ParticipationWithdrawal");
  const button = await screen.findByRole("button", CONFIRM_BUTTON);
  const problem = { errorCode: "participation_withdrawal_changed" };
  api.injectFault(`POST ${PATH}/withdrawal`, { status: 409, problem });
  api.setResponse(`GET ${PATH}/withdrawal`, {
    principal: "10200.00",
    forfeitedProfit: "0.00",
    loss: "50.00",
    payoutAmount: "10150.00",
  });

  fireEvent.press(button);

  expect(await screen.findByText("₺10.150,00")).toBeOnTheScreen();
});

test("a withdrawal whose response is lost shows its result", async () => {
  const { api } = await openScreen("ParticipationWithdrawal");
  api.injectFault(`POST ${PATH}/withdrawal`, { lose: "response" });

  fireEvent.press(await screen.findByRole("button", CONFIRM_BUTTON));

  expect(await screen.findByText("Paranız hesabınıza aktarıldı")).toBeOnTheScreen();
});

test("a withdrawal cannot be confirmed offline", async () => {
  await openScreen("ParticipationWithdrawal");
  const button = await screen.findByRole("button", CONFIRM_BUTTON);

  await setConnection(false);

  expect(button).toBeDisabled();
});

test("a maturity instruction is saved with the account that receives the money", async () => {
  const { api } = await openScreen("ParticipationDetail");
  fireEvent.press(await screen.findByRole("button", { name: "Vade sonunda: Tamamını yenile" }));

  fireEvent.press(await screen.findByText("Kâr payını aktar"));

  await screen.findByRole("button", { name: "Vade sonunda: Kâr payını aktar" });
  const [{ body }] = api.listRequests(`PUT ${PATH}/instruction`);
  expect(body).toEqual({ instruction: "pay_out_profit", toAccountId: "try-account" });
});

test("the opening estimate is marked as outdated after the amount changes", async () => {
  await renderApp({ screen: { name: "OpenAccount", params: { type: "participation" } } });
  fireEvent.changeText(await screen.findByLabelText("Açılış tutarı"), "300");
  await screen.findByText("Tahmini net kâr payı");

  fireEvent.changeText(screen.getByLabelText("Açılış tutarı"), "400");

  expect(screen.getByLabelText("Yeniden hesaplanıyor")).toBeOnTheScreen();
});
