import { fireEvent, screen } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { renderApp } from "@/dev/testing/renderApp";

test("a file above 2 MB is refused without an upload", async () => {
  const document = { name: "video.mp4", content: { size: 3_000_000 }, discard: jest.fn() };
  const device = { documentPicker: { pickDocument: async () => document } };
  const { api } = await renderApp({ device, screen: { name: "BulkPayments" } });

  fireEvent.press(await screen.findByRole("button", { name: "Dosya seç" }));

  await screen.findByText(/Dosyayı bölün/);
  expect(api.listRequests("POST /bulk-payments/drafts")).toEqual([]);
});

test("an expired preview leads to a new upload", async () => {
  const api = createInMemoryApi();
  const fault = { status: 409, problem: { errorCode: "bulk_payment_expired" } };
  api.injectFault("POST /bulk-payments/bulk/challenge", fault);
  await renderApp({ api, screen: { name: "BulkPaymentCode", params: { bulkPaymentId: "bulk" } } });

  fireEvent.press(await screen.findByRole("button", { name: "Dosyayı yeniden yükle" }));

  expect(await screen.findByRole("button", { name: "Dosya seç" })).toBeOnTheScreen();
});

test("a struck-through row cannot be saved unchanged", async () => {
  const api = createInMemoryApi();
  const draft = { id: "bulk", status: "draft", currency: "TRY", paymentCount: 1, invalidCount: 1 };
  const row = { number: 2, name: "Ali Işık", iban: "", amount: "10.00", problem: "struck_through" };
  api.setResponse("GET /bulk-payments/bulk", draft);
  api.setResponse("GET /bulk-payments/bulk/rows", { items: [row], nextCursor: null });
  const params = { bulkPaymentId: "bulk", number: 2 };

  await renderApp({ api, screen: { name: "BulkRow", params } });

  expect(await screen.findByRole("button", { name: "Kaydet" })).toBeDisabled();
});
