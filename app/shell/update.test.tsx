import { screen } from "@testing-library/react-native";
import Constants from "expo-constants";

import { createInMemoryApi } from "@/dev/api";
import { renderApp } from "@/dev/testing/renderApp";
import { isOlderVersion } from "@/utils/version";

test("an app below the bank's minimum version asks for an update", async () => {
  const api = createInMemoryApi();
  const { defaultConfiguration } = Constants.expoConfig.extra;
  api.setResponse("GET /configuration", { ...defaultConfiguration, minAppVersion: "99.0.0" });
  let sendResponse;
  api.injectFault("GET /configuration", {
    delay: new Promise((resolve) => (sendResponse = resolve)),
  });
  await renderApp({ api, isSignedIn: false });

  sendResponse();

  expect(await screen.findByText("Kervan'ı güncelleyin")).toBeOnTheScreen();
});

test.each([
  ["1.9.0", "1.10.0", true],
  ["1.10.0", "1.9.5", false],
  ["2.0.0", "2.0.0", false],
])("%s is older than %s: %s", (version, other, expected) => {
  expect(isOlderVersion(version, other)).toBe(expected);
});
