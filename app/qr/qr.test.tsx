import { act, fireEvent, screen } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildCard } from "@/dev/api/cards";
import { buildQrSession } from "@/dev/api/qr";
import { renderApp } from "@/dev/testing/renderApp";
import { tr } from "@/lib/i18n/tr";
import { navigationRef } from "@/lib/navigation";

const SESSION_ROUTE = "GET /qr/sessions/qr-session";
const ATM = { kind: "atm_withdraw", name: "Moda ATM", amount: null, acceptsDeposit: true };

function openSession(name, overrides) {
  const api = createInMemoryApi();
  if (overrides) api.setResponse(SESSION_ROUTE, buildQrSession(overrides));
  return renderApp({ api, screen: { name, params: { sessionId: "qr-session" } } });
}

async function submitAtmAmount(amount) {
  fireEvent.changeText(await screen.findByLabelText("Tutar"), amount);
  fireEvent.press(screen.getByRole("button", { name: "Devam" }));
}

test("a typed amount is sent as a decimal string", async () => {
  const { api } = await openSession("QrMerchant", { amount: null });
  fireEvent.changeText(await screen.findByLabelText("Tutar"), "12,5");

  fireEvent.press(await screen.findByRole("button", { name: "₺12,50 öde" }));

  await screen.findByRole("button", { name: "Tamam" });
  expect(api.listRequests("POST /qr/sessions/qr-session/payment")[0].body.amount).toBe("12.50");
});

test("a payment whose response is lost still ends in its receipt", async () => {
  const { api } = await openSession("QrMerchant");
  api.injectFault("POST /qr/sessions/qr-session/payment", { lose: "response" });

  fireEvent.press(await screen.findByRole("button", { name: "₺348,90 öde" }));

  expect(await screen.findByText("Ödeme yapıldı")).toBeOnTheScreen();
});

test("an expired session offers only a new scan", async () => {
  await openSession("QrMerchant", { expiresAt: new Date(0).toISOString() });

  await screen.findByRole("button", { name: "Yeniden okut" });
  expect(screen.queryByRole("button", { name: /öde$/ })).toBeNull();
});

test("a withdrawal must be a multiple of the note size", async () => {
  await openSession("QrAtm", ATM);

  await submitAtmAmount("205");

  expect(await screen.findByText("Tutar 10 TL'nin katı olmalı.")).toBeOnTheScreen();
});

test("a deposit is not limited by the note size or the balance", async () => {
  await openSession("QrAtm", ATM);
  fireEvent.press(await screen.findByRole("tab", { name: "Para yatır" }));

  await submitAtmAmount("905");

  expect(await screen.findByRole("button", { name: "Onayla ve para yatır" })).toBeOnTheScreen();
});

test("an expired withdrawal shows as awaiting the ATM while its status is confirmed", async () => {
  await openSession("QrResult", {
    ...ATM,
    status: "confirmed",
    expiresAt: new Date(0).toISOString(),
  });

  expect(await screen.findByText(/ATM'den yanıt bekleniyor/)).toBeOnTheScreen();
});

test("an uncached confirmed withdrawal is polled until it completes", async () => {
  const { api } = await openSession("QrResult", { ...ATM, status: "confirmed" });
  await screen.findByText("Paranızı ATM'den alın");

  api.setResponse(SESSION_ROUTE, buildQrSession({ ...ATM, status: "completed" }));

  expect(await screen.findByText("Para çekildi")).toBeOnTheScreen();
});

test("the receive code is hidden as soon as its amount changes", async () => {
  await renderApp({ screen: { name: "ReceiveQr" } });
  await screen.findByLabelText("Hesabınızın karekodu");

  fireEvent.changeText(screen.getByLabelText("Tutar"), "250");

  expect(screen.queryByLabelText("Hesabınızın karekodu")).toBeNull();
  expect(await screen.findByText("Elif Yıldız · ₺250,00")).toBeOnTheScreen();
});

test("going back from a receive code with an amount asks for confirmation", async () => {
  await renderApp({ screen: { name: "ReceiveQr" } });
  fireEvent.changeText(await screen.findByLabelText("Tutar"), "250");

  await act(async () => navigationRef.goBack());

  expect(await screen.findByText("Girdiğiniz bilgiler silinsin mi?")).toBeOnTheScreen();
});

test("a frozen card is unfrozen without leaving the payment", async () => {
  const api = createInMemoryApi();
  api.setResponse("GET /cards", { items: [buildCard({ frozen: true })] });
  await renderApp({ api, screen: { name: "QrMerchant", params: { sessionId: "qr-session" } } });
  const button = await screen.findByRole("button", { name: "Kartı aç" });

  await act(async () => fireEvent.press(button));

  expect(api.listRequests("PATCH /cards/credit-card")[0].body).toEqual({ frozen: false });
});

test("the receive code stays when its field reformats the same amount", async () => {
  await renderApp({ screen: { name: "ReceiveQr" } });
  fireEvent.changeText(await screen.findByLabelText("Tutar"), "250");
  await screen.findByText("Elif Yıldız · ₺250,00");

  await act(async () => fireEvent(screen.getByLabelText("Tutar"), "blur"));

  expect(screen.getByRole("button", { name: "Paylaş" })).toBeEnabled();
});

test("a payment is in progress until the till accepts it", async () => {
  const api = createInMemoryApi();
  const setSession = (isAccepted) =>
    api.setResponse(
      "GET /qr/sessions/qr-session",
      buildQrSession({ status: "completed", isAccepted }),
    );
  setSession(false);
  await renderApp({ api, screen: { name: "QrResult", params: { sessionId: "qr-session" } } });
  await screen.findByText("Ödeme işleniyor");

  setSession(true);

  expect(await screen.findByText("Ödeme yapıldı", {}, { timeout: 5000 })).toBeOnTheScreen();
});

test("editing the amount clears the payment error", async () => {
  const { api } = await openSession("QrMerchant", { amount: null });
  const problem = { errorCode: "card_frozen" };
  api.injectFault("POST /qr/sessions/qr-session/payment", { status: 409, problem });
  fireEvent.changeText(await screen.findByLabelText("Tutar"), "12,5");
  fireEvent.press(await screen.findByRole("button", { name: "₺12,50 öde" }));
  await screen.findByText(tr.cards.errors.card_frozen);

  fireEvent(screen.getByLabelText("Tutar"), "change");

  expect(screen.queryByText(tr.cards.errors.card_frozen)).toBeNull();
});
