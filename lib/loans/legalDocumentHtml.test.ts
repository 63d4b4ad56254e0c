import { buildLegalDocument } from "@/dev/api/loans";

import { buildLegalDocumentHtml } from "./legalDocumentHtml";

test("markup in any text of a document is escaped", () => {
  const markup = "<script>";
  const document = {
    ...buildLegalDocument(markup),
    facts: [{ label: markup, value: markup }],
    sections: [{ heading: markup, text: markup }],
    table: { heading: markup, columns: [markup], rows: [[markup]] },
  };

  const html = buildLegalDocumentHtml(document, (key) => key, "tr");

  expect(html).not.toContain(markup);
  expect(html.match(/&#60;script&#62;/g)).toHaveLength(9);
});
