import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import glyphMap from "@/assets/fonts/Ionicons.json";
import { createInMemoryApi } from "@/dev/api";
import { buildCard } from "@/dev/api/cards";
import { OTP_CODE } from "@/dev/api/state";
import { renderApp, setConnection } from "@/dev/testing/renderApp";
import { navigationRef } from "@/lib/navigation";
import { CATEGORY_TILES } from "@/lib/tiles";

const PATCH_ROUTE = "PATCH /cards/credit-card";
const buildDestination = (name) => ({ name, params: { cardId: "credit-card" } });

/** Reads the switch's value. `toBeChecked` ignores `on`, the prop of Android's native switch. */
function isSwitchOn(label) {
  const { value, on } = screen.getByLabelText(label).props;
  return value ?? on;
}

async function enterPin(label, pin) {
  fireEvent.changeText(await screen.findByLabelText(label), pin);
}

test("a toggle changes before the response arrives", async () => {
  const { api } = await renderApp({ screen: buildDestination("CardControls") });
  let releaseResponse;
  api.injectFault(PATCH_ROUTE, { delay: new Promise((resolve) => (releaseResponse = resolve)) });

  fireEvent(await screen.findByLabelText("Yurt dışı kullanımı"), "valueChange", true);

  expect(isSwitchOn("Yurt dışı kullanımı")).toBe(true);
  await act(async () => releaseResponse());
});

test("pressing a switch's label toggles it", async () => {
  await renderApp({ screen: buildDestination("CardControls") });
  const label = await screen.findByText("Yurt dışı kullanımı");

  await act(async () => fireEvent.press(label));

  expect(isSwitchOn("Yurt dışı kullanımı")).toBe(true);
});

test("a failed toggle rolls back and shows the error", async () => {
  const { api } = await renderApp({ screen: buildDestination("CardControls") });
  api.injectFault(PATCH_ROUTE, { status: 503 });

  fireEvent(await screen.findByLabelText("Yurt dışı kullanımı"), "valueChange", true);

  await screen.findByText(/hizmet veremiyoruz/);
  expect(isSwitchOn("Yurt dışı kullanımı")).toBe(false);
});

test("two quick taps reach the server in their order", async () => {
  const { api } = await renderApp({ screen: buildDestination("Cards") });

  fireEvent.press(await screen.findByRole("button", { name: "Dondur" }));
  fireEvent.press(screen.getByRole("button", { name: "Kartı aç" }));

  await waitFor(() =>
    expect(api.listRequests(PATCH_ROUTE).map(({ body }) => body.frozen)).toEqual([true, false]),
  );
});

test("a user who cannot manage the card gets no controls", async () => {
  const api = createInMemoryApi();
  api.setResponse("GET /cards", { items: [buildCard({ canManage: false })] });

  await renderApp({ api, screen: buildDestination("Cards") });

  await screen.findByRole("button", { name: "Ekstreler" });
  expect(screen.queryByRole("button", { name: /Dondur|Şifre|Tercihler/ })).toBeNull();
});

test("debt cannot be paid offline", async () => {
  await renderApp({ screen: buildDestination("Cards") });
  const button = await screen.findByRole("button", { name: "Borç öde" });

  await setConnection(false);

  expect(button).toBeDisabled();
});

test("a weak PIN is rejected before any request", async () => {
  const { api } = await renderApp({ screen: buildDestination("CardPin") });

  await enterPin("Yeni şifre", "1234");

  expect(screen.getByText(/ardışık rakamlardan oluşamaz/)).toBeOnTheScreen();
  expect(api.listRequests("POST /cards/credit-card/pin/challenge")).toEqual([]);
});

test("a mismatched repeat restarts the PIN entry", async () => {
  await renderApp({ screen: buildDestination("CardPin") });
  await enterPin("Yeni şifre", "7395");

  await enterPin("Şifre tekrarı", "7396");

  expect(screen.getByText(/Şifreler aynı değil/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Yeni şifre")).toHaveDisplayValue("");
});

test("a PIN is sent with its one-time code", async () => {
  const { api } = await renderApp({ screen: buildDestination("CardPin") });
  await enterPin("Yeni şifre", "0739");
  await enterPin("Şifre tekrarı", "0739");

  await enterPin("Onay kodu", OTP_CODE);

  await screen.findByText("Kart şifreniz değişti");
  expect(api.listRequests("POST /cards/credit-card/pin")[0].body).toMatchObject({
    pin: "0739",
    otpCode: OTP_CODE,
  });
});

test("the spending chart switches to an earlier month", async () => {
  await renderApp({ screen: buildDestination("CardSpending") });

  fireEvent.press(await screen.findByRole("button", { name: "Önceki ay" }));

  expect(screen.getByRole("heading", { name: "Ocak 2027" })).toBeOnTheScreen();
});

test("a debt payment whose response is lost shows its receipt", async () => {
  const { api } = await renderApp({
    screen: { name: "CardPaymentReview", params: { draftId: "card-payment" } },
  });
  api.injectFault("POST /card-payments", { lose: "response" });

  fireEvent.press(await screen.findByRole("button", { name: "Onayla ve öde" }));

  expect(await screen.findByText("Kart ödemesi yapıldı")).toBeOnTheScreen();
});

test("a payment starts with the due debt as its amount", async () => {
  await renderApp({ screen: buildDestination("Cards") });

  fireEvent.press(await screen.findByRole("button", { name: "Borç öde" }));

  expect(await screen.findByLabelText("Tutar")).toHaveDisplayValue("300,00");
});

test("a payment's review shows the debt that will remain", async () => {
  await renderApp({ screen: { name: "CardPaymentReview", params: { draftId: "card-payment" } } });

  expect(await screen.findByText("₺600,00")).toBeOnTheScreen();
});

test("going back from the repeat step returns to the first PIN", async () => {
  await renderApp({ screen: buildDestination("CardPin") });
  await enterPin("Yeni şifre", "7395");

  await act(async () => navigationRef.goBack());

  expect(screen.getByLabelText("Yeni şifre")).toBeOnTheScreen();
});

test("a purchase's sheet repeats the category icon of its row", async () => {
  const api = createInMemoryApi();
  const purchase = {
    id: "purchase",
    kind: "purchase",
    amount: "312.75",
    merchantName: "Şifa Eczanesi",
    category: "health",
    installmentCount: 1,
    rewardPoints: "0.00",
    refundedAmount: "0.00",
    uncollectedAmount: "0.00",
    originalAmount: null,
    originalCurrency: null,
    authorizedAmount: null,
    createdAt: "2027-01-05T09:00:00Z",
  };
  api.setResponse("GET /cards/credit-card/transactions", { items: [purchase], nextCursor: null });
  await renderApp({ api, screen: buildDestination("CardTransactions") });

  fireEvent.press(await screen.findByRole("button", { name: /Şifa Eczanesi/ }));

  await screen.findByText("Kategori");
  const glyph = String.fromCodePoint(glyphMap[CATEGORY_TILES.health.icon]);
  expect(screen.getAllByText(glyph, { includeHiddenElements: true })).toHaveLength(2);
});
