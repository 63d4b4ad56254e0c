import { render, screen } from "@testing-library/react-native";
import { Platform, StatusBar } from "react-native";

import { renderApp } from "@/dev/testing/renderApp";

import { StandaloneScreen } from "./StandaloneScreen";

test("the iOS build takes the status bar style from its view controllers", () => {
  const { infoPlist } = require("../../app.config").ios;

  expect(infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true);
});

test.each([true, false])("no StatusBar is mounted when isSignedIn=%s", async (isSignedIn) => {
  await renderApp({ isSignedIn });

  expect(screen.UNSAFE_queryAllByType(StatusBar).length).toBe(0);
});

test("a screen outside the navigator sets the style on Android only", () => {
  const setBarStyle = jest.spyOn(StatusBar, "setBarStyle").mockImplementation();

  render(<StandaloneScreen />);

  expect(setBarStyle).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});
