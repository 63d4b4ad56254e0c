import { act, fireEvent, screen } from "@testing-library/react-native";

import { PASSWORD } from "@/dev/api/state";
import { renderApp } from "@/dev/testing/renderApp";

const SIGN_IN = { name: "SignIn", params: { kind: "individual", identifier: "10482730" } };

async function submitPassword(password, fault) {
  const { api } = await renderApp({ isSignedIn: false, screen: SIGN_IN });
  if (fault) api.injectFault("POST /auth/login", fault);
  fireEvent.changeText(await screen.findByLabelText("Şifre"), password);
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Giriş yap" })));
}

test("a wrong password is cleared, so that a second tap uses no attempt", async () => {
  await submitPassword("902817");

  await screen.findByText(/2 deneme hakkınız kaldı/);
  expect(screen.getByLabelText("Şifre")).toHaveDisplayValue("");
});

test("a server failure keeps the password", async () => {
  await submitPassword(PASSWORD, { status: 503 });

  await screen.findByText(/Şu anda hizmet veremiyoruz/);
  expect(screen.getByLabelText("Şifre")).toHaveDisplayValue(PASSWORD);
});

test("a 423 shows the end of the lock and the reset link", async () => {
  const problem = { errorCode: "login_locked", lockedUntil: "2027-01-11T11:30:00Z" };

  await submitPassword(PASSWORD, { status: 423, problem });

  expect(await screen.findByText(/11 Oca 2027 14:30/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Yeni şifre al" })).toBeOnTheScreen();
});
