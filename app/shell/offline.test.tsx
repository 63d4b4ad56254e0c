import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildNotification } from "@/dev/api/profile";
import { buildUser } from "@/dev/api/state";
import { cipher } from "@/dev/device/cipher";
import { renderApp } from "@/dev/testing/renderApp";
import { queryCache } from "@/lib/api/cache";
import { useSessionStore } from "@/lib/session/store";

const INBOX = { name: "Notifications" };
const NOTIFICATION = buildNotification();

function createApiWithInbox() {
  const api = createInMemoryApi();
  api.setResponse("GET /notifications", { items: [NOTIFICATION], nextCursor: null });
  return api;
}

const readStoredSession = async () => JSON.parse(await AsyncStorage.getItem("secure/session"));
const readStoredCache = () => AsyncStorage.getItem("cache/customer");

/** Opens the inbox, waits until it is stored, and closes the app. */
async function storeInbox() {
  const { api, unmount } = await renderApp({ api: createApiWithInbox(), screen: INBOX });
  await waitFor(async () => {
    const ciphertext = (await readStoredCache()).split("|")[1];
    const { cacheKey } = await readStoredSession();
    expect(await cipher.decryptText(ciphertext, cacheKey)).toContain(NOTIFICATION.body);
  });
  unmount();
  return api;
}

test("a paged list and its age are restored after an offline relaunch", async () => {
  const api = await storeInbox();
  api.injectFault("*", { lose: "request" });

  await renderApp({ api, isSignedIn: false, screen: INBOX });

  expect(await screen.findByText(NOTIFICATION.body)).toBeOnTheScreen();
  expect((await screen.findAllByText(/Son güncelleme/)).length).toBeGreaterThan(0);
});

test("no customer data is readable outside secure storage", async () => {
  await storeInbox();

  const keys = (await AsyncStorage.getAllKeys()).filter((key) => !key.startsWith("secure/"));

  expect(JSON.stringify(await AsyncStorage.multiGet(keys))).not.toMatch(/Yıldız|500\.00|"token"/);
});

test("a relaunch after five idle minutes erases the session and its cache", async () => {
  await storeInbox();
  const stored = { ...(await readStoredSession()), lastActivityTime: Date.now() - 301_000 };
  await AsyncStorage.setItem("secure/session", JSON.stringify(stored));

  await renderApp({ isSignedIn: false });

  expect([await readStoredSession(), await readStoredCache()]).toEqual([null, null]);
});

test("a damaged cache is reported and the session continues", async () => {
  await storeInbox();
  await AsyncStorage.setItem("cache/customer", (await readStoredCache()).slice(0, -8));
  const reportError = jest.fn();

  await renderApp({ isSignedIn: false, device: { crashReports: { reportError } } });

  expect(reportError).toHaveBeenCalledTimes(1);
  expect(useSessionStore.getState().session).not.toBeNull();
});

test("a slow response of the previous user is not cached", async () => {
  const api = createApiWithInbox();
  let releaseResponse;
  api.injectFault("GET /notifications", {
    delay: new Promise((resolve) => (releaseResponse = resolve)),
  });
  await renderApp({ api, screen: INBOX });
  await waitFor(() => expect(api.listRequests("GET /notifications")).not.toEqual([]));
  const { endSession, startSession } = useSessionStore.getState();

  await act(async () => endSession("user"));
  await act(async () => startSession({ token: "other", user: buildUser({ id: "other" }) }));
  await act(async () => releaseResponse());

  await waitFor(() => expect([...queryCache.values()].some((entry) => entry.error)).toBe(true));
  expect(JSON.stringify([...queryCache.values()])).not.toContain(NOTIFICATION.body);
});

test("a render error is reported and shows the crash screen", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const api = createInMemoryApi();
  api.setResponse("GET /notifications", { items: [null], nextCursor: null });
  const reportError = jest.fn();

  await renderApp({ api, screen: INBOX, device: { crashReports: { reportError } } });

  expect(await screen.findByRole("button", { name: "Yeniden başlat" })).toBeOnTheScreen();
  expect(reportError).toHaveBeenCalledWith(expect.any(TypeError));
  consoleError.mockRestore();
});
