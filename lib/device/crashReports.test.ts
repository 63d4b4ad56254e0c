import Bugsnag from "@bugsnag/expo";
import ky from "ky";

import { crashReports } from "./crashReports";

jest.mock("ky", () => ({ head: jest.fn() }));
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async () => "digest",
}));
jest.mock("expo-secure-store", () => ({ getItem: () => null, setItem: () => {} }));
jest.mock("@bugsnag/delivery-expo/network-status", () =>
  jest.fn(() => ({ isConnected: true, watch: () => {} })),
);

const PERSONAL_VALUES = [
  "19090909018",
  "Elif Yıldız",
  "TR090999000000104827300001",
  "42318.20",
  "secret-session-token",
  "searchText=kira",
  "elif@example.com",
];

const fetch = jest.fn(async () => ({ ok: true, text: async () => "" }));
globalThis.fetch = fetch;

function sendReport(error) {
  return new Promise((resolve) => Bugsnag.notify(error, undefined, resolve));
}

test("Bugsnag does not start without an API key", () => {
  crashReports.startReporting(undefined);
  crashReports.reportError(new Error("Ignored"));

  expect(Bugsnag.isStarted()).toBe(false);
});

describe("with a key", () => {
  beforeAll(() => crashReports.startReporting("0123456789abcdef0123456789abcdef"));
  beforeEach(() => {
    fetch.mockClear();
    ky.head.mockResolvedValue({ status: 405 });
  });

  test("the payload has the error's class and stack, and no personal value", async () => {
    Bugsnag.leaveBreadcrumb(PERSONAL_VALUES.join(" "));
    const cause = { values: PERSONAL_VALUES };

    await sendReport(new RangeError(PERSONAL_VALUES.join("\n"), { cause }));

    const payload = fetch.mock.calls[0][1].body;
    expect(payload).toMatch(/RangeError.*crashReports\.test/);
    expect(PERSONAL_VALUES.filter((value) => payload.includes(value))).toEqual([]);
  });

  test("the payload identifies neither the user nor the phone", async () => {
    await sendReport(new Error("Failed"));

    const [event] = JSON.parse(fetch.mock.calls[0][1].body).events;
    expect([event.user, event.device.id]).toEqual([{}, undefined]);
  });

  test("a report is dropped when Bugsnag is unreachable", async () => {
    ky.head.mockRejectedValue(new TypeError("Network request failed"));

    const deliveryError = await sendReport(new Error("Failed"));

    expect(deliveryError).toBeNull();
    expect(fetch).not.toHaveBeenCalled();
  });
});
