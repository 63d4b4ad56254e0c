// The phone's network stack in Jest: React Native's Request, Headers, FormData and AbortController,
// and Expo's fetch. Only the native module beneath them is replaced.

export interface WireRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  body: string | undefined;
}

interface WireResponse {
  status: number;
  headers: Iterable<[string, string]>;
  text(): Promise<string>;
  arrayBuffer?(): Promise<ArrayBuffer>;
}

export const nativeNetwork = {
  /** Mocks URLSession and OkHttp. It resolves when the response headers have arrived. */
  send: jest.fn<Promise<WireResponse>, [WireRequest]>(),
  cancel: jest.fn(),
};

const wireResponses = new WeakMap<object, WireResponse>();

class NativeResponse {
  get status() {
    return wireResponses.get(this)?.status;
  }
  get statusText() {
    return "";
  }
  get _rawHeaders() {
    return [...(wireResponses.get(this)?.headers ?? [])];
  }
  text() {
    return wireResponses.get(this)?.text();
  }
  arrayBuffer() {
    return wireResponses.get(this)?.arrayBuffer?.();
  }
  addListener() {}
}

class NativeRequest {
  constructor(private readonly response: NativeResponse) {}

  async start(
    url: string,
    init: { method: string; headers: [string, string][] },
    body: Uint8Array | null,
  ) {
    const wireResponse = await nativeNetwork.send({
      url,
      method: init.method,
      headers: Object.fromEntries(new Headers(init.headers)),
      body: body ? new TextDecoder().decode(body) : undefined,
    });
    wireResponses.set(this.response, wireResponse);
  }
  cancel() {
    nativeNetwork.cancel();
  }
}

jest.doMock("expo/src/winter/fetch/ExpoFetchModule", () => ({
  ExpoFetchModule: { NativeRequest, NativeResponse },
}));
jest.dontMock("expo/src/winter/FormData");

// Installs the globals in the order of an app launch. ky reads them on load, so import this file
// first.
require("react-native/Libraries/Core/setUpXHR");
// In Jest, React Native's lazy `Blob` stays undefined if the fetch polyfill is the first to read it.
globalThis.Blob = require("react-native/Libraries/Blob/Blob").default;
jest.isolateModules(() => require("expo/src/winter/runtime.native"));
