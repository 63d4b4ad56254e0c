import ky from "ky";
import createClient, { type Client } from "openapi-fetch";

import { useNetworkStore } from "@/lib/network";
import { useSessionStore } from "@/lib/session/store";

import { ApiError, hasErrorCode, NetworkError, SessionChangedError } from "./errors";
import type { paths } from "./schema";
import { synchronizeServerClock } from "./serverClock";

export const REQUEST_TIMEOUT_MILLISECONDS = 15_000;

/** Every call throws ApiError or NetworkError on failure; wrap it in `getData` for its body. */
export type Api = Client<paths>;

export function createApi(apiUrl: string, fetch: typeof globalThis.fetch): Api {
  const http = ky.create({
    fetch: (input, init) => fetch(input, init).then(bufferResponse),
    timeout: REQUEST_TIMEOUT_MILLISECONDS,
    retry: 0,
    throwHttpErrors: false,
  });

  async function sendRequest(request: Request): Promise<Response> {
    // A request with its own `Authorization` header is independent of the session token.
    const token = request.headers.has("Authorization") ? undefined : getToken();
    if (token) request.headers.set("Authorization", `Bearer ${token}`);

    const response = await http(request).catch((cause: unknown) => {
      useNetworkStore.setState({ isApiReachable: false });
      throw new NetworkError("The API did not answer", { cause });
    });
    useNetworkStore.setState({ isApiReachable: true });
    const serverTime = response.headers.get("X-Server-Time");
    if (serverTime) synchronizeServerClock(Number(serverTime));

    if (token && token !== getToken()) throw new SessionChangedError("The session has ended");
    if (response.ok) return response;

    const error = await readError(response);
    if (token && hasErrorCode(error, "unauthenticated")) {
      useSessionStore.getState().endSession("expired");
    }
    throw error;
  }

  return createClient<paths>({ baseUrl: apiUrl, fetch: sendRequest });
}

export async function getData<Body>(request: Promise<{ data?: Body }>): Promise<Body> {
  return (await request).data as Body;
}

/** Reads the whole body within ky's timeout, which otherwise covers only the response headers. */
async function bufferResponse(response: Response): Promise<Response> {
  const { status, statusText, headers } = response;
  const isBinary = headers.get("Content-Type")?.includes("spreadsheetml");
  const body = isBinary ? await response.arrayBuffer() : await response.text();
  return new Response(body || null, { status, statusText, headers });
}

function getToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

async function readError(response: Response): Promise<ApiError> {
  if (response.headers.get("Content-Type")?.includes("problem+json")) {
    return new ApiError(await response.json());
  }
  // The body is not a problem document, for example a proxy's HTML error page.
  return new ApiError({
    title: response.statusText,
    status: response.status,
    errorCode: "service_unavailable",
    detail: "The response is not problem+json",
  });
}
