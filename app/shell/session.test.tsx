import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildNotification } from "@/dev/api/profile";
import { renderApp } from "@/dev/testing/renderApp";
import { navigationRef } from "@/lib/navigation";
import { useSessionStore } from "@/lib/session/store";

jest.useFakeTimers();

const BIOMETRICS_ON = { biometricUserId: "user" };
let appStateListeners;

beforeEach(() => {
  appStateListeners = new Set();
  jest.spyOn(AppState, "addEventListener").mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

const advanceSeconds = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const setAppState = (state) =>
  act(async () => [...appStateListeners].forEach((listener) => listener(state)));
const getSignOutReason = () => useSessionStore.getState().signOutReason;

/** Advances the wall clock without running timers, as in a suspended app. */
async function leaveAppFor(seconds) {
  await setAppState("background");
  jest.setSystemTime(Date.now() + seconds * 1000);
  await setAppState("active");
}

async function renderWithBiometrics(isRecognized) {
  const verifyUser = jest.fn(async () => isRecognized);
  const view = await renderApp({
    preferences: BIOMETRICS_ON,
    device: { biometrics: { verifyUser } },
  });
  return { ...view, verifyUser };
}

test("a screen reader's press, which sends no touch, counts as activity", async () => {
  await renderApp();
  await leaveAppFor(200);

  fireEvent.press(screen.getByRole("button", { name: "Bakiyeleri gizle" }));
  await leaveAppFor(200);

  expect(getSignOutReason()).toBeNull();
});

test("extending the session at the idle warning resets the idle timer", async () => {
  await renderApp();
  await leaveAppFor(280);

  fireEvent.press(screen.getByRole("button", { name: "Oturumu sürdür" }));
  await leaveAppFor(280);

  expect(getSignOutReason()).toBeNull();
});

if (Platform.OS === "android") {
  test("the back button at the warning keeps the session", async () => {
    await renderApp();
    await leaveAppFor(280);

    fireEvent(screen.getByText("Hâlâ burada mısınız?"), "requestClose");
    await leaveAppFor(280);

    expect(getSignOutReason()).toBeNull();
  });
}

test.each([
  ["301 s asleep", 301],
  ["301 s asleep with the clock set back an hour", 301 - 3600],
])("%s signs the user out", async (_, seconds) => {
  await renderApp();

  await leaveAppFor(seconds);

  expect(screen.getByText(/oturumunuzu güvenle kapattık/)).toBeOnTheScreen();
});

test("polling does not renew the session", async () => {
  const { api } = await renderApp();

  await advanceSeconds(40);

  expect(api.listRequests("GET /notifications/unread").length).toBeGreaterThan(1);
  expect(api.listRequests("POST /auth/session/renew")).toEqual([]);
});

test("a network error does not sign the user out", async () => {
  const { api } = await renderApp();
  api.injectFault("*", { lose: "request" });

  await advanceSeconds(20);

  expect(useSessionStore.getState().session).not.toBeNull();
});

test("a 401 signs the user out and shows the reason", async () => {
  const { api } = await renderApp();
  api.injectFault("*", { status: 401 });

  await advanceSeconds(20);

  expect(screen.getByText(/Oturumunuz sona erdi/)).toBeOnTheScreen();
});

test("the content is covered only while the app is not active", async () => {
  await renderApp();

  await setAppState("inactive");
  expect(screen.getByRole("img", { name: "Kervan" })).toBeOnTheScreen();
  await setAppState("active");

  expect(screen.queryByRole("img", { name: "Kervan" })).toBeNull();
});

test("a system dialog triggers no biometric prompt", async () => {
  const { verifyUser } = await renderWithBiometrics(true);

  await leaveAppFor(5);

  expect(verifyUser).not.toHaveBeenCalled();
});

test("a failed biometric check keeps the session locked after one prompt", async () => {
  const { verifyUser } = await renderWithBiometrics(false);

  await leaveAppFor(60);
  await leaveAppFor(20);

  expect(screen.getByText("Kervan kilitli")).toBeOnTheScreen();
  expect(verifyUser).toHaveBeenCalledTimes(1);
});

test("biometric unlock reopens the session without extending it", async () => {
  await renderWithBiometrics(true);

  await leaveAppFor(200);
  expect(screen.queryByText("Kervan kilitli")).toBeNull();
  await leaveAppFor(101);

  expect(getSignOutReason()).toBe("idle");
});

test("the code step survives 100 s in the SMS app", async () => {
  await renderApp({
    isSignedIn: false,
    screen: { name: "PasswordReset", params: { kind: "individual", identifier: "1" } },
  });
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Kod gönder" })));
  await screen.findByText("03:00");

  await leaveAppFor(100);

  expect(await screen.findByText("01:20")).toBeOnTheScreen();
});

test("only an inbox item that arrives while the app is open notifies, once and without its body", async () => {
  const showNotification = jest.fn(async () => {});
  const notifications = {
    showNotification,
    requestPushDevice: async () => null,
    subscribeToTaps: () => () => {},
  };
  const { api } = await renderApp({ device: { notifications } });
  await advanceSeconds(1);
  const newItem = buildNotification({ id: "new", createdAt: new Date().toISOString() });
  const oldItem = buildNotification({ createdAt: new Date(Date.now() - 60_000).toISOString() });
  api.setResponse("GET /notifications/unread", { unreadCount: 2, newestItems: [newItem, oldItem] });

  await advanceSeconds(35);

  expect(showNotification.mock.calls).toEqual([[{ notificationId: "new", title: newItem.title }]]);
});

test("a notification tapped while signed out opens its item after sign-in", async () => {
  const api = createInMemoryApi();
  api.setResponse(
    "POST /notifications/n1/read",
    buildNotification({ target: "transfer", targetId: "transfer" }),
  );
  const notifications = {
    requestPushDevice: async () => null,
    subscribeToTaps(onTap) {
      onTap("n1");
      return () => {};
    },
  };

  await renderApp({ api, device: { notifications } });
  await advanceSeconds(1);

  expect(navigationRef.getCurrentRoute().name).toBe("TransferReceipt");
});

test("the push token is registered after sign-in", async () => {
  const { api } = await renderApp();
  await advanceSeconds(1);

  expect(api.listRequests("PUT /notifications/device")).toHaveLength(1);
});
