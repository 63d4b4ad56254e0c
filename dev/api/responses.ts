import type { Schemas } from "@/lib/api/types";

/**
 * Returns `body` as JSON. Pass a generated type as `Body`, so that `tsc` checks it against the API.
 */
export function respondWith<Body>(body: NoInfer<Body>): Response {
  return new Response(JSON.stringify(body), { headers: { "Content-Type": "application/json" } });
}

export function respondWithPage<Item>(items: NoInfer<Item>[]): Response {
  return respondWith<{ items: Item[]; nextCursor: null }>({ items, nextCursor: null });
}

export function respondWithNothing(): Response {
  return new Response(null, { status: 204 });
}

export function respondWithProblem(
  status: number,
  errorCode: Schemas["ErrorCode"],
  extensions: Partial<Schemas["Problem"]> = {},
): Response {
  const problem: Schemas["Problem"] = {
    title: errorCode,
    status,
    errorCode,
    detail: "",
    ...extensions,
  };
  return new Response(JSON.stringify(problem), {
    status,
    headers: { "Content-Type": "application/problem+json" },
  });
}
