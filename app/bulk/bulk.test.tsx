import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "@/dev/testing/renderApp";

test("a file above 2 MB is refused without an upload", async () => {
  const document = { name: "video.mp4", content: { size: 3_000_000 }, discard: jest.fn() };
  const device = { documentPicker: { pickDocument: async () => document } };
  const { api } = await renderApp({ device, screen: { name: "BulkPayments" } });

  fireEvent.press(await screen.findByRole("button", { name: "Dosya seç" }));

  await screen.findByText(/Dosyayı bölün/);
  expect(api.listRequests("POST /bulk-payments/drafts")).toEqual([]);
});
