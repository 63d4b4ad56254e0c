import { fireEvent, screen } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildSavingOrder } from "@/dev/api/saving";
import { renderApp } from "@/dev/testing/renderApp";

const params = { orderId: "saving-order" };

async function renderOrder(overrides) {
  const api = createInMemoryApi();
  api.setResponse("GET /saving-orders/saving-order", buildSavingOrder(overrides));
  await renderApp({ api, screen: { name: "SavingOrder", params } });
  await screen.findByText("Sıradaki alım");
  return api;
}

async function renderEditForm(api = createInMemoryApi()) {
  await renderApp({ api, screen: { name: "SavingOrderEdit", params } });
  await screen.findByLabelText("Her alımın tutarı");
  return api;
}

test("a goal that is nearly reached does not show 100%", async () => {
  await renderOrder({ progress: { quantity: "19.99", cost: "119940.00", averageCost: "6000" } });

  expect(screen.getByText("%99")).toBeOnTheScreen();
});

test("a value and an estimate cite the latest price, which can be days old", async () => {
  await renderOrder({ progress: { quantity: "2.00", cost: "12000.00", averageCost: "6000" } });

  expect(screen.getByText("Son fiyatla değeri")).toBeOnTheScreen();
  expect(screen.getByText("Son fiyatla bir alım")).toBeOnTheScreen();
});

test("a run that staff reversed is not shown as a purchase", async () => {
  const trade = { tradeId: "trade", tradeStatus: "completed", price: "5000", quantity: "1.00" };
  const run = { ...trade, id: "1", dueDate: "2027-01-05", total: "5010.00", isCorrected: true };

  await renderOrder({ runs: [run] });

  expect(await screen.findByText("Bankamızca geri alındı")).toBeOnTheScreen();
});

test("a skipped run shows its cause", async () => {
  const run = { id: "1", dueDate: "2027-01-05", status: "skipped" };

  await renderOrder({ runs: [{ ...run, errorCode: "price_above_maximum" }] });

  expect(screen.getByText("Atlandı: fiyat sınırınızın üzerindeydi")).toBeOnTheScreen();
});

test("a user who cannot manage the order has no actions", async () => {
  await renderOrder({ canManage: false, canChange: false });

  expect(screen.queryByRole("button", { name: /atla|iptal|düzenle/ })).not.toBeOnTheScreen();
});

test("skipping sends the dueDate of the displayed run", async () => {
  const api = await renderOrder();
  fireEvent.press(screen.getByRole("button", { name: "Sıradakini atla" }));

  fireEvent.press(await screen.findByRole("button", { name: "Evet, atla" }));

  await screen.findByText("Sıradaki alım atlandı.");
  const [request] = api.listRequests("POST /saving-orders/saving-order/skip");
  expect(request.body).toEqual({ dueDate: "2027-02-05" });
});

test("switching to a quantity sends no amount and keeps the other terms", async () => {
  const api = await renderEditForm();
  fireEvent.press(screen.getByRole("tab", { name: "Miktarla" }));
  fireEvent.changeText(screen.getByLabelText("Her alımın miktarı"), "1,5");

  fireEvent.press(screen.getByRole("button", { name: "Kaydet" }));

  await screen.findByText("Birikim güncellendi.");
  const [request] = api.listRequests("PUT /saving-orders/saving-order");
  const expected = { quantity: "1.50", maxPrice: "6500.00", name: "Umre", goalQuantity: "20.00" };
  expect(request.body).toEqual(expected);
});

test("a field error from the server is shown in the form", async () => {
  const api = await renderEditForm();
  const problem = { errorCode: "saving_goal_reached", fieldErrors: [{ field: "goalQuantity" }] };
  api.injectFault("PUT /saving-orders/saving-order", { status: 422, problem });

  fireEvent.press(screen.getByRole("button", { name: "Kaydet" }));

  expect(await screen.findByText(/biriken miktardan büyük olmalı/)).toBeOnTheScreen();
});

test("a maximum gold price with four decimals is a field error", async () => {
  await renderEditForm();
  fireEvent.changeText(screen.getByDisplayValue("6.500,00"), "6.500,1234");

  fireEvent.press(screen.getByRole("button", { name: "Kaydet" }));

  expect(await screen.findByText(/biçiminde yazın/)).toBeOnTheScreen();
});

test("changing the asset clears the previous asset's price cap", async () => {
  await renderApp({ screen: { name: "SavingOrderForm" } });
  fireEvent.changeText(await screen.findByLabelText(/^En yüksek fiyat/), "5800");

  fireEvent.press(screen.getByText("Dolar"));
  fireEvent.press(screen.getByText("Altın"));

  expect(await screen.findByLabelText(/^En yüksek fiyat/)).toHaveDisplayValue("");
});
