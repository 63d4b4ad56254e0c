import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "@/dev/testing/renderApp";
import { spyOnTextRenders } from "@/dev/testing/renderedTexts";

let textRenders;

beforeEach(() => {
  jest.useFakeTimers();
  textRenders = spyOnTextRenders();
});
afterEach(() => textRenders.restore());

/** Returns the texts that the second keystroke renders. The first also sets `isDirty`. */
async function listTextsRenderedByKeystroke(label) {
  await renderApp({ screen: { name: "FinancingForm" } });
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, "1"));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  textRenders.clear();
  await act(async () => fireEvent.changeText(field, "12"));
  return textRenders.listTexts();
}

test("an amount keystroke renders neither the product nor the seller", async () => {
  const texts = await listTextsRenderedByKeystroke("Finansman tutarı");

  expect(texts).toContain("Finansman tutarı");
  expect(texts).not.toContain("Taşıt");
  expect(texts).not.toContain("Satıcı IBAN");
});

test("an income keystroke renders that field alone", async () => {
  expect(await listTextsRenderedByKeystroke("Aylık net gelir")).toEqual(["Aylık net gelir", "₺"]);
});
