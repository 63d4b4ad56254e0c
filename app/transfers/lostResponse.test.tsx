import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { OTP_CODE } from "@/dev/api/state";
import { buildTransfer } from "@/dev/api/transfers";
import { renderApp } from "@/dev/testing/renderApp";
import { navigationRef } from "@/lib/navigation";

const CODE_SCREEN = { name: "TransferCode", params: { draftId: "transfer" } };
const UNKNOWN_TITLE = "İşleminizin sonucu bekleniyor";
const NO_MONEY_MOVED = /hesabınızdan para çıkmadı/;

beforeEach(() => jest.useFakeTimers());

async function advanceSeconds(seconds) {
  // Each poll is scheduled by a render, so the timers advance one second at a time.
  for (let second = 0; second < seconds; second++) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

async function submitTransfer(route, fault) {
  const app = await renderApp({ screen: CODE_SCREEN });
  const input = await screen.findByLabelText("Onay kodu");
  app.api.injectFault(route, fault);
  fireEvent.changeText(input, OTP_CODE);
  return app;
}

async function submitUnansweredTransfer(route, lose) {
  const app = await submitTransfer(route, { lose });
  await screen.findByText(UNKNOWN_TITLE);
  app.api.clearFaults();
  return app;
}

test("a response lost after the commit still ends in the receipt", async () => {
  await submitTransfer("POST /transfers", { lose: "response" });

  expect(await screen.findByText("Transfer gönderildi")).toBeOnTheScreen();
});

test("a lost request is reported as not sent as soon as the server closes its key", async () => {
  await submitTransfer("POST /transfers", { lose: "request" });

  expect(await screen.findByText(NO_MONEY_MOVED)).toBeOnTheScreen();
});

test("the outcome stays unknown while the server is unreachable", async () => {
  const { api } = await submitTransfer("*", { lose: "request" });

  await advanceSeconds(90);

  expect(screen.getByText(UNKNOWN_TITLE)).toBeOnTheScreen();
  expect(api.listRequests("POST /transfers")).toHaveLength(1);
});

test.each([404, 429])("a %i from the outcome route leaves the outcome unknown", async (status) => {
  const { api } = await submitUnansweredTransfer("*", "response");
  api.injectFault("POST /outcomes", { status });

  await advanceSeconds(11);

  expect(screen.getByText(UNKNOWN_TITLE)).toBeOnTheScreen();
});

test("a 429 for an automatically retried request ends in the receipt", async () => {
  const { api } = await renderApp({ screen: CODE_SCREEN });
  const input = await screen.findByLabelText("Onay kodu");
  api.injectFault("POST /transfers", { status: 429 });
  api.setResponse("POST /outcomes", { status: "executed", response: buildTransfer() });

  fireEvent.changeText(input, OTP_CODE);

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe("TransferReceipt"));
});

test("a request that commits late ends in the receipt", async () => {
  const { api } = await submitUnansweredTransfer("*", "request");
  const [{ url, headers, body }] = api.listRequests("POST /transfers");

  await api.fetch(url, { method: "POST", headers, body: JSON.stringify(body) });
  await advanceSeconds(5);

  expect(await screen.findByText("Transfer gönderildi")).toBeOnTheScreen();
});

test("a lost request that was reported is not reported again on another screen", async () => {
  await submitTransfer("POST /transfers", { lose: "request" });
  await screen.findByText(NO_MONEY_MOVED);

  await act(async () => navigationRef.goBack());
  await advanceSeconds(5);

  expect(screen.queryByText(NO_MONEY_MOVED)).toBeNull();
});

test("a result that is recovered after going back has no filled form under it", async () => {
  const { api } = await renderApp({
    screen: { name: "TransferReview", params: CODE_SCREEN.params },
  });
  await act(async () => navigationRef.navigate(CODE_SCREEN.name, CODE_SCREEN.params));
  const input = await screen.findByLabelText("Onay kodu");
  api.injectFault("*", { lose: "response" });
  fireEvent.changeText(input, OTP_CODE);
  await screen.findByText(UNKNOWN_TITLE);

  await act(async () => navigationRef.goBack());
  api.clearFaults();
  await advanceSeconds(20);

  const routeNames = navigationRef.getRootState().routes.map((route) => route.name);
  expect(routeNames).toEqual(["Tabs", "TransferReceipt"]);
});

test("an unknown outcome is resolved to the receipt after a restart", async () => {
  const { api, unmount } = await submitUnansweredTransfer("*", "response");
  unmount();

  await renderApp({ api });

  expect(await screen.findByText("Transfer gönderildi")).toBeOnTheScreen();
});

test("a recovered transfer is never rendered from its cached draft", async () => {
  const { api } = await submitUnansweredTransfer("*", "response");
  api.injectFault("GET /transfers/transfer", { delay: 4000 });
  await act(async () => navigationRef.goBack());

  for (let second = 0; second < 20; second++) {
    await advanceSeconds(1);
    expect(screen.queryByText("Transfer gönderilmedi")).toBeNull();
  }

  expect(screen.getByText("Transfer gönderildi")).toBeOnTheScreen();
});
