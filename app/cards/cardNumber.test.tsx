import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { OTP_CODE } from "@/dev/api/state";
import { renderApp } from "@/dev/testing/renderApp";

const CARD_NUMBER = "9792 0000 0000 0003";

jest.useFakeTimers();

async function showNumber() {
  await renderApp({ screen: { name: "CardNumber", params: { cardId: "credit-card" } } });
  fireEvent.changeText(await screen.findByLabelText("Onay kodu"), OTP_CODE);
  await screen.findByText(CARD_NUMBER);
}

test("the number is hidden after 30 seconds", async () => {
  await showNumber();

  await act(() => jest.advanceTimersByTimeAsync(30_500));

  expect(screen.queryByText(CARD_NUMBER)).toBeNull();
});

test("the number is not stored", async () => {
  await showNumber();

  await act(() => jest.advanceTimersByTimeAsync(5_000));

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain("9792000000000003");
});
