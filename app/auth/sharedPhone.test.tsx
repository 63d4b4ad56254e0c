import { act, screen, waitFor } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { CASE_TOKEN } from "@/dev/api/onboarding";
import { buildUser, OTP_CODE, PASSWORD } from "@/dev/api/state";
import { standInDevice } from "@/dev/device";
import { pressButton, typeText } from "@/dev/testing/input";
import { renderApp } from "@/dev/testing/renderApp";
import { navigationRef } from "@/lib/navigation";
import { CASE_TOKEN_KEYS } from "@/lib/onboarding/useCaseToken";
import { chooseLanguage, usePreferences } from "@/lib/preferences";
import { useSessionStore } from "@/lib/session/store";

const SIGN_IN = { name: "SignIn", params: { kind: "individual", identifier: "10482730" } };
const RATE_LIMITED = { status: 429, problem: { errorCode: "rate_limited", retryAfterSeconds: 20 } };
const { secureStorage } = standInDevice;

async function openCodeStep(api = createInMemoryApi()) {
  await renderApp({ api, isSignedIn: false, screen: SIGN_IN });
  await typeText("Şifre", PASSWORD);
  await pressButton("Giriş yap");
  await screen.findByLabelText("Onay kodu");
  return api;
}

function createApiWithLanguage(lang) {
  const api = createInMemoryApi();
  api.state.user = buildUser({ lang });
  return api;
}

test("sign-in adopts the saved language and does not overwrite it", async () => {
  const api = await openCodeStep(createApiWithLanguage("en"));

  await typeText("Onay kodu", OTP_CODE);

  await waitFor(() => expect(usePreferences.getState().language).toBe("en"));
  expect(api.listRequests("PATCH /profile")).toEqual([]);
});

test("a language chosen just before sign-in is saved", async () => {
  const api = await openCodeStep(createApiWithLanguage("en"));
  await act(async () => chooseLanguage("tr"));

  await typeText("Onay kodu", OTP_CODE);

  await waitFor(() => expect(api.state.user.lang).toBe("tr"));
});

test.each([
  ["another user", "other-user", false],
  ["the same user", "user", true],
])("hidden balances are kept only for the same user: %s", async (_, id, expected) => {
  await renderApp({ preferences: { areBalancesHidden: true } });
  const { endSession, startSession } = useSessionStore.getState();
  await act(async () => endSession("user"));

  await act(async () => startSession({ token: "next", user: buildUser({ id }) }));

  expect(usePreferences.getState().areBalancesHidden).toBe(expected);
});

test("sign-in deletes the token of an onboarding case that is no longer open", async () => {
  await secureStorage.setItem(CASE_TOKEN_KEYS.new_customer, "ended");

  await renderApp();

  await waitFor(async () =>
    expect(await secureStorage.getItem(CASE_TOKEN_KEYS.new_customer)).toBeNull(),
  );
});

test("sign-in keeps the token of another person's open onboarding case", async () => {
  await secureStorage.setItem(CASE_TOKEN_KEYS.new_customer, CASE_TOKEN);

  const { api } = await renderApp();

  await waitFor(() => expect(api.listRequests("GET /onboarding/case")).toHaveLength(1));
  expect(await secureStorage.getItem(CASE_TOKEN_KEYS.new_customer)).toBe(CASE_TOKEN);
});

test("going back and continuing shows the field for the code already sent", async () => {
  const api = await openCodeStep();
  await typeText("Onay kodu", "999999");
  await act(async () => navigationRef.goBack());
  api.injectFault("POST /auth/login", RATE_LIMITED);

  await pressButton("Giriş yap");

  expect(await screen.findByLabelText("Onay kodu")).toBeOnTheScreen();
});

test("a second tap on Save does not send a rejected current password again", async () => {
  const { api } = await renderApp({ screen: { name: "PasswordChange" } });
  const fieldErrors = [{ field: "currentPassword", detail: "" }];
  const problem = { errorCode: "current_password_wrong", attemptsLeft: 2, fieldErrors };
  api.injectFault("POST /auth/password", { status: 422, problem });
  await typeText("Mevcut şifre", "902817");
  await typeText("Yeni şifre", "583920");
  await typeText("Yeni şifre (tekrar)", "583920");

  await pressButton("Şifreyi kaydet");
  await screen.findByText(/Mevcut şifreniz hatalı/);
  await pressButton("Şifreyi kaydet");

  expect(api.listRequests("POST /auth/password")).toHaveLength(1);
});
