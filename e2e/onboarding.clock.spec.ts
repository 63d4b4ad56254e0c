import { test } from "./support/app";
import { createCase } from "./support/onboarding";
import { advanceClock, getLatestCode } from "./support/server";

test("Expired temporary password", async ({ app }) => {
  const applicant = await createCase("approved");
  const temporaryPassword = await getLatestCode(applicant.phone);
  await advanceClock(37 * 60 * 60);

  await app.open();
  await app.pressButton("Bireysel giriş");
  await app.fillFields({
    "Müşteri veya T.C. kimlik numarası": applicant.nationalId,
    Şifre: temporaryPassword,
  });
  await app.pressButton("Giriş yap");

  await app.expectText("Geçici şifrenizin süresi doldu");
});
