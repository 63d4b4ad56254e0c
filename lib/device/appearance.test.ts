import { Appearance } from "react-native";

import { appearance } from "./appearance";

test.each([
  ["dark", "dark"],
  ["system", "unspecified"],
])("the theme %s sets the native scheme to %s", (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

  appearance.applyTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
