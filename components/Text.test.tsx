import { render, screen } from "@testing-library/react-native";
import { Dimensions, Platform } from "react-native";

import { WindowSizeProvider } from "@/lib/windowSize";

import { Text } from "./Text";

test("a capped heading's line height is capped on Android 13, and left to iOS", () => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(33);
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 2 } });

  render(<Text variant="title">Menü</Text>, { wrapper: WindowSizeProvider });

  expect(screen.getByText("Menü")).toHaveStyle({ lineHeight: Platform.OS === "android" ? 28 : 40 });
});
