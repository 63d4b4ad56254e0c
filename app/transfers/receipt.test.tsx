import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildTransfer } from "@/dev/api/transfers";
import { renderApp } from "@/dev/testing/renderApp";

const CORRECTED_FIELDS = { status: "sent", correctedAt: "2027-02-03T09:30:00Z" };

async function renderReceipt(overrides, api = createInMemoryApi()) {
  api.setResponse("GET /transfers/transfer", buildTransfer(overrides));
  await renderApp({ api, screen: { name: "TransferReceipt", params: { transferId: "transfer" } } });
  await screen.findByText("Referans");
  return api;
}

test("a queued EFT shows its date", async () => {
  await renderReceipt({ status: "queued", type: "eft", executionDate: "2027-03-12" });

  expect(screen.getByText(/12 Mart Cuma günü/)).toBeOnTheScreen();
});

test("an unknown return reason is never shown raw", async () => {
  await renderReceipt({ status: "failed", rejectReason: "AC04" });

  expect(screen.getByText(/^Transfer alıcıya ulaştırılamadı/)).toBeOnTheScreen();
});

test("a rejected transfer shows the approver's reason", async () => {
  await renderReceipt({ status: "rejected", rejectReason: "Fatura eksik" });

  expect(screen.getByText("Gerekçe: Fatura eksik")).toBeOnTheScreen();
});

test("a user who cannot cancel has no cancel button", async () => {
  await renderReceipt({ status: "pending_approval", canCancel: false });

  expect(screen.queryByRole("button", { name: "Transferi iptal et" })).not.toBeOnTheScreen();
});

test("a cancellation after the transfer was sent shows the transfer as sent", async () => {
  const api = await renderReceipt({ status: "queued", canCancel: true });
  const problem = { errorCode: "transfer_not_cancellable" };
  api.injectFault("POST /transfers/transfer/cancel", { status: 409, problem });
  api.setResponse("GET /transfers/transfer", buildTransfer({ status: "sent" }));
  fireEvent.press(screen.getByRole("button", { name: "Transferi iptal et" }));

  fireEvent.press(await screen.findByRole("button", { name: "Evet, iptal et" }));

  await waitFor(() => expect(screen.getByText("Transfer gönderildi")).toBeOnTheScreen());
});

test("a returned transfer can be sent again from a prefilled form", async () => {
  await renderReceipt({ status: "failed" });

  fireEvent.press(await screen.findByRole("button", { name: "Yeniden gönder" }));

  expect(await screen.findByLabelText("Tutar")).toHaveDisplayValue("200,00");
});

test("a transfer is in progress until the core service accepts it", async () => {
  const api = await renderReceipt({ status: "sent", isAccepted: false });
  expect(screen.getByText("Transfer işleniyor")).toBeOnTheScreen();

  api.setResponse("GET /transfers/transfer", buildTransfer({ status: "sent" }));

  expect(await screen.findByText("Transfer gönderildi", {}, { timeout: 5000 })).toBeOnTheScreen();
});

test("the receipt of a corrected transfer says that it was reversed", async () => {
  await renderReceipt(CORRECTED_FIELDS);

  expect(screen.getByText("Transfer geri alındı")).toBeOnTheScreen();
  expect(screen.queryByText(/gönderildi/i)).not.toBeOnTheScreen();
});

test("the history row of a corrected transfer says that it was reversed", async () => {
  const api = createInMemoryApi();
  api.setResponse("GET /transfers", { items: [buildTransfer(CORRECTED_FIELDS)], nextCursor: null });

  await renderApp({ api, screen: { name: "TransferHistory" } });

  expect(await screen.findByText("Geri alındı")).toBeOnTheScreen();
});

test("a transfer that is returned after its correction is shown as returned", async () => {
  await renderReceipt({ ...CORRECTED_FIELDS, status: "failed" });

  expect(screen.getByText("Transfer iade edildi")).toBeOnTheScreen();
});

test("a receipt shows the Kolay Adres that was used", async () => {
  await renderReceipt({ status: "sent", easyAddress: "5321234567" });

  expect(screen.getByText("0532 123 45 67")).toBeOnTheScreen();
});
