import { Hono } from "hono";

import type { Schemas } from "@/lib/api/types";

import { createOutcomeMiddleware } from "./outcomes";
import { respondWith, respondWithNothing, respondWithProblem } from "./responses";
import { routeFactories } from "./routes";
import { createBankState } from "./state";

export const IN_MEMORY_API_URL = "https://api.test";

const STATUS_ERROR_CODES: Record<number, Schemas["ErrorCode"]> = {
  401: "unauthenticated",
  403: "forbidden",
  423: "login_locked",
  503: "service_unavailable",
};

export interface Fault {
  /** Responds with this error status without running the route handler. */
  status?: number;
  problem?: Partial<Schemas["Problem"]>;
  /** Delays the response by this many milliseconds, or until the promise settles. */
  delay?: number | Promise<unknown>;
  /** Fails like a dropped connection, before or after the route has run. */
  lose?: "request" | "response";
}

export interface RecordedRequest {
  /** The method and path, such as `POST /transfers`. */
  route: string;
  url: string;
  headers: Headers;
  body: unknown;
}

/** A small stand-in for the server: seeded data and injectable faults, with no banking logic. */
export function createInMemoryApi() {
  const state = createBankState();
  const faults = new Map<string, Fault>();
  const overrides = new Map<string, () => Response>();
  const requests: RecordedRequest[] = [];

  const app = new Hono();
  app.use(createOutcomeMiddleware());
  app.get("/health", respondWithNothing);
  app.get("/configuration", () =>
    respondWith<Schemas["ConfigurationResponse"]>({
      bankCode: "09990",
      supportPhone: "0850 000 00 00",
      fastLimit: "100000.00",
      atmNoteSize: 10,
      sessionIdleSeconds: 300,
      maxDailyTransferLimit: "5000000.00",
      qrConfirmationThreshold: "5000.00",
      minAppVersion: null,
    }),
  );
  for (const createRoutes of routeFactories) app.route("/", createRoutes(state));
  app.notFound(() => respondWithProblem(404, "not_found"));

  async function fetch(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
    const request = new Request(input, init);
    const route = `${request.method} ${new URL(request.url).pathname}`;
    const isJson = request.headers.get("Content-Type") === "application/json";
    const body: unknown = isJson ? await request.clone().json() : undefined;
    requests.push({ route, url: request.url, headers: request.headers, body });

    const { status, problem, delay, lose } = faults.get(route) ?? faults.get("*") ?? {};
    if (lose === "request") throw new TypeError("Network request failed");
    const response = status
      ? respondWithProblem(status, STATUS_ERROR_CODES[status] ?? "internal_error", problem)
      : (overrides.get(route)?.() ?? (await app.fetch(request)));
    await (typeof delay === "number"
      ? new Promise((resolve) => setTimeout(resolve, delay))
      : delay);
    if (lose === "response") throw new TypeError("Network request failed");
    return response;
  }

  return {
    fetch,
    state,
    /** `route` is like `POST /transfers`, or `*` for every route. */
    injectFault: (route: string, fault: Fault) => void faults.set(route, fault),
    clearFaults: () => faults.clear(),
    setResponse: (route: string, body: unknown) =>
      void overrides.set(route, () => respondWith<unknown>(body)),
    listRequests: (route: string) => requests.filter((request) => request.route === route),
  };
}

export type InMemoryApi = ReturnType<typeof createInMemoryApi>;
