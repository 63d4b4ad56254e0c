import { createPublicKey, verify } from "node:crypto";

import { act, screen, waitFor } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildSigningChallenge, DEVICE_ID } from "@/dev/api/devices";
import { buildChallenge, OTP_CODE, PASSWORD } from "@/dev/api/state";
import { pressButton, typeText } from "@/dev/testing/input";
import { renderApp } from "@/dev/testing/renderApp";
import { navigationRef } from "@/lib/navigation";
import { useSessionStore } from "@/lib/session/store";

const CHALLENGE_ROUTE = "POST /transfers/drafts/transfer/challenge";
const REVIEWED_ACTION = "Mehmet Işık (···8814) adlı alıcıya 200,00 TL transferi";

async function activatePhone(options = {}) {
  const view = await renderApp({ screen: { name: "ActivePhone" }, ...options });
  await pressButton("Bu telefonu etkinleştir");
  await typeText("Onay kodu", OTP_CODE);
  await screen.findByText("Bu telefon etkin");
  return view;
}

async function openConfirmation(action = REVIEWED_ACTION, options = {}) {
  const { api } = await activatePhone(options);
  api.setResponse(CHALLENGE_ROUTE, buildSigningChallenge("transfer", action));
  await act(async () => navigationRef.navigate("TransferCode", { draftId: "transfer" }));
  return api;
}

async function relaunchSignedOut() {
  const { api, unmount } = await activatePhone();
  await act(async () => useSessionStore.getState().endSession("user"));
  unmount();
  return (await renderApp({ api, isSignedIn: false })).api;
}

async function submitPassword() {
  await typeText("Şifre", PASSWORD);
  await pressButton("Giriş yap");
}

test("the signature of a transfer verifies against the registered key", async () => {
  const api = await openConfirmation();

  await pressButton("Onayla");

  await waitFor(() => expect(api.listRequests("POST /transfers")).toHaveLength(1));
  const { signature } = api.listRequests("POST /transfers")[0].body;
  const der = Buffer.from(api.listRequests("POST /devices")[0].body.publicKey, "base64");
  const key = createPublicKey({ key: der, format: "der", type: "spki" });
  const text = Buffer.from(buildSigningChallenge("transfer", REVIEWED_ACTION).signingText);
  expect(verify("sha256", text, key, Buffer.from(signature, "base64"))).toBe(true);
});

test.each([
  ["amount", "Mehmet Işık (···8814) adlı alıcıya 9.200,00 TL transferi"],
  ["currency", "Mehmet Işık (···8814) adlı alıcıya 200,00 USD transferi"],
  ["name", "Ali Veli (···8814) adlı alıcıya 200,00 TL transferi"],
  ["IBAN", "Mehmet Işık (···0001) adlı alıcıya 200,00 TL transferi"],
])("a text with another %s than the review's cannot be signed", async (_, action) => {
  await openConfirmation(action);

  await screen.findByText(/incelediğiniz işlemle eşleşmiyor/);

  expect(screen.getByRole("button", { name: "Onayla" })).toBeDisabled();
});

test("nothing is sent when biometrics are on and fail", async () => {
  const api = await openConfirmation(REVIEWED_ACTION, {
    preferences: { biometricUserId: "user" },
    device: { biometrics: { verifyUser: async () => false } },
  });

  await pressButton("Onayla");

  await screen.findByText(/Kimliğiniz doğrulanamadı/);
  expect(api.listRequests("POST /transfers")).toEqual([]);
});

test("after a relaunch, Welcome signs in with the password alone", async () => {
  const api = await relaunchSignedOut();
  await screen.findByText("Merhaba, Elif Yıldız");

  await submitPassword();

  await waitFor(() => expect(useSessionStore.getState().session).not.toBeNull());
  expect(api.listRequests("POST /auth/login")[0].body.deviceId).toBe(DEVICE_ID);
});

test("sign-in does not sign the text of a payment", async () => {
  const api = await relaunchSignedOut();
  api.setResponse("POST /auth/login", buildSigningChallenge("transfer", REVIEWED_ACTION));

  await submitPassword();

  await screen.findByRole("alert");
  expect(api.listRequests("POST /auth/otp")).toEqual([]);
});

test("'Not you?' clears the greeting and keeps the phone active", async () => {
  const api = await relaunchSignedOut();

  await pressButton("Siz değil misiniz?");
  expect(screen.queryByText(/Elif/)).toBeNull();
  await pressButton("Bireysel giriş");
  await typeText("Müşteri veya T.C. kimlik numarası", api.state.user.nationalId);
  await submitPassword();

  await waitFor(() => expect(api.listRequests("POST /auth/otp")[0].body.signature).toBeDefined());
});

test("a phone that was replaced continues with an SMS code", async () => {
  const api = await relaunchSignedOut();
  api.setResponse("POST /auth/login", buildChallenge());

  await submitPassword();
  await screen.findByText(/Bu telefon artık etkin değil/);
  await submitPassword();

  expect(await screen.findByLabelText("Onay kodu")).toBeOnTheScreen();
});

test("an activation whose response was lost is completed when the screen opens again", async () => {
  const api = createInMemoryApi();
  const phone = { id: DEVICE_ID, name: "iPhone", activatedAt: "2026-01-05T09:00:00Z" };
  api.setResponse("GET /devices", { items: [{ ...phone, isCurrent: true }], nextCursor: null });
  await renderApp({ api, screen: { name: "ActivePhone" } });
  await screen.findByText("Bu telefon etkin");

  await act(async () => useSessionStore.getState().endSession("user"));

  expect(await screen.findByText("Merhaba, Elif Yıldız")).toBeOnTheScreen();
});

test("the activation offer on Home can be dismissed", async () => {
  await renderApp();

  await pressButton("Öneriyi kapat");

  expect(screen.queryByText("Bu telefonu etkinleştirin")).toBeNull();
});
