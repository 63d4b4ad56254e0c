import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildGoldOrder } from "@/dev/api/gold";
import { buildUser, OTP_CODE } from "@/dev/api/state";
import { renderApp } from "@/dev/testing/renderApp";
import { tr } from "@/lib/i18n/tr";

const DRAFT = { draftId: "gold-order" };

function renderWithOrder(overrides, destination) {
  const api = createInMemoryApi();
  api.setResponse("GET /gold-orders/gold-order", buildGoldOrder(overrides));
  return renderApp({ api, screen: destination });
}

test("the form shows the shortfall in grams", async () => {
  await renderApp({ screen: { name: "GoldOrderForm" } });

  fireEvent.press(await screen.findByRole("radio", { name: "5 gr" }));
  fireEvent.press(screen.getByRole("button", { name: "Adedi artır" }));

  expect(screen.getByText(/hesabınızda 10,00.gr eksik/)).toBeOnTheScreen();
});

test("an order without a destination is not sent", async () => {
  const { api } = await renderApp({ screen: { name: "GoldOrderForm" } });

  fireEvent.press(await screen.findByRole("button", { name: "Devam" }));

  await screen.findByText("Teslimat bilgilerini tamamlayın.");
  expect(api.listRequests("POST /gold-orders/drafts")).toEqual([]);
});

test("refreshing an expired draft requests the same terms", async () => {
  const expiresAt = "2025-01-10T09:30:00Z";
  const { api } = await renderWithOrder({ expiresAt }, { name: "GoldOrderReview", params: DRAFT });

  fireEvent.press(await screen.findByRole("button", { name: "Özeti yenile" }));

  await waitFor(() =>
    expect(api.listRequests("POST /gold-orders/drafts")[0].body).toEqual({
      source: "account",
      sourceId: "xau-account",
      barGrams: 5,
      qty: 2,
      delivery: "address",
      city: "İstanbul",
      address: "Moda Cad. No: 12 D: 4, Kadıköy",
    }),
  );
});

test("a lost response still opens the tracking screen", async () => {
  const { api } = await renderApp({ screen: { name: "GoldOrderCode", params: DRAFT } });
  api.injectFault("POST /gold-orders", { lose: "response" });

  fireEvent.changeText(await screen.findByLabelText("Onay kodu"), OTP_CODE);

  expect(await screen.findByRole("button", { name: "Siparişi iptal et" })).toBeOnTheScreen();
});

test("a ready order shows its delivery code and cannot be cancelled", async () => {
  const destination = { name: "GoldOrderDetail", params: { goldOrderId: "gold-order" } };

  await renderWithOrder({ status: "ready", deliveryCode: "048213" }, destination);

  expect(await screen.findByText("048 213")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Siparişi iptal et" })).toBeNull();
});

test("a viewer cannot start an order", async () => {
  const api = createInMemoryApi();
  api.state.user = buildUser({ role: "viewer", capabilities: ["view"] });

  await renderApp({ api, screen: { name: "GoldOrders" } });

  await screen.findByText("Henüz siparişiniz yok");
  expect(screen.queryByRole("button", { name: "Sipariş ver" })).toBeNull();
});

test("a placed order shows the success header", async () => {
  await renderApp({ screen: { name: "GoldOrderCode", params: DRAFT } });

  fireEvent.changeText(await screen.findByLabelText("Onay kodu"), OTP_CODE);

  expect(await screen.findByText("Siparişiniz alındı")).toBeOnTheScreen();
});

test("a price that expires on the code screen can be renewed there", async () => {
  const { api } = await renderApp({ screen: { name: "GoldOrderCode", params: DRAFT } });
  api.injectFault("POST /gold-orders", { status: 410, problem: { errorCode: "quote_expired" } });
  fireEvent.changeText(await screen.findByLabelText("Onay kodu"), OTP_CODE);

  fireEvent.press(await screen.findByRole("button", { name: tr.common.staleDraft.renew }));

  await waitFor(() => expect(api.listRequests("POST /gold-orders/drafts")).toHaveLength(1));
});
