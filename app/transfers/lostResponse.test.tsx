import { act, fireEvent, screen } from "@testing-library/react-native";

import { OTP_CODE } from "@/dev/api/state";
import { renderApp } from "@/dev/testing/renderApp";
import { navigationRef } from "@/lib/navigation";

const CODE_SCREEN = { name: "TransferCode", params: { draftId: "transfer" } };
const UNKNOWN_TITLE = "İşleminizin sonucu bekleniyor";
const NO_MONEY_MOVED = /hesabınızdan para çıkmadı/;

beforeEach(() => jest.useFakeTimers());

async function advanceSeconds(seconds) {
  // Each poll is scheduled by a render, so time passes in steps.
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

test("an unanswered request is not reported as failed while it can still commit", async () => {
  await submitUnansweredTransfer("POST /transfers", "request");

  await advanceSeconds(50);

  expect(screen.getByText(UNKNOWN_TITLE)).toBeOnTheScreen();
});

test("a request that commits late ends in the receipt", async () => {
  const { api } = await submitUnansweredTransfer("POST /transfers", "request");
  const [{ url, headers, body }] = api.listRequests("POST /transfers");
  await advanceSeconds(20);

  await api.fetch(url, { method: "POST", headers, body: JSON.stringify(body) });
  await advanceSeconds(5);

  expect(await screen.findByText("Transfer gönderildi")).toBeOnTheScreen();
});

test("a lost request is reported as not sent once it can no longer commit", async () => {
  await submitUnansweredTransfer("POST /transfers", "request");

  await advanceSeconds(66);

  expect(await screen.findByText(NO_MONEY_MOVED)).toBeOnTheScreen();
});

test("a lost request that was reported is not reported again on another screen", async () => {
  await submitUnansweredTransfer("POST /transfers", "request");
  await advanceSeconds(66);
  await screen.findByText(NO_MONEY_MOVED);

  await act(async () => navigationRef.goBack());
  await advanceSeconds(5);

  expect(screen.queryByText(NO_MONEY_MOVED)).toBeNull();
});

test("an unknown outcome is resolved to the receipt after a restart", async () => {
  const { api, unmount } = await submitUnansweredTransfer("*", "response");
  unmount();

  await renderApp({ api });

  expect(await screen.findByText("Transfer gönderildi")).toBeOnTheScreen();
});

test("a recovered transfer is never drawn from its cached draft", async () => {
  const { api } = await submitUnansweredTransfer("*", "response");
  api.injectFault("GET /transfers/transfer", { delay: 4000 });
  await act(async () => navigationRef.goBack());

  for (let second = 0; second < 20; second++) {
    await advanceSeconds(1);
    expect(screen.queryByText("Transfer gönderilmedi")).toBeNull();
  }

  expect(screen.getByText("Transfer gönderildi")).toBeOnTheScreen();
});
