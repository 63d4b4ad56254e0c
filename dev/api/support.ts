import { Hono } from "hono";

import type { Schemas } from "@/lib/api/types";
import type { CaseSummary, SupportCase } from "@/lib/support/cases";

import { respondWith, respondWithPage } from "./responses";

const CREATED_AT = "2027-02-01T07:00:00Z";

export function buildSupportCase(overrides: Partial<SupportCase> = {}): SupportCase {
  return {
    id: "case",
    reference: "270201-7K2M9QXH4D",
    topic: "question",
    status: "open",
    outcome: null,
    createdAt: CREATED_AT,
    dueAt: "2999-02-04T07:00:00Z",
    answeredAt: null,
    transaction: null,
    messages: [],
    ...overrides,
  };
}

export function createSupportRoutes() {
  let supportCase = buildSupportCase();

  function addMessage(text: string) {
    const { messages } = supportCase;
    const id = `message-${messages.length}`;
    supportCase = {
      ...supportCase,
      messages: [...messages, { id, author: "customer", text, createdAt: CREATED_AT }],
    };
    return respondWith<SupportCase>(supportCase);
  }

  return new Hono()
    .get("/support-cases", () =>
      respondWithPage<CaseSummary>(supportCase.messages.length > 0 ? [supportCase] : []),
    )
    .post("/support-cases", async ({ req }) => {
      const { topic, message } = await req.json<Schemas["SupportCaseRequest"]>();
      supportCase = buildSupportCase({ topic });
      return addMessage(message);
    })
    .get("/support-cases/:id", () => respondWith<SupportCase>(supportCase))
    .post("/support-cases/:id/messages", async ({ req }) =>
      addMessage((await req.json<Schemas["SupportMessageRequest"]>()).message),
    );
}
