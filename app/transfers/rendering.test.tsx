import { act, fireEvent, screen } from "@testing-library/react-native";

import { RECIPIENT } from "@/dev/api/transfers";
import { renderApp } from "@/dev/testing/renderApp";
import { spyOnTextRenders } from "@/dev/testing/renderedTexts";

let textRenders;

beforeEach(() => {
  jest.useFakeTimers();
  textRenders = spyOnTextRenders();
});
afterEach(() => textRenders.restore());

async function listTextsRenderedByKeystroke(destination, label) {
  await renderApp({ screen: destination });
  const input = await screen.findByLabelText(label);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  textRenders.clear();
  await act(async () => fireEvent.changeText(input, "1"));
  return textRenders.listTexts();
}

test("an amount keystroke on the transfer form renders that field alone", async () => {
  const params = { toIban: RECIPIENT.iban, toName: RECIPIENT.name };

  const texts = await listTextsRenderedByKeystroke({ name: "TransferForm", params }, "Tutar");

  expect(texts).toEqual(["Tutar", "₺"]);
});

test("a keystroke on the daily limit renders that field alone", async () => {
  const texts = await listTextsRenderedByKeystroke({ name: "TransferLimit" }, "Günlük limit");

  expect(texts).toEqual(["Günlük limit", "₺", expect.stringMatching(/^Daha düşük/)]);
});

test("a keystroke on a participation account's amount renders that field alone", async () => {
  const destination = { name: "OpenAccount", params: { type: "participation" } };

  const texts = await listTextsRenderedByKeystroke(destination, "Açılış tutarı");

  expect(texts).toEqual(["Açılış tutarı", "₺", expect.stringMatching(/^En az/)]);
});
