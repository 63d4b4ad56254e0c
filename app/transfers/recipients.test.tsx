import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildStatementLine } from "@/dev/api/accounts";
import { buildTransfer, RECIPIENT } from "@/dev/api/transfers";
import { renderApp } from "@/dev/testing/renderApp";

const PAYMENT = { toIban: RECIPIENT.iban, toName: RECIPIENT.name, amount: "200.00" };

async function submitForm(params, problem) {
  const api = createInMemoryApi();
  if (problem) api.injectFault("POST /transfers/drafts", { status: 422, problem });
  await renderApp({ api, screen: { name: "TransferForm", params: { ...PAYMENT, ...params } } });
  await screen.findByLabelText("Tutar");
  fireEvent.press(screen.getByRole("button", { name: "Devam" }));
  return api;
}

async function getDraftBody(api) {
  await waitFor(() => expect(api.listRequests("POST /transfers/drafts")).toHaveLength(1));
  return api.listRequests("POST /transfers/drafts")[0].body;
}

test("a name mismatch for a listed recipient opens the name field", async () => {
  const problem = { errorCode: "recipient_name_mismatch", fieldErrors: [{ field: "toName" }] };

  await submitForm({ recipientMode: "saved" }, problem);

  expect(await screen.findByText(/hesap sahibiyle eşleşmiyor/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Alıcı adı")).toHaveDisplayValue("Mehmet Işık");
});

test("a Kolay Adres with a new holder has to be looked up again", async () => {
  const problem = {
    errorCode: "easy_address_holder_changed",
    fieldErrors: [{ field: "easyAddress" }],
  };

  await submitForm({ easyAddress: "VKN5401234565" }, problem);

  expect(await screen.findByText(/başka birine ait olabilir/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Alıcının vergi kimlik numarası")).toHaveDisplayValue("5401234565");
});

test("a draft includes the qrSessionId of its scanned code", async () => {
  const api = await submitForm({ qrSessionId: "qr-session" });

  expect((await getDraftBody(api)).qrSessionId).toBe("qr-session");
});

test("an EFT that is sent again stays an EFT", async () => {
  const api = createInMemoryApi();
  api.setResponse("GET /transfers/transfer", buildTransfer({ status: "cancelled", type: "eft" }));
  await renderApp({ api, screen: { name: "TransferReceipt", params: { transferId: "transfer" } } });
  fireEvent.press(await screen.findByRole("button", { name: "Yeniden gönder" }));

  fireEvent.press(await screen.findByRole("button", { name: "Devam" }));

  expect((await getDraftBody(api)).type).toBe("eft");
});

test("an incoming payment can be sent back to its sender", async () => {
  const api = createInMemoryApi();
  api.setResponse("GET /accounts/try-account/statements/1", {
    ...buildStatementLine({ amount: "70.00" }),
    counterpartyIban: RECIPIENT.iban,
    isCounterpartyPayable: true,
  });
  const params = { accountId: "try-account", lineId: "1" };
  await renderApp({ api, screen: { name: "StatementLine", params } });

  fireEvent.press(await screen.findByRole("button", { name: "Geri gönder" }));

  expect(await screen.findByLabelText("Alıcı IBAN")).toHaveDisplayValue(/^TR06 0006/);
});

test("a statement line that staff corrected is marked as reversed", async () => {
  const api = createInMemoryApi();
  const line = { ...buildStatementLine({ amount: "70.00" }), correctedAt: "2027-01-05T09:00:00Z" };
  api.setResponse("GET /accounts/try-account/statements/1", line);
  const params = { accountId: "try-account", lineId: "1" };

  await renderApp({ api, screen: { name: "StatementLine", params } });

  expect(await screen.findByText(/düzeltme kaydıyla geri alındı/)).toBeOnTheScreen();
});

test("an edit sheet that is reopened while it fades out stays open", async () => {
  await renderApp({ screen: { name: "Recipients" } });
  fireEvent.press(await screen.findByRole("button", { name: /düzenle/ }));
  const { onDismiss } = screen.UNSAFE_getByProps({ visible: true, transparent: true }).props;
  fireEvent.press(screen.getByRole("button", { name: "Kapat" }));

  fireEvent.press(screen.getByRole("button", { name: /düzenle/ }));
  await act(async () => onDismiss?.());

  expect(screen.getByLabelText("Kısa ad")).toBeOnTheScreen();
});
