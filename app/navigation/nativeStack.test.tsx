import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { renderApp } from "@/dev/testing/renderApp";
import { navigationRef } from "@/lib/navigation";
import { useSessionStore } from "@/lib/session/store";

test("a form with input cannot be swiped away", async () => {
  await renderApp({ screen: { name: "TransferForm" } });

  fireEvent.changeText(await screen.findByLabelText("Tutar"), "5");

  expect(navigationRef.getCurrentOptions().gestureEnabled).toBe(false);
});

test.each([
  ["18.6", Platform.OS === "ios"],
  ["26.0", false],
])("on version %s, the header is opaque: %s", async (version, isOpaque) => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);

  await renderApp({ screen: { name: "Accounts" } });

  expect(navigationRef.getCurrentOptions().headerStyle !== undefined).toBe(isOpaque);
});

test("the status bar is light on Welcome in the light theme", async () => {
  await renderApp({ isSignedIn: false, preferences: { theme: "light" } });

  expect(navigationRef.getCurrentOptions().statusBarStyle).toBe("light");
});

test.each([
  ["light", "dark"],
  ["dark", "light"],
])("in the %s theme the status bar of other screens is %s", async (theme, expectedStyle) => {
  await renderApp({ preferences: { theme }, screen: { name: "Accounts" } });

  expect(navigationRef.getCurrentOptions().statusBarStyle).toBe(expectedStyle);
});

test("the status bar is light while the session is locked", async () => {
  const biometrics = { checkAvailability: async () => true, verifyUser: async () => false };
  await renderApp({
    device: { biometrics },
    preferences: { theme: "light" },
    screen: { name: "Accounts" },
  });

  await act(async () => useSessionStore.setState({ isLocked: true }));

  expect(navigationRef.getCurrentOptions().statusBarStyle).toBe("light");
});
