/** A keystroke must re-render only its field and the components that depend on the amount. */
import { act, fireEvent, screen } from "@testing-library/react-native";

import * as screenModule from "@/components/Screen";
import { createInMemoryApi } from "@/dev/api";
import { buildQrSession } from "@/dev/api/qr";
import { renderApp } from "@/dev/testing/renderApp";
import { spyOnTextRenders } from "@/dev/testing/renderedTexts";

const SESSION = { sessionId: "qr-session" };

let frameRenders;
let textRenders;

beforeEach(() => {
  jest.useFakeTimers();
  frameRenders = jest.spyOn(screenModule, "Screen");
  textRenders = spyOnTextRenders();
});

afterEach(() => {
  frameRenders.mockRestore();
  textRenders.restore();
});

async function openScreen(name, params) {
  const api = createInMemoryApi();
  api.setResponse("GET /qr/sessions/qr-session", buildQrSession({ amount: null }));
  await renderApp({ api, screen: { name, params } });
}

async function recordKeystrokes(label) {
  const field = await screen.findByLabelText(label);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  frameRenders.mockClear();
  textRenders.clear();
  for (const text of ["1", "12"]) await act(async () => fireEvent.changeText(field, text));
  expect(field).toHaveDisplayValue("12");
}

test.each([
  ["Zakat", "Diğer borçlar", "Net varlık", undefined],
  ["Trade", "Alacağınız", "XAU/TRY", undefined],
  ["CardPayment", "Tutar", "Devam", { cardId: "credit-card" }],
  ["QrAtm", "Tutar", "₺200", SESSION],
  ["ReceiveQr", "Tutar", "Kullanılabilir ₺500,00", undefined],
  ["Calculators", "Tutar", "Çevrilecek birim", { tab: "converter" }],
  ["Calculators", "Finansman tutarı", "Vade (ay)", { tab: "financing" }],
  ["Calculators", "Vade (ay)", "Finansman tutarı", { tab: "financing" }],
  ["Calculators", "Tutar", "Brüt kâr payı", { tab: "profitShare" }],
])(
  "in %s, typing into %s renders neither the frame nor %s",
  async (name, label, otherText, params) => {
    await openScreen(name, params);
    await screen.findAllByText(otherText);

    await recordKeystrokes(label);

    expect(frameRenders).not.toHaveBeenCalled();
    expect(textRenders.listTexts()).not.toContain(otherText);
  },
);

// The first keystroke enables the back guard, which re-renders every user of `usePreventRemove`.
test("a further digit of a merchant payment re-renders only the field and the button", async () => {
  await openScreen("QrMerchant", SESSION);
  fireEvent.changeText(await screen.findByLabelText("Tutar"), "5");

  await recordKeystrokes("Tutar");

  expect(textRenders.listTexts().sort()).toEqual(["Tutar", "₺", "₺1,00 öde", "₺12,00 öde"]);
});

test("typing an alert's price re-renders only that field", async () => {
  await openScreen("RateDetail", { currency: "USD" });
  fireEvent.press(await screen.findByRole("button", { name: "Alarm kur" }));
  fireEvent.changeText(await screen.findByLabelText("Hedef kur"), "");

  await recordKeystrokes("Hedef kur");

  expect(textRenders.listTexts()).toEqual(["Hedef kur", "₺", expect.stringMatching(/^Son orta/)]);
});

test("typing a delivery address does not re-render the screen", async () => {
  await openScreen("GoldOrderForm");
  fireEvent.press(await screen.findByRole("tab", { name: "Adrese teslim" }));

  await recordKeystrokes("Açık adres");

  expect(frameRenders).not.toHaveBeenCalled();
});
