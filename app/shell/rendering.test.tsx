import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildRates } from "@/dev/api/markets";
import { renderApp } from "@/dev/testing/renderApp";
import { spyOnTextRenders } from "@/dev/testing/renderedTexts";

let textRenders;

beforeEach(() => {
  jest.useFakeTimers();
  textRenders = spyOnTextRenders();
});
afterEach(() => textRenders.restore());

function advanceSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

async function openScreen(destination, loadedText) {
  const { api } = await renderApp({ screen: destination });
  await screen.findAllByText(loadedText);
  await advanceSeconds(1);
  return api;
}

/** The first keystroke makes a form dirty, so the second is the one that is recorded. */
async function listTextsRenderedByKeystroke(label) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), "1"));
  textRenders.clear();
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), "12"));
  expect(screen.getByLabelText(label)).toHaveDisplayValue(/12/);
  return textRenders.listTexts();
}

test("typing a recipient's name re-renders only that field", async () => {
  await openScreen({ name: "TransferForm" }, "Alıcı adı");

  expect(await listTextsRenderedByKeystroke("Alıcı adı")).toEqual(["Alıcı adı"]);
});

test.each([
  ["TransferForm", "Tutar", /^Alıcı IBAN$/],
  ["FinancingForm", "Finansman tutarı", /^Satıcı IBAN$/],
  ["Zakat", "Diğer borçlar", /^Nisap · /],
])("in %s, typing into %s does not render %s", async (name, label, otherText) => {
  await openScreen({ name }, otherText);

  expect(await listTextsRenderedByKeystroke(label)).not.toContainEqual(
    expect.stringMatching(otherText),
  );
});

test("typing a statement search re-renders no statement line", async () => {
  await openScreen({ name: "AccountDetail", params: { accountId: "try-account" } }, "Mehmet Işık");

  expect(await listTextsRenderedByKeystroke("Hareketlerde ara")).not.toContain("Mehmet Işık");
});

test("a countdown tick re-renders only the two counters", async () => {
  await openScreen({ name: "TransferCode", params: { draftId: "transfer" } }, /^\d\d:\d\d$/);
  textRenders.clear();

  await advanceSeconds(1);

  expect(textRenders.listTexts()).toEqual([
    expect.stringMatching(/^\d\d:\d\d$/),
    expect.stringMatching(/gönder/),
  ]);
});

test("a rate update renders the prices and not the actions or links", async () => {
  const api = await openScreen({ name: "Tabs", params: { screen: "MarketsTab" } }, "48,1250");
  api.setResponse("GET /rates", { items: buildRates({ buy: "49.5000" }), nextCursor: null });
  textRenders.clear();

  await advanceSeconds(30);

  expect(textRenders.listTexts()).toContain("49,5000");
  expect(textRenders.listTexts()).not.toContain("Arbitraj");
  expect(textRenders.listTexts()).not.toContain("Hesaplama araçları");
});
