import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { renderApp } from "@/dev/testing/renderApp";
import { navigationRef } from "@/lib/navigation";

test("a form with input cannot be swiped away", async () => {
  await renderApp({ screen: { name: "TransferForm" } });

  fireEvent.changeText(await screen.findByLabelText("Tutar"), "5");

  expect(navigationRef.getCurrentOptions().gestureEnabled).toBe(false);
});

test.each([
  ["18.6", Platform.OS === "ios"],
  ["26.0", false],
])("on version %s, the header has a background of its own: %s", async (version, isOpaque) => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);

  await renderApp({ screen: { name: "Accounts" } });

  expect(navigationRef.getCurrentOptions().headerStyle !== undefined).toBe(isOpaque);
});
