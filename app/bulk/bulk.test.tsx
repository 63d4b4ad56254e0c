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
