import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "@/dev/testing/renderApp";
import { spyOnTextRenders } from "@/dev/testing/renderedTexts";

let textRenders;

beforeEach(() => {
  jest.useFakeTimers();
  textRenders = spyOnTextRenders();
});
afterEach(() => textRenders.restore());

test("a limit keystroke in a dirty form renders that field alone", async () => {
  await renderApp({ screen: { name: "CompanyUserEdit", params: { userId: "maker" } } });
  fireEvent.changeText(await screen.findByLabelText("Günlük limit"), "1");
  await act(() => jest.advanceTimersByTimeAsync(1000));
  textRenders.clear();

  await act(async () => fireEvent.changeText(screen.getByLabelText("Günlük limit"), "12"));

  expect(textRenders.listTexts()).toContain("₺");
  expect(textRenders.listTexts()).not.toContain("İşlem limiti");
  expect(textRenders.listTexts()).not.toContain("Devam");
});
