import { createInMemoryApi, IN_MEMORY_API_URL } from "@/dev/api";
import { buildStatementLine, setStatement } from "@/dev/api/accounts";
import { buildAccount } from "@/dev/api/state";
import { createApi } from "@/lib/api/client";
import { i18n } from "@/lib/i18n";

import { fetchStatementDocument } from "./statementDocument";
import { DEFAULT_FILTER } from "./statementFilter";
import { buildStatementHtml } from "./statementHtml";

function buildFile(build, language, line, overrides = {}) {
  const statement = {
    account: buildAccount(),
    holderName: "Elif Yıldız",
    query: { from: "2027-01-01", to: "2027-01-31" },
    openingBalance: "500.00",
    closingBalance: "430.00",
    lines: [buildStatementLine(line)],
    ...overrides,
  };
  return build(statement, i18n.getFixedT(language), language);
}

describe("PDF", () => {
  const MARKUP = "<b>A&B</b><!--";

  test("markup in any of the customer's texts is escaped", () => {
    const html = buildFile(
      buildStatementHtml,
      "tr",
      { description: MARKUP, counterparty: MARKUP },
      {
        account: buildAccount({ name: MARKUP }),
        holderName: MARKUP,
        query: { from: "2027-01-01", to: "2027-01-31", searchText: MARKUP },
      },
    );

    expect(html.match(/&#60;b&#62;A&#38;B&#60;\/b&#62;&#60;!--/g)).toHaveLength(5);
  });

  test("the document shows the opening and closing balances", () => {
    const html = buildFile(buildStatementHtml, "en", {});

    expect(html).toMatch(/Opening balance<\/dt><dd>₺500\.00.*Closing balance<\/dt><dd>₺430\.00/s);
  });
});

describe("fetchStatementDocument", () => {
  function fetchLongStatement(signal, onProgress) {
    const server = createInMemoryApi();
    const ids = Array.from({ length: 1200 }, (_, index) => String(1200 - index));
    setStatement(
      server.state,
      ids.map((id) => buildStatementLine({ id })),
    );
    const options = { account: buildAccount(), holderName: "", filter: DEFAULT_FILTER };
    const api = createApi(IN_MEMORY_API_URL, server.fetch);
    return fetchStatementDocument(api, { ...options, signal, onProgress });
  }

  test("every page is fetched, oldest line first", async () => {
    const { lines } = await fetchLongStatement(new AbortController().signal, jest.fn());

    expect([lines.length, lines[0].id]).toEqual([1200, "1"]);
  });

  test("progress is reported after each page", async () => {
    const onProgress = jest.fn();

    await fetchLongStatement(new AbortController().signal, onProgress);

    expect(onProgress.mock.calls.map(([item]) => item.loadedCount)).toEqual([500, 1000, 1200]);
  });

  test("a cancelled export yields no document", async () => {
    const controller = new AbortController();

    expect(await fetchLongStatement(controller.signal, () => controller.abort())).toBeNull();
  });
});
