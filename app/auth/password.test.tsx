import { act, fireEvent, screen } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildChallenge, OTP_CODE } from "@/dev/api/state";
import { renderApp } from "@/dev/testing/renderApp";
import { confirmDiscard } from "@/dev/testing/sheets";
import { navigationRef } from "@/lib/navigation";
import { useSessionStore } from "@/lib/session/store";

const RESET = { name: "PasswordReset", params: { kind: "individual", identifier: "10482730" } };

async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

async function openCodeStep(api = createInMemoryApi()) {
  await renderApp({ api, isSignedIn: false, screen: RESET });
  await pressButton("Kod gönder");
  await screen.findByLabelText("Onay kodu");
  return api;
}

async function openQuestionStep() {
  await openCodeStep();
  await typeText("Onay kodu", OTP_CODE);
  await screen.findByText("Kimliğinizi doğrulayın");
}

const goBack = () => act(async () => navigationRef.goBack());

test.each([
  ["a whole SMS", `Kervan: ₺2.400,00 transferi için onay kodunuz ${OTP_CODE}. Paylaşmayın.`],
  ["a spaced code", "012 345"],
])("pasting %s submits the code", async (_, text) => {
  const api = await openCodeStep();

  await typeText("Onay kodu", text);

  await screen.findByText("Kimliğinizi doğrulayın");
  expect(api.listRequests("POST /auth/password/reset/otp")[0].body.otpCode).toBe(OTP_CODE);
});

test("resend is disabled during the cooldown", async () => {
  await openCodeStep();

  expect(screen.getByText(/^Tekrar gönder \(\d+ sn\)$/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Tekrar gönder/ })).toBeNull();
});

test("an expired code offers a new one", async () => {
  const api = createInMemoryApi();
  const pastTime = new Date(Date.now() - 1000).toISOString();
  api.setResponse("POST /auth/password/reset", {
    ...buildChallenge(),
    expiresAt: pastTime,
    resendAt: pastTime,
  });

  await openCodeStep(api);

  expect(screen.getByText(/Kodun süresi doldu/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Tekrar gönder" })).toBeEnabled();
});

test("going back from the code keeps the typed identity", async () => {
  await openCodeStep();

  await goBack();

  expect(await screen.findByDisplayValue("10482730")).toBeOnTheScreen();
});

test("going back after the code opens the discard confirmation", async () => {
  await openQuestionStep();

  await goBack();

  expect(await screen.findByText(/baştan başlamanız gerekir/)).toBeOnTheScreen();
});

test("confirming the discard leaves the reset", async () => {
  await openQuestionStep();
  await goBack();

  await confirmDiscard();

  expect(navigationRef.getCurrentRoute().name).toBe("Welcome");
});

test("a completed reset prefills the identifier on sign-in", async () => {
  await openQuestionStep();
  await typeText("Kimlik kartı seri numarası", "a12b34567");
  await pressButton("Devam");
  await typeText("Yeni şifre", "583920");
  await typeText("Yeni şifre (tekrar)", "583920");
  await pressButton("Şifreyi kaydet");

  await pressButton("Girişe dön");

  await screen.findByText("Hoş geldiniz");
  expect(screen.getByDisplayValue("10482730")).toBeOnTheScreen();
});

test("an expired reset offers to start again", async () => {
  const api = await openCodeStep();
  api.injectFault("POST /auth/password/reset/identity", {
    status: 410,
    problem: { errorCode: "password_reset_expired" },
  });
  await typeText("Onay kodu", OTP_CODE);
  await typeText("Kimlik kartı seri numarası", "a12b34567");
  await pressButton("Devam");

  await pressButton("Baştan başla");

  expect(await screen.findByText("Sizi tanıyalım")).toBeOnTheScreen();
});

test.each([
  ["121212", "121212", "Tekrar eden veya ardışık rakamlar kullanmayın."],
  ["567890", "567890", "Tekrar eden veya ardışık rakamlar kullanmayın."],
  ["583920", "583921", "Şifreler aynı değil."],
])(
  "%s repeated as %s fails validation without a request",
  async (password, repeated, expectedText) => {
    const api = createInMemoryApi();
    api.state.user.mustChangePassword = true;
    await renderApp({ api });

    await typeText("Yeni şifre", password);
    await typeText("Yeni şifre (tekrar)", repeated);
    await pressButton("Şifreyi kaydet");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(api.listRequests("POST /auth/password")).toEqual([]);
  },
);

test("the lock notice on Welcome opens the reset for the user's kind", async () => {
  const api = createInMemoryApi();
  api.state.user.kind = "corporate";
  await renderApp({ api });
  await act(async () => useSessionStore.getState().endSession("locked"));

  await pressButton("Yeni şifre al");

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "PasswordReset",
    params: { kind: "corporate" },
  });
});
