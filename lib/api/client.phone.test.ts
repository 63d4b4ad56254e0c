import { nativeNetwork } from "@/dev/testing/phoneNetwork";

const { File, Paths } = require("expo-file-system");

const { createApi, getData, REQUEST_TIMEOUT_MILLISECONDS } = require("./client");

jest.useFakeTimers();

const api = createApi("https://api.test", fetch);
const PENDING_FOREVER = new Promise(() => {});

function respondWith(status, text, headers = {}) {
  nativeNetwork.send.mockResolvedValue({
    status,
    headers: Object.entries(headers),
    text: async () => text,
  });
}

const getSentRequest = () => nativeNetwork.send.mock.lastCall[0];

beforeEach(() => {
  nativeNetwork.cancel.mockClear();
  respondWith(200, "{}");
});

test("a JSON body is sent as UTF-8, with its method and headers", async () => {
  await api.POST("/transfers", {
    params: { header: { "Idempotency-Key": "key" } },
    body: { toName: "Işık" },
  });

  expect(getSentRequest()).toEqual({
    url: "https://api.test/transfers",
    method: "POST",
    headers: { "content-type": "application/json", "idempotency-key": "key" },
    body: '{"toName":"Işık"}',
  });
});

test("a query string is percent-encoded", async () => {
  await api.GET("/transfers", { params: { query: { searchText: "ş &+" } } });

  expect(getSentRequest().url).toBe("https://api.test/transfers?searchText=%C5%9F%20%26%2B");
});

test("a form carries a file's name and content under the header's boundary", async () => {
  const file = new File(Paths.cache, "payroll.csv");
  file.write("Işık;12,50");
  const form = new FormData();
  form.append("file", file);

  await api.POST("/bulk-payments/drafts", { body: form });

  const { headers, body } = getSentRequest();
  const [, boundary] = headers["content-type"].split("multipart/form-data; boundary=");
  expect(body).toContain('form-data; name="file"; filename="payroll.csv"');
  expect(body).toContain(`\r\n\r\nIşık;12,50\r\n--${boundary}--\r\n`);
});

test("a JSON response is parsed", async () => {
  respondWith(200, '{"name":"Işık"}');

  expect(await getData(api.GET("/auth/user"))).toEqual({ name: "Işık" });
});

test("a workbook's bytes arrive unchanged", async () => {
  const bytes = Uint8Array.of(0x50, 0x4b, 0xff, 0x00, 0xc5);
  const type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
  const headers = [["Content-Type", type]];
  nativeNetwork.send.mockResolvedValue({
    status: 200,
    headers,
    arrayBuffer: async () => bytes.buffer,
  });

  const buffer = await getData(api.GET("/statement-export", { parseAs: "arrayBuffer" }));

  expect([...new Uint8Array(buffer)]).toEqual([...bytes]);
});

test("a 204 response has no data", async () => {
  respondWith(204, "");

  expect(await getData(api.POST("/auth/logout"))).toBeUndefined();
});

test("a problem response becomes an ApiError", async () => {
  respondWith(403, '{"errorCode":"forbidden"}', { "Content-Type": "application/problem+json" });

  await expect(api.GET("/accounts")).rejects.toMatchObject({ problem: { errorCode: "forbidden" } });
});

test("a native failure is the cause of a NetworkError", async () => {
  nativeNetwork.send.mockRejectedValue(new Error("Host not found"));

  await expect(api.GET("/accounts")).rejects.toMatchObject({
    name: "NetworkError",
    cause: { message: expect.stringContaining("Host not found") },
  });
});

test.each([
  ["headers", () => nativeNetwork.send.mockReturnValue(PENDING_FOREVER)],
  ["body", () => respondWith(200, PENDING_FOREVER)],
])("a timeout in the response's %s cancels the native request", async (_, stallResponse) => {
  stallResponse();

  const outcome = api.GET("/accounts").catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MILLISECONDS);

  expect((await outcome).name).toBe("NetworkError");
  expect(nativeNetwork.cancel).toHaveBeenCalledTimes(1);
});
