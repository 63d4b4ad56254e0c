import { fireEvent, screen } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildStatementLine } from "@/dev/api/accounts";
import { renderApp } from "@/dev/testing/renderApp";

const SEARCH = { name: "Search", params: { searchText: "aidat", accountId: "try-account" } };

test("the search continues past pages without a match", async () => {
  const api = createInMemoryApi();
  const line = { ...buildStatementLine(), currency: "TRY", cardId: null };
  const pages = {
    first: { items: [], nextCursor: "2-0" },
    "2-0": { items: [], nextCursor: "1-0" },
    "1-0": { items: [line], nextCursor: null },
  };
  const fetch = (request) => {
    const { searchParams } = new URL(request.url);
    if (searchParams.has("searchText")) {
      api.setResponse("GET /transactions", pages[searchParams.get("cursor") ?? "first"]);
    }
    return api.fetch(request);
  };

  await renderApp({ api: { ...api, fetch }, screen: SEARCH });

  expect(await screen.findByText("Mehmet Işık")).toBeOnTheScreen();
});

test("a failed search shows an error", async () => {
  const api = createInMemoryApi();
  api.injectFault("GET /transactions", { status: 503 });

  await renderApp({ api, screen: SEARCH });

  expect(await screen.findByText(/hizmet veremiyoruz/)).toBeOnTheScreen();
});

test("a failed recipient list shows an error instead of the no-results state", async () => {
  const api = createInMemoryApi();
  api.injectFault("GET /recipients", { status: 503 });
  await renderApp({ api, screen: { name: "Search" } });

  fireEvent.changeText(await screen.findByLabelText("İşlem, kişi veya tutar ara"), "mehmet");

  expect(await screen.findByText(/hizmet veremiyoruz/)).toBeOnTheScreen();
});
