import { screen } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { renderApp } from "@/dev/testing/renderApp";

test("the financing entry is listed when the loans fail to load", async () => {
  const api = createInMemoryApi();
  api.injectFault("GET /loans", { status: 503 });

  await renderApp({ api, screen: { name: "Tabs", params: { screen: "MenuTab" } } });

  expect(await screen.findByText("Finansmanlarım")).toBeOnTheScreen();
});
