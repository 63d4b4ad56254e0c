import type { AppDriver } from "./app";
import { callApi, type Credentials } from "./server";

/** Activates the phone of the signed-in `user`, and returns to the tabs. */
export async function activatePhone(app: AppDriver, user: Credentials): Promise<void> {
  await app.navigate("ActivePhone");
  await app.pressButton("Bu telefonu etkinleştir");
  await app.enterCode(user.phone);
  await app.expectText("Bu telefon etkin");
  await app.page.evaluate(() => globalThis.kervanAutomation?.popToTop());
}

export async function signOut(app: AppDriver): Promise<void> {
  await app.navigate("Profile");
  await app.pressButton("Güvenli Çıkış");
}

export async function submitPassword(app: AppDriver, { password }: Credentials): Promise<void> {
  await app.fillFields({ Şifre: password });
  await app.pressButton("Giriş yap");
}

export async function signInWithForm(app: AppDriver, user: Credentials): Promise<void> {
  await app.pressButton("Bireysel giriş");
  await app.fillFields({ "Müşteri veya T.C. kimlik numarası": user.nationalId });
  await submitPassword(app, user);
}

/** Creates a recovery case of `nationalId` at `step`, stores its token, and opens Recovery. */
export async function resumeRecovery(app: AppDriver, nationalId: string, step: string) {
  const name = `Aday ${crypto.randomUUID().slice(0, 8)}`;
  const body = { step, name, nationalId, purpose: "recovery" };
  const applicant = await callApi("POST", "/dev/onboarding-cases", body);
  await app.open();
  await app.page.evaluate(
    (token) => localStorage.setItem("secure/recoveryCaseToken", token),
    applicant.caseToken,
  );
  await app.navigate("Recovery");
  return applicant;
}
